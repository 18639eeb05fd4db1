import {Caption} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ROUTES} from '../../navigation/routes';
import {useCollectionState, useStorage} from '../../storage/StorageProvider';
import {useProgress} from '../selfAssessment/progress/useProgress';
import {strings} from './strings';

function HomeLink({icon, title, detail, onPress}) {
  return (
    <ListRow
      title={title}
      titleWeight="semibold"
      leading={<Icon name={icon} color="primary" />}
      trailing={detail && <Caption>{detail}</Caption>}
      icon="chevron-right"
      onPress={onPress}
    />
  );
}

export function HomeLinks({navigation}) {
  const missedCount = useProgress().missedAnswers.length;
  const worksheetCount = useCollectionState(useStorage().worksheets).records.length;
  return (
    <ListCard>
      <HomeLink
        icon="school-outline"
        title={strings.selfAssessment}
        detail={missedCount > 0 && strings.toReview(missedCount)}
        onPress={() => navigation.navigate(ROUTES.selfAssessment)}
      />
      <HomeLink
        icon="bookmark-outline"
        title={strings.savedWorksheets}
        detail={worksheetCount > 0 && String(worksheetCount)}
        onPress={() => navigation.navigate(ROUTES.worksheets)}
      />
    </ListCard>
  );
}
