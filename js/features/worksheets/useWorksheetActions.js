import {useMemo, useState} from 'react';
import {useSetSnackbar} from '../../components/SnackbarProvider';
import {strings as sharedStrings} from '../../components/strings';
import {useContent} from '../../content/ContentProvider';
import {ROUTES} from '../../navigation/routes';
import {useStorage} from '../../storage/StorageProvider';
import {strings} from './strings';

/** Returns stable row `actions`, and the open `overlay`: `{menuWorksheet}`, `{renamedWorksheet}` or `{}`. */
export function useWorksheetActions(navigation) {
  const {worksheets} = useStorage();
  const {systemsById} = useContent();
  const setSnackbar = useSetSnackbar();
  const [overlay, setOverlay] = useState({});

  const actions = useMemo(() => {
    const offerRetry = (message, onAction) => setSnackbar({message, actionLabel: sharedStrings.retry, onAction});

    function restoreWorksheet(worksheet) {
      worksheets
        .saveRecord(worksheet)
        .catch(() => offerRetry(strings.restoreFailed, () => restoreWorksheet(worksheet)));
    }

    function deleteWorksheet(worksheet) {
      setOverlay({});
      worksheets.removeRecord(worksheet.id).then(
        () =>
          setSnackbar({
            message: strings.deleted(worksheet.label),
            actionLabel: sharedStrings.undo,
            onAction: () => restoreWorksheet(worksheet),
          }),
        () => offerRetry(strings.deleteFailed, () => deleteWorksheet(worksheet)),
      );
    }

    function openWorksheet(worksheet) {
      if (systemsById.get(worksheet.systemId)?.isAvailable) {
        navigation.navigate(ROUTES.categoryCard, {systemId: worksheet.systemId, worksheet});
      } else {
        setSnackbar({message: strings.systemUnavailable});
      }
    }

    return {
      openWorksheet,
      deleteWorksheet,
      openMenu: menuWorksheet => setOverlay({menuWorksheet}),
      startRename: renamedWorksheet => setOverlay({renamedWorksheet}),
      closeOverlay: () => setOverlay({}),
    };
  }, [navigation, setSnackbar, systemsById, worksheets]);

  return {actions, overlay};
}
