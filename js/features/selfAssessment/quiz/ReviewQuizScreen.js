import {useState} from 'react';
import {useProgress} from '../progress/useProgress';
import {strings} from '../strings';
import {QuizRun} from './QuizRun';

/** Asks the missed questions again. It stores nothing. */
export function ReviewQuizScreen({navigation}) {
  const {missedAnswers} = useProgress();
  const [questions] = useState(() => missedAnswers.map(({question}) => question));
  return <QuizRun navigation={navigation} title={strings.reviewMissed} questions={questions} />;
}
