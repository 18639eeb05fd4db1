import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../components/AppText';
import {Card, Divider} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {SourceCard} from '../../components/SourceCard';
import {SPACING} from '../../theme/metrics';
import {strings} from './strings';

export function EditionScope({edition}) {
  return (
    <View style={styles.edition}>
      <SectionTitle>{edition.name}</SectionTitle>
      <Card>
        <Caption weight="semibold">{strings.appliesTo}</Caption>
        <AppText>{edition.appliesTo}</AppText>
        <Divider />
        <Caption weight="semibold">{strings.exclusions}</Caption>
        <AppText>{edition.exclusions}</AppText>
      </Card>
      <SourceCard edition={edition} />
    </View>
  );
}

const styles = StyleSheet.create({
  edition: {gap: SPACING.md},
});
