import {useMemo} from 'react';
import {useContent} from '../../../content/ContentProvider';
import {useCollectionState, useStorage} from '../../../storage/StorageProvider';
import {summarizeAttempts} from './summarizeAttempts';

/** Returns the `summarizeAttempts` result of the stored `attempts`, and `isLoading`. */
export function useProgress() {
  const {packs} = useContent();
  const {status, records} = useCollectionState(useStorage().attempts);
  const summary = useMemo(() => summarizeAttempts(packs, records), [packs, records]);
  return {...summary, attempts: records, isLoading: status === 'loading'};
}
