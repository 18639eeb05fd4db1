import uuid from 'react-native-uuid';
import {useSetSnackbar} from '../../components/SnackbarProvider';
import {WorksheetLabelDialog} from '../../components/WorksheetLabelDialog';
import {useStorage} from '../../storage/StorageProvider';
import {useCardActions, useCardState} from './draft/CardProvider';
import {buildWorksheetFields} from './draft/worksheetRecords';
import {strings} from './strings';

export function SaveWorksheetDialog() {
  const {system, draft, formResetCount} = useCardState();
  const {markSaved, closeOverlay} = useCardActions();
  const {worksheets} = useStorage();
  const setSnackbar = useSetSnackbar();

  async function saveWorksheet(label, replacedWorksheet) {
    const updatedAt = new Date().toISOString();
    const {id, createdAt} = replacedWorksheet ?? {id: uuid.v4(), createdAt: updatedAt};
    const worksheet = {id, label, ...buildWorksheetFields(system, draft.exam), createdAt, updatedAt};
    await worksheets.saveRecord(worksheet);
    markSaved(worksheet, formResetCount);
    setSnackbar({message: strings.worksheetSaved});
  }

  const actions = draft.worksheet
    ? [
        {title: strings.updateWorksheet, saveLabel: label => saveWorksheet(label, draft.worksheet)},
        {title: strings.saveAsNew, saveLabel: saveWorksheet},
      ]
    : [{title: strings.saveWorksheet, saveLabel: saveWorksheet}];
  return (
    <WorksheetLabelDialog
      title={strings.saveWorksheet}
      initialLabel={draft.worksheet?.label}
      actions={actions}
      onDismiss={closeOverlay}
    />
  );
}
