import {useMemo, useState} from 'react';
import {useSetSnackbar} from '../../components/SnackbarProvider';
import {useUndoableRemoval} from '../../components/useUndoableRemoval';
import {useContent} from '../../content/ContentProvider';
import {ROUTES} from '../../navigation/routes';
import {useStorage} from '../../storage/StorageProvider';
import {strings} from './strings';

/** Returns stable row `actions`, and the open `overlay`: `{menuWorksheet}`, `{renamedWorksheet}` or `{}`. */
export function useWorksheetActions(navigation) {
  const removeWithUndo = useUndoableRemoval(useStorage().worksheets);
  const {systemsById} = useContent();
  const setSnackbar = useSetSnackbar();
  const [overlay, setOverlay] = useState({});

  const actions = useMemo(() => {
    function deleteWorksheet(worksheet) {
      setOverlay({});
      removeWithUndo(worksheet, {
        removed: strings.deleted(worksheet.label),
        removeFailed: strings.deleteFailed,
        restoreFailed: strings.restoreFailed,
      });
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
  }, [navigation, removeWithUndo, setSnackbar, systemsById]);

  return {actions, overlay};
}
