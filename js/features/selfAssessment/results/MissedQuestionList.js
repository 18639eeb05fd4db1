import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {formatAnswer} from '../../../components/formatAnswer';
import {AppText, Caption} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useContent} from '../../../content/ContentProvider';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {OpenCaseButton} from '../OpenCaseButton';
import {resolveQuestion} from '../resolveQuestion';
import {strings} from '../strings';

function formatCaseAnswers(caseAnswers) {
  return caseAnswers.map(({input, value}) => `${input.label}: ${formatAnswer(input, value)}`).join(' · ');
}

function MissedQuestion({missedAnswer, previewsAnswer}) {
  const styles = useStyles();
  const {systemsById} = useContent();
  const [isExpanded, setIsExpanded] = useState(false);
  const question = useMemo(() => resolveQuestion(missedAnswer.question, systemsById), [missedAnswer, systemsById]);
  const chosenOption = question.options[missedAnswer.chosenIndex];
  const correctOption = question.options[question.correctIndex];
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <View style={styles.texts}>
          <AppText>{question.stem}</AppText>
          {question.caseAnswers && <Caption>{formatCaseAnswers(question.caseAnswers)}</Caption>}
          {previewsAnswer && !isExpanded && (
            <Caption weight="semibold" style={styles.correct}>
              {correctOption}
            </Caption>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="onSurfaceVariant" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {chosenOption && (
            <View accessible>
              <Caption>{strings.yourAnswer}</Caption>
              <AppText weight="semibold" color="error">
                {chosenOption}
              </AppText>
            </View>
          )}
          <View accessible>
            <Caption>{strings.correctAnswer}</Caption>
            <AppText weight="semibold" style={styles.correct}>
              {correctOption}
            </AppText>
          </View>
          <AppText color="onSurfaceVariant">{question.explanation}</AppText>
          <OpenCaseButton question={question} />
        </View>
      )}
    </View>
  );
}

/** With `previewsAnswer`, a collapsed question already shows its correct option. */
export function MissedQuestionList({missedAnswers, previewsAnswer}) {
  return (
    <ListCard>
      {missedAnswers.map(missedAnswer => (
        <MissedQuestion
          key={`${missedAnswer.question.packId}:${missedAnswer.question.id}`}
          missedAnswer={missedAnswer}
          previewsAnswer={previewsAnswer}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1, gap: 2},
  details: {gap: SPACING.sm, paddingBottom: SPACING.lg},
  correct: {color: palette.risk.low.text},
}));
