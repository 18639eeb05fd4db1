import {useCollectionState} from '../storage/StorageProvider';
import {Banner} from './Banner';
import {strings} from './strings';

/** Reports that `collection` could not be read, or how many of its records were skipped. */
export function CollectionBanner({collection}) {
  const {status, unreadableCount} = useCollectionState(collection);
  if (status === 'failed') {
    return (
      <Banner
        tone="error"
        message={strings.recordsUnavailable}
        actionLabel={strings.retry}
        onAction={collection.loadRecords}
      />
    );
  }
  return (
    unreadableCount > 0 && (
      <Banner
        tone="warning"
        message={strings.unreadableRecords(unreadableCount)}
        detail={strings.unreadableRecordsDetail}
      />
    )
  );
}
