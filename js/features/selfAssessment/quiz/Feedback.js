import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {OpenCaseButton} from '../OpenCaseButton';
import {strings} from '../strings';

export function Feedback({question, isCorrect, onLayout}) {
  const styles = useStyles();
  const answerStatus = isCorrect ? strings.correct : strings.incorrect;
  useAnnouncement(answerStatus);
  return (
    <Card onLayout={onLayout}>
      <View style={styles.header}>
        <AppText variant="heading">{answerStatus}</AppText>
        <View style={styles.tag}>
          <AppText variant="caption" weight="medium" color="onPrimaryContainer">
            {strings.tags[question.tag]}
          </AppText>
        </View>
      </View>
      <AppText>{question.explanation}</AppText>
      <OpenCaseButton question={question} />
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  tag: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primaryContainer,
  },
}));
