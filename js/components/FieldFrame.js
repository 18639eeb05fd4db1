import {View} from 'react-native';
import {BUTTON_HEIGHT, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';

export function FieldFrame({isFocused, hasError, isReadOnly, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.error, isReadOnly && styles.readOnly]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADIUS.tile,
  },
  focused: {borderColor: palette.primary},
  error: {borderColor: palette.error},
  readOnly: {backgroundColor: palette.background},
}));
