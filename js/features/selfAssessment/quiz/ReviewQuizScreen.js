import {useProgress} from '../progress/useProgress';
import {strings} from '../strings';
import {QuizRun} from './QuizRun';

/** Asks the missed questions again. It stores nothing. */
export function ReviewQuizScreen({navigation}) {
  const questions = useProgress().missedAnswers.map(({question}) => question);
  return <QuizRun navigation={navigation} title={strings.reviewMissed} questions={questions} />;
}
