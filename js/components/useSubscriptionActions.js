import {useBillingActions} from '../billing/EntitlementProvider';
import {useSetSnackbar} from './SnackbarProvider';
import {strings} from './strings';
import {useAsyncAction} from './useAsyncAction';

/** Restore and Manage subscription, with the messages that the Paywall and Settings share. */
export function useSubscriptionActions() {
  const billingActions = useBillingActions();
  const setSnackbar = useSetSnackbar();
  const {runAction, isRunning} = useAsyncAction();

  async function restorePurchases() {
    try {
      const {active} = await billingActions.restorePurchases();
      setSnackbar({message: active ? strings.restoreOutcomes.restored : strings.restoreOutcomes.nothingToRestore});
    } catch (error) {
      setSnackbar(error.code === 'cancelled' ? null : {message: strings.restoreOutcomes.failed});
    }
  }

  function openManagePage() {
    return billingActions.openManagePage().catch(() => setSnackbar({message: strings.manageFailed}));
  }

  return {restorePurchases: () => runAction(restorePurchases), isRestoring: isRunning, openManagePage};
}
