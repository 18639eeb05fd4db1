import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {strings} from './strings';

export function Spinner({label = strings.loading}) {
  const {palette} = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={palette.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, justifyContent: 'center', padding: SPACING.xl},
});
