import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {strings} from './strings';

export function Spinner({label = strings.loading}) {
  const {palette} = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size="large"
      color={palette.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: SPACING.xl},
});
