import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {SPACING} from '../../../theme/metrics';
import {MAX_FIXED_TEXT_SCALE} from '../../../theme/typography';
import {AnimatedBadge} from './AnimatedBadge';

/** The badge and title of a `describeResult` summary, with its label and risk line unless `isTitleOnly`. */
export function ResultSummary({summary, isTitleOnly, badgeSize = 'large', children}) {
  return (
    <View style={[styles.summary, summary.isDimmed && styles.dimmed]} aria-disabled={summary.isDimmed}>
      <AnimatedBadge text={summary.badgeText} riskLevel={summary.riskLevel} size={badgeSize} />
      <View accessible style={styles.texts}>
        {summary.context && (
          <Caption weight="semibold" color="primary" maxScale={MAX_FIXED_TEXT_SCALE}>
            {summary.context}
          </Caption>
        )}
        <AppText role="heading" aria-level={2} variant="heading" maxScale={MAX_FIXED_TEXT_SCALE}>
          {summary.title}
        </AppText>
        {!isTitleOnly && <Caption maxScale={MAX_FIXED_TEXT_SCALE}>{summary.label}</Caption>}
        {!isTitleOnly && <Caption maxScale={MAX_FIXED_TEXT_SCALE}>{summary.riskText}</Caption>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  dimmed: {opacity: 0.45},
  texts: {flex: 1},
});
