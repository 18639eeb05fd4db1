import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {TextButton} from '../../../components/TextButton';
import {useUndoableRemoval} from '../../../components/useUndoableRemoval';
import {useContent} from '../../../content/ContentProvider';
import {useStorage} from '../../../storage/StorageProvider';
import {SPACING} from '../../../theme/metrics';
import {getPackSystemName, getPackTitle} from '../packTitles';
import {ProgressBar} from '../ProgressBar';
import {strings} from '../strings';
import {PackRow} from './PackRow';

function ResumeCard({pack, attempt, onOpen}) {
  const {answers, questionIds} = attempt;
  const removeWithUndo = useUndoableRemoval(useStorage().attempts);
  const systemName = getPackSystemName(pack, useContent().systemsById);
  return (
    <Card style={styles.card}>
      <PackRow
        pack={pack}
        title={getPackTitle(pack)}
        subtitle={`${systemName} · ${strings.answeredCount(answers.length, questionIds.length)}`}
        trailing={
          <AppText weight="semibold" color="primary">
            {strings.resume}
          </AppText>
        }
        onOpen={onOpen}
      />
      <View style={styles.footer}>
        <View style={styles.progress}>
          <ProgressBar value={answers.length} max={questionIds.length} />
        </View>
        <TextButton
          label={strings.discard}
          aria-label={strings.discardAttempt(getPackTitle(pack), systemName)}
          variant="caption"
          color="onSurfaceVariant"
          onPress={() => removeWithUndo(attempt, strings.discardMessages)}
        />
      </View>
    </Card>
  );
}

export function ResumeList({progressByPackId, onOpen}) {
  const getAttempt = pack => progressByPackId.get(pack.id).resumableAttempt;
  const packs = useContent().packs.filter(getAttempt);
  return (
    <>
      {packs.length > 0 && <SectionTitle>{strings.inProgress}</SectionTitle>}
      {packs.map(pack => (
        <ResumeCard key={pack.id} pack={pack} attempt={getAttempt(pack)} onOpen={onOpen} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 2},
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  progress: {flex: 1},
});
