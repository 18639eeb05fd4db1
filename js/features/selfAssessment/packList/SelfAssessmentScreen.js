import {useState} from 'react';
import {CollectionBanner} from '../../../components/CollectionBanner';
import {LoadingScreen} from '../../../components/LoadingScreen';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useContent} from '../../../content/ContentProvider';
import {ROUTES} from '../../../navigation/routes';
import {useStorage} from '../../../storage/StorageProvider';
import {useProgress} from '../progress/useProgress';
import {strings} from '../strings';
import {AccuracyList} from './AccuracyList';
import {PackList} from './PackList';
import {ResumeList} from './ResumeList';
import {ReviewMissedCard} from './ReviewMissedCard';

export function SelfAssessmentScreen({navigation}) {
  const {packs} = useContent();
  const storage = useStorage();
  const {attempts, progressByPackId, missedAnswers, isLoading} = useProgress();
  const [tab, setTab] = useState('packs');
  if (isLoading) {
    return <LoadingScreen onBack={navigation.goBack} />;
  }
  const listProps = {progressByPackId, onOpen: pack => navigation.navigate(ROUTES.quiz, {packId: pack.id})};
  return (
    <ScrollScreen title={strings.title} onBack={navigation.goBack}>
      <CollectionBanner collection={storage.attempts} />
      {missedAnswers.length > 0 && (
        <ReviewMissedCard
          questionCount={missedAnswers.length}
          onPress={() => navigation.navigate(ROUTES.reviewMissed)}
        />
      )}
      <ResumeList {...listProps} />
      <SegmentedControl label={strings.title} segments={strings.tabs} selectedValue={tab} onSelect={setTab} />
      {tab === 'packs' && (
        <PackList title={strings.questionPacks} packs={packs.filter(pack => !pack.isPractice)} {...listProps} />
      )}
      {tab === 'cases' && (
        <PackList title={strings.practiceCases} packs={packs.filter(pack => pack.isPractice)} {...listProps} />
      )}
      {tab === 'accuracy' && <AccuracyList attempts={attempts} />}
    </ScrollScreen>
  );
}
