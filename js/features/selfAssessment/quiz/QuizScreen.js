import {useEffect, useState} from 'react';
import {LoadingScreen} from '../../../components/LoadingScreen';
import {useSetSnackbar} from '../../../components/SnackbarProvider';
import {useContent} from '../../../content/ContentProvider';
import {useStorage} from '../../../storage/StorageProvider';
import {getPackTitle} from '../packTitles';
import {createAttempt, setAttemptAnswers} from '../progress/attempts';
import {useProgress} from '../progress/useProgress';
import {QuizRun} from './QuizRun';

function PackQuiz({navigation, pack, resumableAttempt}) {
  const {attempts} = useStorage();
  const [unsavedAttempt, setUnsavedAttempt] = useState();
  const [attempt] = useState(() => resumableAttempt ?? createAttempt(pack));
  const setSnackbar = useSetSnackbar();

  // Clears the Undo of a discarded attempt, which cannot restore into this quiz.
  useEffect(() => setSnackbar(null), [setSnackbar]);

  function saveAnswers(answers) {
    const answeredAttempt = setAttemptAnswers(attempt, answers);
    setUnsavedAttempt(undefined);
    attempts.saveRecord(answeredAttempt).catch(() => setUnsavedAttempt(answeredAttempt));
  }

  return (
    <QuizRun
      navigation={navigation}
      title={getPackTitle(pack)}
      packId={pack.id}
      questions={attempt.questionIds.map(questionId => pack.questionsById.get(questionId))}
      initialAnswers={attempt.answers}
      unsavedAttempt={unsavedAttempt}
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
