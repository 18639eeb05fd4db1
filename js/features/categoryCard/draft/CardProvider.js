import {createContext, useContext, useState, useSyncExternalStore} from 'react';
import {useSetSnackbar} from '../../../components/SnackbarProvider';
import {useContent} from '../../../content/ContentProvider';
import {createExam} from '../../../engine/exam';
import {createCardStore} from './createCardStore';
import {createDraft} from './draftTransitions';
import {useInterruptedDrafts} from './InterruptedDraftsProvider';
import {useDraftRecovery} from './useDraftRecovery';
import {createWorksheetDraft} from './worksheetRecords';

const CardContext = createContext();

function createInitialDraft(system, {draft, worksheet, inputs}, interruptedDrafts) {
  if (worksheet) {
    return createWorksheetDraft(system, worksheet);
  }
  if (inputs) {
    return createDraft(system.id, createExam(system, [inputs]));
  }
  return draft ?? interruptedDrafts.get(system.id) ?? createDraft(system.id);
}

/** Holds the card that the route `params` open. Each part subscribes by itself, so an answer renders few of them. */
export function CardProvider({navigation, params, children}) {
  const {systemsById} = useContent();
  const interruptedDrafts = useInterruptedDrafts();
  const setSnackbar = useSetSnackbar();
  const [store] = useState(() => {
    const initialDraft = createInitialDraft(systemsById.get(params.systemId), params, interruptedDrafts);
    return createCardStore(initialDraft, systemsById, setSnackbar);
  });
  useDraftRecovery(navigation, store);
  return <CardContext value={store}>{children}</CardContext>;
}

/** `selectState` must return a part of the state or a primitive, not a new object. */
export function useCardState(selectState = state => state) {
  const store = useContext(CardContext);
  return useSyncExternalStore(store.subscribe, () => selectState(store.getState()));
}

export function useCardActions() {
  return useContext(CardContext).actions;
}
