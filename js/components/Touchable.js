import {useId} from 'react';
import {Pressable, StyleSheet} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 20;

let previousPress;

/** Returns true when `press` follows the previous one closely in time and position but has another `controlId`. */
function isDisplacedDoubleTap(press) {
  return (
    previousPress !== undefined &&
    press.controlId !== previousPress.controlId &&
    Math.abs(press.time - previousPress.time) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(press.x - previousPress.x, press.y - previousPress.y) < DOUBLE_TAP_RADIUS
  );
}

/** The base of every control. `onPress` receives no argument. */
export function Touchable({role = 'button', onPress, style, ...pressableProps}) {
  const controlId = useId();

  function handlePress({nativeEvent}) {
    // A press from a hardware keyboard has no position.
    const press = {controlId, time: Date.now(), x: nativeEvent?.pageX, y: nativeEvent?.pageY};
    if (!isDisplacedDoubleTap(press)) {
      previousPress = press;
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
