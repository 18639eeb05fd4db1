import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {Footer} from '../../../components/Footer';
import {Header} from '../../../components/Header';
import {PillButton} from '../../../components/PillButton';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {SectionTitle} from '../../../components/SectionTitle';
import {useContent} from '../../../content/ContentProvider';
import {ROUTES} from '../../../navigation/routes';
import {getPackSystemName, getPackTitle} from '../packTitles';
import {getPercentage} from '../progress/attempts';
import {useProgress} from '../progress/useProgress';
import {strings} from '../strings';
import {UnsavedAttemptBanner} from '../UnsavedAttemptBanner';
import {MissedQuestionList} from './MissedQuestionList';
import {ScoreRing} from './ScoreRing';

function describeBestScore(percentage, {bestPercentage}) {
  return bestPercentage > percentage ? strings.previousBest(bestPercentage) : strings.newBest;
}

/** Route params: `questionCount`, `missedAnswers`, `packId` unless it was a review, and any `unsavedAttempt`. */
export function ResultsScreen({navigation, route}) {
  const {packId, questionCount, missedAnswers, unsavedAttempt} = route.params;
  const {packsById, systemsById} = useContent();
  const {progressByPackId} = useProgress();
  const pack = packsById.get(packId);
  const score = questionCount - missedAnswers.length;
  const percentage = getPercentage(score, questionCount);
  const subtitle = pack ? `${getPackSystemName(pack, systemsById)} · ${getPackTitle(pack)}` : strings.reviewMissed;
  const returnToPacks = () => navigation.popTo(ROUTES.selfAssessment);
  const retryQuiz = () => navigation.replace(pack ? ROUTES.quiz : ROUTES.reviewQuiz, {packId});
  return (
    <Screen
      header={<Header isModal title={strings.results} subtitle={subtitle} onBack={returnToPacks} />}
      footer={
        <Footer style={styles.actions}>
          <PillButton label={strings.backToPacks} variant="secondary" onPress={returnToPacks} style={styles.action} />
          <PillButton label={strings.retry} onPress={retryQuiz} style={styles.action} />
        </Footer>
      }>
      <ScrollBody hasFooter style={missedAnswers.length === 0 && styles.centeredBody}>
        {unsavedAttempt && <UnsavedAttemptBanner attempt={unsavedAttempt} />}
        <ScoreRing percentage={percentage} />
        <View>
          <AppText variant="heading" style={styles.centeredText}>
            {strings.correctCount(score, questionCount)}
          </AppText>
          <Caption style={styles.centeredText}>
            {pack ? describeBestScore(percentage, progressByPackId.get(packId)) : strings.reviewIsPractice}
          </Caption>
        </View>
        {missedAnswers.length > 0 && (
          <>
            <SectionTitle>{strings.missedQuestions}</SectionTitle>
            <MissedQuestionList missedAnswers={missedAnswers} previewsAnswer />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap'},
  action: {flexGrow: 1, minWidth: '45%'},
  centeredBody: {justifyContent: 'center'},
  centeredText: {textAlign: 'center'},
});
