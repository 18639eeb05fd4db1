import {PRODUCT_IDS} from '../js/billing/productIds';
import {createMockNativeBilling, createNativeError} from './mockNativeBilling';

export function createProduct({productId = PRODUCT_IDS.annual, formattedPrice = '$39.99', hasTrial = true} = {}) {
  const freePhase = {formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P7D'};
  const recurringPhase = {formattedPrice, priceAmountMicros: 39990000, billingPeriod: 'P1Y'};
  const trialOffer = {offerToken: 'trial-offer', pricingPhases: [freePhase, recurringPhase]};
  const basePlanOffer = {offerToken: 'base-plan', pricingPhases: [recurringPhase]};
  return {productId, offers: hasTrial ? [trialOffer, basePlanOffer] : [basePlanOffer]};
}

export function createPurchase(overrides) {
  return {
    productId: PRODUCT_IDS.annual,
    purchaseState: 'PURCHASED',
    purchaseToken: 'purchase-token',
    purchaseTime: Date.parse('2027-01-01T00:00:00.000Z'),
    isAutoRenewing: true,
    isSuspended: false,
    ...overrides,
  };
}

export function createMockTrialPurchaseStore() {
  let storedRecord = null;
  return {
    read: jest.fn(async () => storedRecord),
    write: jest.fn(async record => {
      storedRecord = record;
    }),
  };
}

// Play does not mark a trial, and does not return an expired purchase.
const PURCHASES = {
  none: [],
  trial: [createPurchase()],
  active: [createPurchase()],
  expired: [],
  paymentProblem: [createPurchase({isSuspended: true})],
};

const FAILED_PURCHASES = {
  cancelled: () => Promise.reject(createNativeError('USER_CANCELED')),
  pending: () => Promise.resolve({purchases: [createPurchase({purchaseState: 'PENDING'})], isNetworkAvailable: true}),
  refused: () => Promise.reject(createNativeError('BILLING_UNAVAILABLE')),
};

/** Mocks the Android NativeBilling module. `state` and `failure` are those of createFakeBilling. */
export function createMockPlayStoreModule({state = 'none', failure = null} = {}) {
  let purchases = PURCHASES[state];
  let hasTrial = state === 'none';

  async function getProducts() {
    return [
      createProduct({productId: PRODUCT_IDS.monthly, formattedPrice: '$4.99', hasTrial}),
      createProduct({hasTrial}),
    ];
  }

  async function readPurchases() {
    return {purchases, isNetworkAvailable: true};
  }

  async function purchaseProduct(productId) {
    purchases = [createPurchase({productId, purchaseTime: Date.now()})];
    hasTrial = false;
    return readPurchases();
  }

  return createMockNativeBilling({
    getProducts,
    purchaseProduct: FAILED_PURCHASES[failure] ?? purchaseProduct,
    readPurchases,
    rejectionCode: failure === 'unavailable' ? 'SERVICE_UNAVAILABLE' : null,
  });
}
