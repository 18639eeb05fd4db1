import {LARGE_BADGE_SIZE} from '../../../components/RiskBadge';
import {BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING} from '../../../theme/metrics';
import {estimateTextWidth, getLineHeight} from '../../../theme/typography';
import {strings} from '../strings';

export const CARD_GAP = 10;
export const CARD_TOP_PADDING = 14;

const MAX_SCREEN_HEIGHT_RATIO = 1 / 3;
const MAX_NEXT_STEP_LINE_COUNT = 3;
// The fraction of a line that wrapped text fills.
const LINE_FILL_RATIO = 0.95;

function estimateLineCount(text, variant, width, scale) {
  return Math.ceil(estimateTextWidth(text, variant, scale) / Math.max(width * LINE_FILL_RATIO, 1));
}

function estimateSummaryHeight({badgeText, context = '', title, label, riskText}, width, scale) {
  const badgeWidth = Math.max(LARGE_BADGE_SIZE, estimateTextWidth(badgeText, 'title', scale) + 2 * SPACING.sm);
  const textWidth = width - badgeWidth - MIN_TOUCH_SIZE * scale - 2 * SPACING.md;
  const estimateHeight = (text, variant) =>
    estimateLineCount(text, variant, textWidth, scale) * getLineHeight(variant, scale);
  const captionsHeight = [context, label, riskText].reduce((total, text) => total + estimateHeight(text, 'caption'), 0);
  return Math.max(LARGE_BADGE_SIZE, estimateHeight(title, 'heading') + captionsHeight);
}

/**
 * Fits the card of a `describeResult` summary into a third of the screen. Returns `{isCompact: true}` when it must
 * shrink to one row, `{clampedLineCount}` when only part of the next step fits, and otherwise `{}`.
 */
export function planCardLayout({summary, prompt}, {contentWidth, height, bottomPadding}, scale) {
  const promptHeight = prompt ? MIN_TOUCH_SIZE + CARD_GAP : 0;
  const fixedHeight = CARD_TOP_PADDING + 2 * CARD_GAP + promptHeight + BUTTON_HEIGHT + bottomPadding;
  const freeHeight =
    height * MAX_SCREEN_HEIGHT_RATIO - fixedHeight - estimateSummaryHeight(summary, contentWidth, scale);
  const freeLineCount = Math.floor(freeHeight / getLineHeight('body', scale));
  const lineCount = summary.isDimmed
    ? 0
    : estimateLineCount(`${strings.nextStep}  ${summary.nextStep}`, 'body', contentWidth, scale);
  if (lineCount <= Math.min(freeLineCount, MAX_NEXT_STEP_LINE_COUNT)) {
    return {};
  }
  // "Show full guidance" takes one line.
  return freeLineCount < 1
    ? {isCompact: true}
    : {clampedLineCount: Math.min(freeLineCount - 1, MAX_NEXT_STEP_LINE_COUNT)};
}
