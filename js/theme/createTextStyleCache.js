import {StyleSheet} from 'react-native';
import {FONT_FAMILIES, getLineHeight, TYPE_SCALE} from './typography';

function createTextStyle({palette, textScale, totalScale}, {variant, weight, color, maxScale}) {
  const type = TYPE_SCALE[variant];
  const scaleLimit = maxScale ?? type.maxScale;
  // `maxFontSizeMultiplier` does not limit `lineHeight` on Android, so at the limit the size is set here instead.
  const allowFontScaling = totalScale < scaleLimit;
  const scale = allowFontScaling ? textScale : scaleLimit;
  const {textStyle} = StyleSheet.create({
    textStyle: {
      color: palette[color],
      fontFamily: FONT_FAMILIES[weight ?? type.weight],
      fontSize: type.fontSize * scale,
      lineHeight: getLineHeight(variant, scale),
    },
  });
  return {textStyle, allowFontScaling};
}

/**
 * Returns `getTextStyle(options)` for `theme`, which returns `{textStyle, allowFontScaling}`. Equal options give the
 * same object, so the renderer skips the style when only a text's content changes.
 */
export function createTextStyleCache(theme) {
  const cache = new Map();
  return function getTextStyle(options) {
    const key = `${options.variant} ${options.weight} ${options.color} ${options.maxScale}`;
    if (!cache.has(key)) {
      cache.set(key, createTextStyle(theme, options));
    }
    return cache.get(key);
  };
}
