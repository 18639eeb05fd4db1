import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText, Caption} from './AppText';
import {Card} from './Card';
import {EditionNotice} from './EditionNotice';
import {strings} from './strings';
import {TextButton} from './TextButton';
import {useOpenLink} from './useOpenLink';

export function SourceCard({edition}) {
  const openLink = useOpenLink();
  return (
    <Card>
      <View>
        <AppText weight="semibold">{edition.name}</AppText>
        <Caption>{`${edition.issuingBody} · ${edition.publishedText}`}</Caption>
      </View>
      <AppText variant="caption" selectable>
        {edition.citation}
      </AppText>
      {edition.notice && <EditionNotice notice={edition.notice} />}
      <TextButton
        role="link"
        aria-label={strings.viewSourceOf(edition.name)}
        label={strings.viewSource}
        icon="open-in-new"
        onPress={() => openLink(edition.url)}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', marginVertical: -SPACING.sm},
});
