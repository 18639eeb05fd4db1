import {Banner} from '../../components/Banner';
import {strings as sharedStrings} from '../../components/strings';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useCollectionState, useStorage} from '../../storage/StorageProvider';
import {strings} from './strings';

/** Shown for an `attempt` whose write failed, until a retry stores it. */
export function UnsavedAttemptBanner({attempt}) {
  const {attempts} = useStorage();
  const isSaved = useCollectionState(attempts).records.includes(attempt);
  const {runAction} = useAsyncAction();
  const retrySave = () => runAction(() => attempts.saveRecord(attempt));
  return (
    !isSaved && (
      <Banner tone="error" message={strings.answerNotSaved} actionLabel={sharedStrings.retry} onAction={retrySave} />
    )
  );
}
