import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {useContent} from '../../../content/ContentProvider';
import {getPackSystemName, getPackTitle} from '../packTitles';
import {ProgressBar} from '../ProgressBar';
import {strings} from '../strings';
import {PackRow} from './PackRow';

function ResumeCard({pack, attempt: {answers, questionIds}, onOpen}) {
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
      <ProgressBar value={answers.length} max={questionIds.length} />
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
  card: {gap: 0, paddingTop: 2},
});
