import {useState} from 'react';
import {LoadingScreen} from '../../../components/LoadingScreen';
import {useSetSnackbar} from '../../../components/Snackbar';
import {useContent} from '../../../content/ContentProvider';
import {useStorage} from '../../../storage/StorageProvider';
import {getPackTitle} from '../packTitles';
import {createAttempt, setAttemptAnswers} from '../progress/attempts';
import {useProgress} from '../progress/useProgress';
import {strings} from '../strings';
import {QuizRun} from './QuizRun';

function PackQuiz({navigation, pack, resumableAttempt}) {
  const {attempts} = useStorage();
  const setSnackbar = useSetSnackbar();
  const [attempt] = useState(() => resumableAttempt ?? createAttempt(pack));

  function saveAnswers(answers) {
    // A pending Retry would write fewer answers over these.
    setSnackbar(null);
    attempts.saveRecord(setAttemptAnswers(attempt, answers)).catch(() =>
      setSnackbar({
        message: strings.answerNotSaved,
        actionLabel: strings.retry,
        onAction: () => saveAnswers(answers),
      }),
    );
  }

  return (
    <QuizRun
      navigation={navigation}
      title={getPackTitle(pack)}
      packId={pack.id}
      questions={attempt.questionIds.map(questionId => pack.questionsById.get(questionId))}
      initialAnswers={attempt.answers}
      onAnswersChange={saveAnswers}
    />
  );
}

/** Route params: `packId`. Resumes the pack's attempt in progress, or starts one. */
export function QuizScreen({navigation, route}) {
  const pack = useContent().packsById.get(route.params.packId);
  const {progressByPackId, isLoading} = useProgress();
  if (isLoading) {
    return <LoadingScreen onBack={navigation.goBack} />;
  }
  return (
    <PackQuiz navigation={navigation} pack={pack} resumableAttempt={progressByPackId.get(pack.id).resumableAttempt} />
  );
}
