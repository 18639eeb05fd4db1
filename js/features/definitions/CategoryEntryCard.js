import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../components/AppText';
import {Card} from '../../components/Card';
import {RiskBadge} from '../../components/RiskBadge';
import {SPACING} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';
import {strings} from './strings';

/** A category or a modifier, with its summary and management. */
export function CategoryEntryCard({entry}) {
  const {isNarrow} = useLayout();
  const caption = [entry.name !== entry.badgeText && entry.name, entry.riskText].filter(Boolean).join(' · ');
  return (
    <Card>
      <View accessible style={[styles.header, isNarrow && styles.stackedHeader]}>
        <RiskBadge text={entry.badgeText} riskLevel={entry.riskLevel} />
        <View style={styles.titles}>
          <AppText weight="semibold">{entry.label}</AppText>
          {caption !== '' && <Caption>{caption}</Caption>}
        </View>
      </View>
      <AppText color="onSurfaceVariant">{entry.summary}</AppText>
      {entry.management && (
        <AppText>
          <AppText weight="semibold">{`${strings.management}  `}</AppText>
          {entry.management}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  stackedHeader: {flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm},
  titles: {flexShrink: 1, maxWidth: '100%'},
});
