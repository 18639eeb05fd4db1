// Android falls back to the system font for a bold `fontWeight`, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The limit of the system font scale multiplied by the in-app scale. */
export const MAX_TOTAL_SCALE = 2;

/** The same limit for headers, buttons and other text that cannot scroll. */
export const MAX_FIXED_TEXT_SCALE = 1.5;

/** The same limit for badges, segments and other text that must share one row at 320 dp. */
export const MAX_COMPACT_TEXT_SCALE = 1.25;

export const TYPE_SCALE = {
  score: {fontSize: 40, lineHeight: 48, weight: 'bold', maxScale: 1},
  display: {fontSize: 28, lineHeight: 34, weight: 'bold', maxScale: 1.5},
  title: {fontSize: 20, lineHeight: 27, weight: 'semibold', maxScale: 1.75},
  dictation: {fontSize: 22, lineHeight: 32, weight: 'regular', maxScale: 1.75},
  heading: {fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: MAX_TOTAL_SCALE},
  body: {fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: MAX_TOTAL_SCALE},
  caption: {fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: MAX_TOTAL_SCALE},
};

// Inter's mean advance widths, in em.
const CHARACTER_WIDTHS = {narrow: 0.32, regular: 0.6, wide: 0.88};

/** Estimates a width in dp, so that a layout can be chosen in the first frame, before any `onLayout`. */
export function estimateTextWidth(text, variant, scale) {
  const narrowCount = text.match(/[fijlrtI .,:;()/]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW%]/g)?.length ?? 0;
  const {narrow, regular, wide} = CHARACTER_WIDTHS;
  const widthEm = narrowCount * narrow + wideCount * wide + (text.length - narrowCount - wideCount) * regular;
  return widthEm * TYPE_SCALE[variant].fontSize * scale;
}

export function getLineHeight(variant, scale) {
  return Math.round(TYPE_SCALE[variant].lineHeight * scale);
}
