import {View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';

/** Without `label` it is decorative. */
export function ProgressBar({value, max, label}) {
  const styles = useStyles();
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
  };
  return (
    <View {...accessibilityProps} style={styles.track}>
      <View style={[styles.fill, {width: `${(value / max) * 100}%`}]} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {borderRadius: RADIUS.pill, backgroundColor: palette.outlineVariant},
  fill: {height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.primary},
}));
