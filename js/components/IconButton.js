import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, size, color, isFilled, style, ...touchableProps}) {
  const {palette} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && {backgroundColor: palette.surfaceVariant}, style]}
      {...touchableProps}>
      <Icon name={icon} size={size} color={touchableProps.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
