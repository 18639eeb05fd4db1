import {useEffect, useEffectEvent} from 'react';
import {useEntitlement} from '../../../billing/EntitlementProvider';
import {useSetSnackbar} from '../../../components/Snackbar';
import {ROUTES} from '../../../navigation/routes';
import {strings} from '../strings';
import {hasAnswers} from './draftTransitions';
import {useInterruptedDrafts} from './InterruptedDraftsProvider';

/** When the card closes with answers that were neither saved nor copied, keeps a way back to them. */
export function useDraftRecovery(navigation, system, draft) {
  const interruptedDrafts = useInterruptedDrafts();
  const setSnackbar = useSetSnackbar();
  const {hasAccess} = useEntitlement();

  const handleRemove = useEffectEvent(() => {
    setSnackbar(null);
    if (!draft.hasUnsavedChanges || !hasAnswers(draft)) {
      return;
    }
    if (!hasAccess) {
      interruptedDrafts.set(system.id, {
        ...draft,
        scrollTarget: undefined,
        notice: {message: strings.interruptedDraft},
      });
    } else if (!draft.isCopied) {
      const reopenCard = () => navigation.navigate(ROUTES.categoryCard, {systemId: system.id, draft});
      setSnackbar({message: strings.answersCleared(system.name), actionLabel: strings.undo, onAction: reopenCard});
    }
  });

  useEffect(() => navigation.addListener('beforeRemove', () => handleRemove()), [navigation]);

  useEffect(() => {
    if (interruptedDrafts.get(draft.systemId) === draft) {
      interruptedDrafts.delete(draft.systemId);
    }
  }, [interruptedDrafts, draft]);
}
