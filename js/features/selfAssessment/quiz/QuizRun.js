import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Footer} from '../../../components/Footer';
import {Header} from '../../../components/Header';
import {PillButton} from '../../../components/PillButton';
import {Screen} from '../../../components/Screen';
import {useContent} from '../../../content/ContentProvider';
import {ROUTES} from '../../../navigation/routes';
import {SPACING} from '../../../theme/metrics';
import {ProgressBar} from '../ProgressBar';
import {resolveQuestion} from '../resolveQuestion';
import {strings} from '../strings';
import {UnsavedAttemptBanner} from '../UnsavedAttemptBanner';
import {QuestionView} from './QuestionView';

/** Asks `questions` from the first one without an answer, then opens Results. A review has no `packId`. */
export function QuizRun({navigation, title, packId, questions, initialAnswers = [], unsavedAttempt, onAnswersChange}) {
  const {systemsById} = useContent();
  const [answers, setAnswers] = useState(initialAnswers);
  const [questionIndex, setQuestionIndex] = useState(initialAnswers.length);
  const packQuestion = questions[questionIndex];
  const question = useMemo(() => resolveQuestion(packQuestion, systemsById), [packQuestion, systemsById]);
  const answer = answers[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  function chooseOption(chosenIndex) {
    const nextAnswers = [
      ...answers,
      {questionId: question.id, chosenIndex, correct: chosenIndex === question.correctIndex},
    ];
    setAnswers(nextAnswers);
    onAnswersChange?.(nextAnswers);
  }

  function openResults() {
    const missedAnswers = answers.flatMap(({correct, chosenIndex}, index) =>
      correct ? [] : {question: questions[index], chosenIndex},
    );
    navigation.replace(ROUTES.results, {packId, questionCount: questions.length, missedAnswers, unsavedAttempt});
  }

  return (
    <Screen
      header={
        <Header
          isModal
          title={title}
          subtitle={strings.questionPosition(questionIndex + 1, questions.length)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Footer>
          <PillButton
            label={isLastQuestion ? strings.seeResults : strings.next}
            isDisabled={!answer}
            onPress={isLastQuestion ? openResults : () => setQuestionIndex(questionIndex + 1)}
          />
        </Footer>
      }>
      <View style={styles.progress}>
        <ProgressBar label={strings.progress} value={questionIndex + 1} max={questions.length} />
        {unsavedAttempt && <UnsavedAttemptBanner attempt={unsavedAttempt} />}
      </View>
      <QuestionView key={questionIndex} question={question} answer={answer} onChoose={chooseOption} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
