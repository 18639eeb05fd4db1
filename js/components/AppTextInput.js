import {StyleSheet, TextInput} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';

/** An unframed text input that fills its row. */
export function AppTextInput({variant = 'body', maxScale, ...inputProps}) {
  const {palette, getTextStyle} = useTheme();
  const {textStyle, allowFontScaling} = getTextStyle({variant, maxScale, color: 'onSurface'});
  // A `lineHeight` misaligns single-line input text on iOS.
  const {color, fontFamily, fontSize} = textStyle;
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      cursorColor={palette.primary}
      disableFullscreenUI
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      allowFontScaling={allowFontScaling}
      placeholderTextColor={palette.onSurfaceVariant}
      style={[styles.input, {color, fontFamily, fontSize}]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    // The enclosing frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
