import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {strings as sharedStrings} from '../../../components/strings';
import {useContent} from '../../../content/ContentProvider';
import {getPackSystemName, getPackTitle} from '../packTitles';
import {PRACTICE_RUN_LENGTH} from '../progress/attempts';
import {strings} from '../strings';
import {PackRow} from './PackRow';

// Enough rows to fill the first frame; the rest follow in an interruptible render.
const INITIAL_ROW_COUNT = 9;

function describePack(pack, systemName) {
  const title = pack.isPractice ? systemName : getPackTitle(pack);
  if (!pack.isAvailable) {
    return {title, subtitle: sharedStrings.contentUnavailable};
  }
  const count = pack.questions.length;
  return {
    title,
    subtitle: pack.isPractice
      ? strings.caseCount(PRACTICE_RUN_LENGTH, count)
      : `${systemName} · ${strings.questionCount(count)}`,
  };
}

function BestScore({progress: {bestPercentage, resumableAttempt}}) {
  if (bestPercentage === undefined) {
    return <Caption>{resumableAttempt ? strings.started : strings.notStarted}</Caption>;
  }
  return (
    <View style={styles.score}>
      <AppText weight="semibold">{strings.percentage(bestPercentage)}</AppText>
      <Caption>{strings.best}</Caption>
    </View>
  );
}

export function PackList({title, packs, progressByPackId, onOpen}) {
  const {systemsById} = useContent();
  const rowCount = useDeferredValue(packs.length, INITIAL_ROW_COUNT);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>
        {packs.slice(0, rowCount).map(pack => (
          <PackRow
            key={pack.id}
            pack={pack}
            {...describePack(pack, getPackSystemName(pack, systemsById))}
            trailing={pack.isAvailable && <BestScore progress={progressByPackId.get(pack.id)} />}
            onOpen={onOpen}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  score: {alignItems: 'flex-end', marginRight: 'auto'},
});
