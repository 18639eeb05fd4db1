import moment from 'moment';
import {NO_ENTITLEMENT} from './noEntitlement';

export function findActivePurchase(purchases) {
  return purchases
    .filter(purchase => purchase.purchaseState === 'PURCHASED' && !purchase.isSuspended)
    .sort((first, second) => second.purchaseTime - first.purchaseTime)[0];
}

function estimateTrialEnd(purchase, trialPurchase) {
  if (trialPurchase?.productId !== purchase.productId || trialPurchase.purchaseTime !== purchase.purchaseTime) {
    return null;
  }
  return moment.utc(trialPurchase.purchaseTime).add(moment.duration(trialPurchase.trialPeriod));
}

/**
 * Derives the entitlement from Play purchases, which have no expiry date and no trial flag.
 * `trialPurchase` is this install's record of buying a trial offer, or null. It never affects access.
 */
export function getPlayStoreEntitlement(purchases, trialPurchase) {
  const activePurchase = findActivePurchase(purchases);
  const purchase = activePurchase ?? purchases.find(({isSuspended}) => isSuspended);
  if (!purchase) {
    return NO_ENTITLEMENT;
  }

  const active = activePurchase !== undefined;
  const trialEnd = estimateTrialEnd(purchase, trialPurchase);
  const inTrial = active && trialEnd !== null && moment().isBefore(trialEnd);
  return {
    active,
    productId: purchase.productId,
    expiresAt: inTrial ? trialEnd.toISOString() : null,
    inTrial,
    willRenew: purchase.isAutoRenewing,
    isExpiryEstimated: inTrial,
    hasPaymentProblem: purchase.isSuspended,
  };
}
