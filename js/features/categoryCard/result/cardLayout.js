import {LARGE_BADGE_SIZE} from '../../../components/RiskBadge';
import {BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING} from '../../../theme/metrics';
import {estimateTextWidth, getLineHeight} from '../../../theme/typography';

export const CARD_GAP = 10;
export const CARD_TOP_PADDING = 14;

const MAX_SCREEN_SHARE = 1 / 3;

function estimateSummaryHeight(summary, width, scale) {
  const badgeWidth = Math.max(LARGE_BADGE_SIZE, estimateTextWidth(summary.badgeText, 'title', scale) + 2 * SPACING.sm);
  const textWidth = width - badgeWidth - MIN_TOUCH_SIZE * scale - 2 * SPACING.md;
  const estimateHeight = (variant, text = '') =>
    Math.ceil(estimateTextWidth(text, variant, scale) / Math.max(textWidth, 1)) * getLineHeight(variant, scale);
  const captionHeights = [summary.context, summary.label, summary.riskText].map(text =>
    estimateHeight('caption', text),
  );
  const textHeight = captionHeights.reduce((total, height) => total + height, estimateHeight('heading', summary.title));
  return Math.max(LARGE_BADGE_SIZE, textHeight);
}

/**
 * Fits the result card into a third of the screen. Returns the number of lines left for the next step, or undefined
 * when the card must shrink to one row.
 */
export function planNextStepLineCount({summary, prompt}, {contentWidth, height, bottomPadding}, scale) {
  const promptHeight = prompt ? MIN_TOUCH_SIZE + CARD_GAP : 0;
  const fixedHeight = CARD_TOP_PADDING + 2 * CARD_GAP + promptHeight + BUTTON_HEIGHT + bottomPadding;
  const freeHeight = height * MAX_SCREEN_SHARE - fixedHeight - estimateSummaryHeight(summary, contentWidth, scale);
  const lineCount = Math.floor(freeHeight / getLineHeight('body', scale));
  return lineCount >= (summary.isDimmed ? 0 : 1) ? lineCount : undefined;
}
