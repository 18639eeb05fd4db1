import {useState} from 'react';
import {View} from 'react-native';
import {BUTTON_HEIGHT, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {AppTextInput} from './AppTextInput';

export function FieldFrame({isFocused, hasError, isReadOnly, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.error, isReadOnly && styles.readOnly]}>
      {children}
    </View>
  );
}

export function TextField({suffix, hasError, onFocus, onBlur, ...inputProps}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame isFocused={isFocused} hasError={hasError} isReadOnly={inputProps.readOnly}>
      <AppTextInput onFocus={handleFocus} onBlur={handleBlur} {...inputProps} />
      {suffix ? <AppText color="onSurfaceVariant">{suffix}</AppText> : null}
    </FieldFrame>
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
