import {memo} from 'react';
import {ActivityIndicator} from 'react-native';
import {BUTTON_HEIGHT, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {primary: 'onPrimary', secondary: 'onSurface', destructive: 'error', disabled: 'onSurfaceVariant'};

/** `variant` is 'primary', 'secondary' or 'destructive'. With `isIconOnly`, `label` is only the accessible name. */
export const PillButton = memo(function Button({
  label,
  icon,
  variant = 'primary',
  isIconOnly,
  isBusy,
  isDisabled,
  onPress,
  style,
}) {
  const styles = useStyles();
  const {palette} = useTheme();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={Boolean(isDisabled || isBusy)}
      onPress={onPress}
      style={[styles.button, styles[appearance], isIconOnly && styles.iconOnly, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && <Icon name={icon} size={20} color={color} />}
      {!isIconOnly && (
        <AppText weight="semibold" color={color} maxScale={MAX_FIXED_TEXT_SCALE} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  iconOnly: {width: BUTTON_HEIGHT, paddingHorizontal: 0},
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: palette.primary},
  secondary: {backgroundColor: palette.surfaceVariant},
  destructive: {backgroundColor: palette.errorContainer},
  disabled: {backgroundColor: palette.surfaceVariant, opacity: 0.7},
}));
