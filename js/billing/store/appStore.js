import {BillingError} from '../BillingError';
import {getAppStoreEntitlement} from './appStoreEntitlement';
import {callNative} from './callNative';
import {formatPeriod} from './formatPeriod';

// Keys are the names of StoreKit errors and purchase outcomes. Every other name maps to 'refused'.
const PURCHASE_ERROR_CODES = {
  userCancelled: 'cancelled',
  pending: 'pending',
  networkError: 'unavailable',
  systemError: 'unavailable',
  unknown: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
};

function getPurchaseErrorCode(nativeCode) {
  return PURCHASE_ERROR_CODES[nativeCode] ?? 'refused';
}

function getRestoreErrorCode(nativeCode) {
  return nativeCode === 'userCancelled' ? 'cancelled' : 'unavailable';
}

function convertProduct({productId, displayPrice, introductoryOffer: offer, isEligibleForIntroOffer}) {
  // isEligibleForIntroOffer can be true for a product that has no offer.
  const hasTrial = isEligibleForIntroOffer && offer?.isFreeTrial;
  return {
    productId,
    localizedPrice: displayPrice,
    trialLengthText: hasTrial ? formatPeriod(offer.periodValue * offer.periodCount, offer.periodUnit) : null,
  };
}

/** Returns the App Store half of createStoreBilling. StoreKitSerializer.swift defines the raw fields. */
export function createAppStore({nativeBilling}) {
  let purchasedTransaction;

  /** StoreKit's sequences can lag behind a purchase, so its transaction counts until they list it or it expires. */
  function getEntitlement(snapshot) {
    const isListed = snapshot.allTransactions.some(
      ({transactionId}) => transactionId === purchasedTransaction?.transactionId,
    );
    const laggingTransactions =
      !isListed && purchasedTransaction?.expirationDate > Date.now() ? [purchasedTransaction] : [];
    return getAppStoreEntitlement({
      ...snapshot,
      currentTransactions: [...laggingTransactions, ...snapshot.currentTransactions],
    });
  }

  /** After a switch that takes effect at the next renewal, the entitlement still names the old product. */
  async function purchaseProduct(productId) {
    const {outcome, transaction, snapshot} = await callNative(
      () => nativeBilling.purchaseProduct(productId, {}),
      getPurchaseErrorCode,
    );
    if (outcome !== 'verified') {
      throw new BillingError(getPurchaseErrorCode(outcome), `Purchase of "${productId}" has outcome "${outcome}"`);
    }
    purchasedTransaction = transaction;
    return getAppStoreEntitlement({...snapshot, currentTransactions: [transaction, ...snapshot.currentTransactions]});
  }

  function restorePurchases() {
    return callNative(() => nativeBilling.restorePurchases(), getRestoreErrorCode);
  }

  return {convertProduct, getEntitlement, purchaseProduct, restorePurchases};
}
