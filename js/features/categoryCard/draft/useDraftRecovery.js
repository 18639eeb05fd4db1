import {useEffect} from 'react';
import {useEntitlement} from '../../../billing/EntitlementProvider';
import {useSetSnackbar} from '../../../components/SnackbarProvider';
import {strings as sharedStrings} from '../../../components/strings';
import {ROUTES} from '../../../navigation/routes';
import {strings} from '../strings';
import {endEdits, hasAnswers} from './draftTransitions';
import {useInterruptedDrafts} from './InterruptedDraftsProvider';

/** On `beforeRemove` with unsaved answers, stores the draft of `store` if access has ended, or else offers Undo. */
export function useDraftRecovery(navigation, store) {
  const interruptedDrafts = useInterruptedDrafts();
  const setSnackbar = useSetSnackbar();
  const {hasAccess} = useEntitlement();

  // Clears the Undo of the previous card, which cannot restore into this one.
  useEffect(() => setSnackbar(null), [setSnackbar]);

  useEffect(() => {
    const {draft} = store.getState();
    if (interruptedDrafts.get(draft.systemId) === draft) {
      interruptedDrafts.delete(draft.systemId);
    }
  }, [interruptedDrafts, store]);

  useEffect(() => {
    function handleBeforeRemove() {
      const {system} = store.getState();
      const draft = {...endEdits(system, store.getState().draft), scrollTarget: undefined};
      setSnackbar(null);
      if (!draft.hasUnsavedChanges || !hasAnswers(draft)) {
        return;
      }
      if (!hasAccess) {
        interruptedDrafts.set(system.id, {...draft, notice: {message: strings.interruptedDraft}});
      } else if (!draft.isCopied) {
        const message = draft.worksheet ? strings.changesNotSaved : strings.answersCleared(system.name);
        const reopenCard = () => navigation.navigate(ROUTES.categoryCard, {systemId: system.id, draft});
        setSnackbar({message, actionLabel: sharedStrings.undo, onAction: reopenCard});
      }
    }
    return navigation.addListener('beforeRemove', handleBeforeRemove);
  }, [hasAccess, interruptedDrafts, navigation, setSnackbar, store]);
}
