import {useCallback} from 'react';
import {useSetSnackbar} from './SnackbarProvider';
import {strings} from './strings';

/**
 * Returns `removeWithUndo(record, {removed, removeFailed, restoreFailed})`, which removes `record` from `collection` and
 * shows one of these messages with Undo or Retry.
 */
export function useUndoableRemoval(collection) {
  const setSnackbar = useSetSnackbar();
  return useCallback(
    (record, messages) => {
      const offerRetry = (message, onAction) => setSnackbar({message, actionLabel: strings.retry, onAction});

      function restoreRecord() {
        collection.saveRecord(record).catch(() => offerRetry(messages.restoreFailed, restoreRecord));
      }

      function removeRecord() {
        collection.removeRecord(record.id).then(
          () => setSnackbar({message: messages.removed, actionLabel: strings.undo, onAction: restoreRecord}),
          () => offerRetry(messages.removeFailed, removeRecord),
        );
      }

      removeRecord();
    },
    [collection, setSnackbar],
  );
}
