import {strings} from '../strings';

const joinLabelParts = parts => parts.filter(Boolean).join('. ');

/** An error's message is shown beside its field, so only this accessible name repeats it. */
export function formatPromptLabel({title, detail}) {
  return joinLabelParts([title, detail]);
}

/** Returns the props of HeadlineContent for a `describeResult` summary. */
export function describeSummaryContent({badgeText, riskLevel, context, title, label, riskText, isDimmed}, isCompact) {
  return {badgeText, riskLevel, context, title, isDimmed, caption: isCompact ? undefined : `${label}\n${riskText}`};
}

function describePromptHeadline(prompt) {
  const {title, detail, isError} = prompt;
  return {
    content: {title, caption: isError ? undefined : detail, isError},
    action: 'scrollToInput',
    accessibleName: formatPromptLabel(prompt),
  };
}

/**
 * Returns `{content, action, accessibleName}` for the first row of the result card. `action` is what a press does:
 * 'scrollToInput', 'expand' or 'explain'. It is undefined for a dimmed category with the prompt below it.
 */
export function describeHeadline({summary, prompt}, isCompact) {
  if (!summary) {
    return describePromptHeadline(prompt);
  }
  const {context, title, label, riskText, isDimmed} = summary;
  const content = describeSummaryContent(summary, isCompact);
  if (isCompact && prompt) {
    return {
      content: {...content, notice: prompt.title, isError: prompt.isError},
      action: 'scrollToInput',
      accessibleName: joinLabelParts([context, title, prompt.title]),
    };
  }
  if (isCompact) {
    return {content, action: 'expand', accessibleName: joinLabelParts([context, title, strings.showResult])};
  }
  return isDimmed
    ? {content, accessibleName: joinLabelParts([context, title])}
    : {content, action: 'explain', accessibleName: joinLabelParts([context, title, label, riskText, strings.why])};
}
