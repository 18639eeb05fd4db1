import {Banner} from '../../../components/Banner';
import {Footer} from '../../../components/Footer';
import {Header} from '../../../components/Header';
import {PillButton} from '../../../components/PillButton';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {ROUTES} from '../../../navigation/routes';
import {useProgress} from '../progress/useProgress';
import {strings} from '../strings';
import {MissedQuestionList} from './MissedQuestionList';

export function ReviewMissedScreen({navigation}) {
  const {missedAnswers} = useProgress();
  return (
    <Screen
      header={
        <Header
          title={strings.reviewMissed}
          subtitle={strings.questionCount(missedAnswers.length)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Footer>
          <PillButton
            label={strings.startReview(missedAnswers.length)}
            onPress={() => navigation.navigate(ROUTES.reviewQuiz)}
          />
        </Footer>
      }>
      <ScrollBody hasFooter>
        <Banner detail={strings.reviewIsPractice} />
        <MissedQuestionList missedAnswers={missedAnswers} />
      </ScrollBody>
    </Screen>
  );
}
