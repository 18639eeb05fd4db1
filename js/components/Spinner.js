import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {Caption} from './AppText';
import {strings} from './strings';

export function Spinner({label = strings.loading}) {
  const {palette} = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={palette.primary} />
      <Caption style={styles.label}>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl},
  label: {textAlign: 'center'},
});
