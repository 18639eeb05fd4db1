import {BillingError} from '../BillingError';
import {PRODUCT_IDS} from '../productIds';
import {formatIsoPeriod} from './formatPeriod';

/** Returns the ISO 8601 length of the offer's free phase, or null. */
export function getTrialPeriod(offer) {
  const [firstPhase] = offer.pricingPhases;
  return firstPhase.priceAmountMicros === 0 ? firstPhase.billingPeriod : null;
}

// Play omits the offers for which the user is not eligible.
function findTrialOffer(product) {
  return product.offers.find(offer => getTrialPeriod(offer) !== null);
}

function getBasePlanOffer(product) {
  const basePlanOffer = product.offers.find(offer => offer.pricingPhases.length === 1);
  if (!basePlanOffer) {
    throw new BillingError('unavailable', `productId "${product.productId}" has no base plan`);
  }
  return basePlanOffer;
}

export function convertProduct(product) {
  const trialOffer = findTrialOffer(product);
  const [recurringPhase] = getBasePlanOffer(product).pricingPhases;
  return {
    productId: product.productId,
    localizedPrice: recurringPhase.formattedPrice,
    trialLengthText: trialOffer ? formatIsoPeriod(getTrialPeriod(trialOffer)) : null,
  };
}

/** A user with an `activePurchase` gets no second trial. */
export function selectOffer(product, activePurchase) {
  const trialOffer = findTrialOffer(product);
  return trialOffer && !activePurchase ? trialOffer : getBasePlanOffer(product);
}

/**
 * Returns the parameters of a plan switch, or null. Without them Play creates a second subscription.
 * The modes match the App Store's charges: annual is billed at once, monthly at the next renewal.
 */
export function getReplacement(productId, activePurchase) {
  if (!activePurchase || activePurchase.productId === productId) {
    return null;
  }
  return {
    oldProductId: activePurchase.productId,
    oldPurchaseToken: activePurchase.purchaseToken,
    mode: productId === PRODUCT_IDS.annual ? 'CHARGE_FULL_PRICE' : 'WITHOUT_PRORATION',
  };
}
