import {strings} from '../strings';

const joinLabelParts = parts => parts.filter(Boolean).join('. ');

/** An error's message is shown beside its field, so only this accessible name repeats it. */
export function formatPromptLabel({title, detail}) {
  return joinLabelParts([title, detail]);
}

/** Returns the props of HeadlineContent for a `describeResult` summary. */
export function describeSummaryContent({badgeText, riskLevel, context, title, label, riskText, isDimmed}, isCompact) {
  return {badgeText, riskLevel, context, title, isDimmed, captionLines: isCompact ? [] : [label, riskText]};
}

function describePromptHeadline(prompt) {
  const {title, detail, isError} = prompt;
  return {
    content: {title, captionLines: isError ? [] : [detail], isError},
    action: 'scrollToInput',
    accessibleName: formatPromptLabel(prompt),
  };
}

/** Voice control finds a button by its visible text, so `accessibleName` holds all of it in order. */
function describeCategoryHeadline(content, action, actionLabel) {
  const {badgeText, context, title, captionLines, notice} = content;
  const accessibleName = joinLabelParts([badgeText, context, title, ...captionLines, notice, actionLabel]);
  return {content, action, accessibleName};
}

/**
 * Returns `{content, action, accessibleName}` for the first row of the result card. `action` is what a press does:
 * 'scrollToInput', 'expand' or 'explain'. It is undefined for a dimmed category with the prompt below it.
 */
export function describeHeadline({summary, prompt}, isCompact) {
  if (!summary) {
    return describePromptHeadline(prompt);
  }
  const content = describeSummaryContent(summary, isCompact);
  if (isCompact && prompt) {
    return describeCategoryHeadline({...content, notice: prompt.title, isError: prompt.isError}, 'scrollToInput');
  }
  if (isCompact) {
    return describeCategoryHeadline(content, 'expand', strings.showResult);
  }
  return summary.isDimmed
    ? describeCategoryHeadline(content)
    : describeCategoryHeadline(content, 'explain', strings.why);
}
