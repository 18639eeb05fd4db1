import {LARGE_BADGE_SIZE} from '../../../components/RiskBadge';
import {BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING} from '../../../theme/metrics';
import {estimateTextWidth, getLineHeight, MAX_COMPACT_TEXT_SCALE} from '../../../theme/typography';
import {strings} from '../strings';

export const CARD_GAP = 10;
export const CARD_TOP_PADDING = 14;

const MAX_SCREEN_HEIGHT_RATIO = 1 / 3;
const MAX_NEXT_STEP_LINE_COUNT = 3;
// The fraction of a line that wrapped text fills.
const LINE_FILL_RATIO = 0.95;
// The width of the chevron and the Copy button, with their gaps.
const COMPACT_CONTROLS_WIDTH = 80;

/** Splits `title` before a code with many modifiers, which has no space to wrap at and so starts its own line. */
export function splitBeforeLongCode(title) {
  return title.split(/ (?=\S{13})/);
}

function estimateLineCount(text, variant, width, scale) {
  return Math.ceil(estimateTextWidth(text, variant, scale) / Math.max(width * LINE_FILL_RATIO, 1));
}

/** `width` is shared by the badge and the texts. */
function estimateHeadlineHeight({badgeText, context, title}, captions, width, scale) {
  const badgeWidth = Math.max(LARGE_BADGE_SIZE, estimateTextWidth(badgeText, 'title', scale) + 2 * SPACING.sm);
  const textWidth = width - badgeWidth - 2 * SPACING.md;
  const estimateHeight = (texts, variant) =>
    texts.reduce((total, text) => total + estimateLineCount(text, variant, textWidth, scale), 0) *
    getLineHeight(variant, scale);
  const titleHeight = estimateHeight(splitBeforeLongCode(title), 'heading');
  return Math.max(LARGE_BADGE_SIZE, titleHeight + estimateHeight([context, ...captions].filter(Boolean), 'caption'));
}

function estimateFullHeight({summary, prompt}, width, scale) {
  const promptHeight = prompt ? MIN_TOUCH_SIZE + CARD_GAP : 0;
  const captions = [summary.label, summary.riskText];
  const headlineHeight = estimateHeadlineHeight(summary, captions, width - MIN_TOUCH_SIZE * scale, scale);
  return headlineHeight + promptHeight + CARD_GAP + BUTTON_HEIGHT;
}

function estimateCompactHeight({summary, prompt}, width, scale) {
  const compactScale = Math.min(scale, MAX_COMPACT_TEXT_SCALE);
  return estimateHeadlineHeight(summary, [prompt?.title], width - COMPACT_CONTROLS_WIDTH, compactScale);
}

/**
 * Fits the card of a `describeResult` result into a third of the screen. `isCompact` puts its summary and Copy on one
 * row. `clampedLineCount` is the number of next-step lines to show, or undefined when all of them fit.
 */
export function planCardLayout(result, {contentWidth, height, bottomPadding}, scale) {
  const {isDimmed, nextStep} = result.summary;
  const lineCount = isDimmed ? 0 : estimateLineCount(`${strings.nextStep}  ${nextStep}`, 'body', contentWidth, scale);

  function clampNextStep(usedHeight) {
    const freeHeight = height * MAX_SCREEN_HEIGHT_RATIO - CARD_TOP_PADDING - usedHeight - CARD_GAP - bottomPadding;
    const freeLineCount = Math.floor(freeHeight / getLineHeight('body', scale));
    const isFitting = lineCount <= Math.min(freeLineCount, MAX_NEXT_STEP_LINE_COUNT);
    // "Show full guidance" takes one line.
    return isFitting ? undefined : Math.max(0, Math.min(freeLineCount - 1, MAX_NEXT_STEP_LINE_COUNT));
  }

  const clampedLineCount = clampNextStep(estimateFullHeight(result, contentWidth, scale));
  return clampedLineCount === 0
    ? {isCompact: true, clampedLineCount: clampNextStep(estimateCompactHeight(result, contentWidth, scale))}
    : {isCompact: false, clampedLineCount};
}
