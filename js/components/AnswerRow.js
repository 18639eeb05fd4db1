import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {formatAnswer} from './formatAnswer';
import {strings} from './strings';

/** An input's label and its answer, side by side where they fit. */
export function AnswerRow({input, value, points, isDense}) {
  return (
    <View accessible style={[styles.row, isDense && styles.dense]}>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {input.label}
      </AppText>
      <AppText weight="semibold" style={styles.text}>
        {formatAnswer(input, value)}
        {points !== undefined && <AppText color="onSurfaceVariant">{` · ${strings.points(points)}`}</AppText>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  dense: {paddingVertical: SPACING.xs},
  text: {maxWidth: '100%'},
});
