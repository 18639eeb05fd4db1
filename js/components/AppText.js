import {Text} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {FONT_FAMILIES, getLineHeight, TYPE_SCALE} from '../theme/typography';

/** All text of the app. `color` is a palette key. `maxScale` limits the product of the in-app and system scales. */
export function AppText({variant = 'body', weight, color = 'onSurface', maxScale, style, ...textProps}) {
  const {textStyle, allowFontScaling} = useTextStyle({variant, weight, color, maxScale});
  return <Text allowFontScaling={allowFontScaling} style={[textStyle, style]} {...textProps} />;
}

export function Caption(textProps) {
  return <AppText variant="caption" color="onSurfaceVariant" {...textProps} />;
}

export function useTextStyle({variant, weight, color, maxScale = TYPE_SCALE[variant].maxScale}) {
  const {palette, textScale, totalScale} = useTheme();
  const type = TYPE_SCALE[variant];
  // `maxFontSizeMultiplier` does not limit `lineHeight` on Android, so at the limit the size is set here instead.
  const allowFontScaling = totalScale < maxScale;
  const scale = allowFontScaling ? textScale : maxScale;
  return {
    allowFontScaling,
    textStyle: {
      color: palette[color],
      fontFamily: FONT_FAMILIES[weight ?? type.weight],
      fontSize: type.fontSize * scale,
      lineHeight: getLineHeight(variant, scale),
    },
  };
}
