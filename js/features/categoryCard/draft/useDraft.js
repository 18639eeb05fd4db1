import {useState, useSyncExternalStore} from 'react';
import {useSetSnackbar} from '../../../components/Snackbar';
import {useContent} from '../../../content/ContentProvider';
import {createExam} from '../../../engine/exam';
import {createDraftStore} from './createDraftStore';
import {createDraft} from './draftTransitions';
import {useInterruptedDrafts} from './InterruptedDraftsProvider';
import {useDraftRecovery} from './useDraftRecovery';
import {createWorksheetDraft} from './worksheetRecords';

function createInitialDraft(system, {draft, worksheet, inputs}, interruptedDrafts) {
  if (worksheet) {
    return createWorksheetDraft(system, worksheet);
  }
  if (inputs) {
    return {...createDraft(system.id), exam: createExam(system, [inputs])};
  }
  return draft ?? interruptedDrafts.get(system.id) ?? createDraft(system.id);
}

/** Holds the draft of the card that the route `params` open. */
export function useDraft(navigation, params) {
  const {systemsById} = useContent();
  const interruptedDrafts = useInterruptedDrafts();
  const setSnackbar = useSetSnackbar();
  const [store] = useState(() => {
    const initialDraft = createInitialDraft(systemsById.get(params.systemId), params, interruptedDrafts);
    return createDraftStore(initialDraft, systemsById, setSnackbar);
  });
  const {draft, formCount} = useSyncExternalStore(store.subscribe, store.getState);
  const system = systemsById.get(draft.systemId);
  useDraftRecovery(navigation, system, draft);
  return {system, draft, formKey: `${formCount}:${draft.activeIndex}`, draftActions: store.actions};
}
