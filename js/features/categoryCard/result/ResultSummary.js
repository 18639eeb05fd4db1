import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {SPACING} from '../../../theme/metrics';
import {MAX_COMPACT_TEXT_SCALE, MAX_FIXED_TEXT_SCALE} from '../../../theme/typography';
import {AnimatedBadge} from './AnimatedBadge';
import {splitBeforeLongCode} from './cardLayout';

/** The badge and title of a `describeResult` summary, with its label and risk line unless `isCompact`. */
export function ResultSummary({
  badgeText,
  riskLevel,
  context,
  title = '',
  label,
  riskText,
  isDimmed,
  isCompact,
  children,
}) {
  const maxScale = isCompact ? MAX_COMPACT_TEXT_SCALE : MAX_FIXED_TEXT_SCALE;
  // A long code stays whole only when it is not enlarged.
  const titleMaxScale = splitBeforeLongCode(title).length > 1 ? 1 : maxScale;
  return (
    <View style={styles.summary}>
      <View aria-hidden style={isDimmed && styles.dimmed}>
        <AnimatedBadge text={badgeText} riskLevel={riskLevel} size={isCompact ? 'medium' : 'large'} />
      </View>
      <View accessible={!isCompact} style={styles.texts}>
        {context && (
          <Caption weight="semibold" color={isDimmed && isCompact ? 'error' : 'primary'} maxScale={maxScale}>
            {context}
          </Caption>
        )}
        <View aria-disabled={isDimmed} style={isDimmed && styles.dimmed}>
          <AppText role="heading" aria-level={2} variant="heading" maxScale={titleMaxScale}>
            {title}
          </AppText>
          {!isCompact && <Caption maxScale={maxScale}>{label}</Caption>}
          {!isCompact && <Caption maxScale={maxScale}>{riskText}</Caption>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  dimmed: {opacity: 0.5},
  texts: {flex: 1},
});
