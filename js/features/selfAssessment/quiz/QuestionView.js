import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AnswerRow} from '../../../components/AnswerRow';
import {AppText, Caption} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ScrollBody} from '../../../components/ScrollBody';
import {SPACING} from '../../../theme/metrics';
import {strings} from '../strings';
import {AnswerOption} from './AnswerOption';
import {Feedback} from './Feedback';

// A longer stem is set smaller, so that its options stay on screen.
const MAX_LARGE_STEM_LENGTH = 130;
// The height of the options that stay visible above the explanation.
const FEEDBACK_TOP_MARGIN = 140;

function getAnswerStatus(question, optionIndex, answer) {
  if (answer && optionIndex === question.correctIndex) {
    return 'correct';
  }
  return optionIndex === answer?.chosenIndex ? 'incorrect' : undefined;
}

export function QuestionView({question, answer, onChoose}) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const scrollToFeedback = ({nativeEvent}) =>
    scrollViewRef.current?.scrollTo({y: nativeEvent.layout.y - FEEDBACK_TOP_MARGIN, animated: !isMotionReduced});
  return (
    <ScrollBody ref={scrollViewRef} hasFooter>
      <AppText
        role="heading"
        aria-level={2}
        variant={question.stem.length > MAX_LARGE_STEM_LENGTH ? 'heading' : 'title'}
        style={styles.stem}>
        {question.stem}
      </AppText>
      {question.caseAnswers && (
        <Card style={styles.caseCard}>
          {question.caseAnswers.map(caseAnswer => (
            <AnswerRow key={caseAnswer.input.id} {...caseAnswer} isDense />
          ))}
          <Caption style={styles.note}>{strings.practiceNote}</Caption>
        </Card>
      )}
      <View role="radiogroup" style={styles.options}>
        {question.options.map((text, optionIndex) => (
          <AnswerOption
            key={text}
            text={text}
            answerStatus={getAnswerStatus(question, optionIndex, answer)}
            isChosen={optionIndex === answer?.chosenIndex}
            isDisabled={answer !== undefined}
            onPress={() => onChoose(optionIndex)}
          />
        ))}
      </View>
      {answer && <Feedback question={question} isCorrect={answer.correct} onLayout={scrollToFeedback} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  stem: {marginVertical: SPACING.sm},
  caseCard: {gap: 0, paddingVertical: SPACING.sm},
  note: {paddingVertical: SPACING.xs},
  options: {gap: 10},
});
