import {useState} from 'react';
import {useBillingActions, useEntitlement} from '../../billing/EntitlementProvider';
import {PRODUCT_IDS} from '../../billing/productIds';
import {useSetSnackbar} from '../../components/SnackbarProvider';
import {useAsyncAction} from '../../components/useAsyncAction';
import {strings} from './strings';

/** A store may not report a trial, so every switch to the annual plan, which bills at once, gets the warning. */
function getBillingWarning(entitlement, productId) {
  const {message, monthlyAddition} = strings.billingWarning;
  if (!entitlement?.active) {
    return undefined;
  }
  if (productId === PRODUCT_IDS.annual) {
    return message;
  }
  return entitlement.inTrial ? `${message} ${monthlyAddition}` : undefined;
}

/** Buys `productId`, after the billing warning where it applies. `onPurchased` receives the entitlement. */
export function usePurchase(productId, onPurchased) {
  const {entitlement} = useEntitlement();
  const {purchasePlan} = useBillingActions();
  const {runAction, isRunning} = useAsyncAction();
  const setSnackbar = useSetSnackbar();
  const [warning, setWarning] = useState();
  const [purchaseError, setPurchaseError] = useState();

  function startPurchase() {
    setSnackbar(null);
    setWarning(undefined);
    setPurchaseError(undefined);
    runAction(() =>
      purchasePlan(productId).then(
        purchasedEntitlement => onPurchased?.(purchasedEntitlement, productId),
        // A cancellation has no message.
        error => setPurchaseError(strings.purchaseErrors[error.code]),
      ),
    );
  }

  function requestPurchase() {
    const billingWarning = getBillingWarning(entitlement, productId);
    if (billingWarning) {
      setWarning(billingWarning);
    } else {
      startPurchase();
    }
  }

  return {
    isPurchasing: isRunning,
    purchaseError,
    warning,
    requestPurchase,
    startPurchase,
    dismissWarning: () => setWarning(undefined),
  };
}
