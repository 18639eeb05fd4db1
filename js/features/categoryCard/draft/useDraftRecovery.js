import {useEffect} from 'react';
import {useEntitlement} from '../../../billing/EntitlementProvider';
import {useSetSnackbar} from '../../../components/Snackbar';
import {ROUTES} from '../../../navigation/routes';
import {strings} from '../strings';
import {endEdits, hasAnswers} from './draftTransitions';
import {useInterruptedDrafts} from './InterruptedDraftsProvider';

/** When the card of `store` closes with answers that were neither saved nor copied, keeps a way back to them. */
export function useDraftRecovery(navigation, store) {
  const interruptedDrafts = useInterruptedDrafts();
  const setSnackbar = useSetSnackbar();
  const {hasAccess} = useEntitlement();

  // Withdraws the Undo of an earlier card, which cannot replace this one.
  useEffect(() => setSnackbar(null), [setSnackbar]);

  useEffect(() => {
    const {draft} = store.getState();
    if (interruptedDrafts.get(draft.systemId) === draft) {
      interruptedDrafts.delete(draft.systemId);
    }
  }, [interruptedDrafts, store]);

  useEffect(() => {
    function keepDraft() {
      const {system} = store.getState();
      const draft = {...endEdits(system, store.getState().draft), scrollTarget: undefined};
      setSnackbar(null);
      if (!draft.hasUnsavedChanges || !hasAnswers(draft)) {
        return;
      }
      if (!hasAccess) {
        interruptedDrafts.set(system.id, {...draft, notice: {message: strings.interruptedDraft}});
      } else if (!draft.isCopied) {
        const reopenCard = () => navigation.navigate(ROUTES.categoryCard, {systemId: system.id, draft});
        setSnackbar({message: strings.answersCleared(system.name), actionLabel: strings.undo, onAction: reopenCard});
      }
    }
    return navigation.addListener('beforeRemove', keepDraft);
  }, [hasAccess, interruptedDrafts, navigation, setSnackbar, store]);
}
