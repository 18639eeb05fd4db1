import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/metrics';
import {MAX_FIXED_TEXT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const TextButton = memo(function Button({
  label,
  icon,
  variant = 'body',
  color = 'primary',
  style,
  ...touchableProps
}) {
  const labelColor = touchableProps.disabled ? 'onSurfaceVariant' : color;
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <AppText
        variant={variant}
        weight="semibold"
        color={labelColor}
        maxScale={MAX_FIXED_TEXT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={18} color={labelColor} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: {flexShrink: 1},
});
