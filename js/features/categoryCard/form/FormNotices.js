import {Banner} from '../../../components/Banner';
import {EditionNotice} from '../../../components/EditionNotice';
import {useCardState} from '../draft/CardProvider';

export function FormNotices() {
  const draftNotice = useCardState(state => state.draft.notice);
  const editionNotice = useCardState(state => state.finding.edition?.notice);
  return (
    <>
      {draftNotice && <Banner tone="warning" {...draftNotice} />}
      {editionNotice && <EditionNotice notice={editionNotice} />}
    </>
  );
}
