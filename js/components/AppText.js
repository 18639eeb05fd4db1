import {Text} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';

/** All text of the app. `color` is a palette key. `maxScale` limits the product of the in-app and system scales. */
export function AppText({variant = 'body', weight, color = 'onSurface', maxScale, style, ...textProps}) {
  const {textStyle, allowFontScaling} = useTheme().getTextStyle({variant, weight, color, maxScale});
  return <Text allowFontScaling={allowFontScaling} style={[textStyle, style]} {...textProps} />;
}

export function Caption(textProps) {
  return <AppText variant="caption" color="onSurfaceVariant" {...textProps} />;
}
