// Android falls back to the system font for a bold `fontWeight`, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The limit of the system font scale multiplied by the in-app scale. */
export const MAX_TOTAL_SCALE = 2.25;

/** The same limit for headers, badges and other text that cannot scroll. */
export const MAX_FIXED_TEXT_SCALE = 1.5;

export const TYPE_SCALE = {
  score: {fontSize: 40, lineHeight: 48, weight: 'bold', maxScale: 1},
  display: {fontSize: 28, lineHeight: 34, weight: 'bold', maxScale: 1.5},
  title: {fontSize: 20, lineHeight: 27, weight: 'semibold', maxScale: 1.75},
  dictation: {fontSize: 22, lineHeight: 32, weight: 'regular', maxScale: 1.75},
  heading: {fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 2},
  body: {fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: MAX_TOTAL_SCALE},
  caption: {fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: MAX_TOTAL_SCALE},
};

// Inter's mean advance width over the content's labels, in em.
const MEAN_CHARACTER_WIDTH = 0.53;

/** Estimates a width in dp, so that a layout can be chosen in the first frame, before any `onLayout`. */
export function estimateTextWidth(text, variant, scale) {
  return text.length * TYPE_SCALE[variant].fontSize * scale * MEAN_CHARACTER_WIDTH;
}

export function getLineHeight(variant, scale) {
  return Math.round(TYPE_SCALE[variant].lineHeight * scale);
}
