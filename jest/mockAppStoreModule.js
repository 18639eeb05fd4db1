import {PRODUCT_IDS} from '../js/billing/productIds';
import {createMockNativeBilling, createNativeError} from './mockNativeBilling';

export function createProduct(overrides) {
  return {
    productId: PRODUCT_IDS.annual,
    displayPrice: '$39.99',
    introductoryOffer: {isFreeTrial: true, periodUnit: 'day', periodValue: 7, periodCount: 1},
    isEligibleForIntroOffer: true,
    ...overrides,
  };
}

export function createTransaction(overrides) {
  return {
    transactionId: '1',
    productId: PRODUCT_IDS.annual,
    purchaseDate: Date.parse('2027-01-01T00:00:00.000Z'),
    expirationDate: Date.parse('2028-01-01T00:00:00.000Z'),
    revocationDate: null,
    isUpgraded: false,
    isFreeTrial: false,
    ...overrides,
  };
}

export function createStatus(overrides) {
  return {transactionId: '1', state: 'subscribed', willAutoRenew: true, gracePeriodExpirationDate: null, ...overrides};
}

export function createSnapshot({currentTransactions = [], allTransactions = currentTransactions, statuses = []} = {}) {
  return {currentTransactions, allTransactions, statuses, isNetworkAvailable: true};
}

const SNAPSHOTS = {
  none: createSnapshot(),
  trial: createSnapshot({currentTransactions: [createTransaction({isFreeTrial: true})], statuses: [createStatus()]}),
  active: createSnapshot({currentTransactions: [createTransaction()], statuses: [createStatus()]}),
  expired: createSnapshot({
    allTransactions: [createTransaction()],
    statuses: [createStatus({state: 'expired', willAutoRenew: false})],
  }),
  paymentProblem: createSnapshot({
    allTransactions: [createTransaction()],
    statuses: [createStatus({state: 'inBillingRetryPeriod'})],
  }),
};

const FAILED_PURCHASES = {
  cancelled: () => Promise.resolve({outcome: 'userCancelled'}),
  pending: () => Promise.resolve({outcome: 'pending'}),
  refused: () => Promise.reject(createNativeError('purchaseNotAllowed')),
};

/** Mocks the iOS NativeBilling module. `state` and `failure` are those of createFakeBilling. */
export function createMockAppStoreModule({state = 'none', failure = null} = {}) {
  let snapshot = SNAPSHOTS[state];
  const isTrialEligible = () => snapshot.allTransactions.length === 0;

  async function getProducts() {
    const isEligibleForIntroOffer = isTrialEligible();
    return [
      createProduct({productId: PRODUCT_IDS.monthly, displayPrice: '$4.99', isEligibleForIntroOffer}),
      createProduct({isEligibleForIntroOffer}),
    ];
  }

  async function purchaseProduct(productId) {
    const transaction = createTransaction({productId, isFreeTrial: isTrialEligible()});
    snapshot = createSnapshot({currentTransactions: [transaction], statuses: [createStatus()]});
    return {outcome: 'verified', transaction, snapshot};
  }

  return createMockNativeBilling({
    getProducts,
    purchaseProduct: FAILED_PURCHASES[failure] ?? purchaseProduct,
    readPurchases: async () => snapshot,
    rejectionCode: failure === 'unavailable' ? 'networkError' : null,
  });
}
