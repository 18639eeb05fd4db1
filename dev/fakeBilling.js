import moment from 'moment';
import {BillingError} from '../js/billing/BillingError';
import {PRODUCT_IDS} from '../js/billing/productIds';
import {NO_ENTITLEMENT} from '../js/billing/store/noEntitlement';

const TRIAL_DAYS = 7;
const PLANS = {
  [PRODUCT_IDS.annual]: {localizedPrice: '$39.99', periodUnit: 'year'},
  [PRODUCT_IDS.monthly]: {localizedPrice: '$4.99', periodUnit: 'month'},
};
const ACTIVE_STATES = ['trial', 'active'];
const STATES = ['none', ...ACTIVE_STATES, 'expired', 'paymentProblem'];

function getDefaultExpiry(state, productId) {
  switch (state) {
    case 'trial':
      return moment().add(TRIAL_DAYS, 'days');
    case 'active':
      return moment().add(1, PLANS[productId].periodUnit);
    default:
      return moment().subtract(1, 'day');
  }
}

function createSubscription(options) {
  const state = options.state ?? 'none';
  if (!STATES.includes(state)) {
    throw new Error(`Unknown state "${state}"; expected one of ${STATES.join(', ')}`);
  }
  if (state === 'none') {
    return {state, productId: null, expiresAt: null};
  }
  const productId = options.productId ?? PRODUCT_IDS.annual;
  const expiresAt = moment(options.expiresAt ?? getDefaultExpiry(state, productId)).toISOString();
  return {state, productId, expiresAt};
}

function getEntitlement({state, productId, expiresAt}) {
  if (state === 'none') {
    return NO_ENTITLEMENT;
  }
  const active = ACTIVE_STATES.includes(state) && moment().isBefore(expiresAt);
  const hasPaymentProblem = state === 'paymentProblem';
  return {
    active,
    productId,
    expiresAt,
    inTrial: active && state === 'trial',
    willRenew: active || hasPaymentProblem,
    isExpiryEstimated: false,
    hasPaymentProblem,
  };
}

/**
 * Returns an in-memory Billing for tests and the dev entry points.
 *
 * @param {object} [options]
 * @param {'none' | 'trial' | 'active' | 'expired' | 'paymentProblem'} [options.state]
 * @param {string} [options.productId] Defaults to the annual plan.
 * @param {string} [options.expiresAt] ISO 8601. Defaults to one period from now, or yesterday for an inactive state.
 * @param {number} [options.delayMs] With 0, calls settle without a timer.
 * @param {?string} [options.failure] A BillingError code: 'unavailable' fails every call, the others only `subscribe`.
 * @param {Function} [options.onStateChange] Receives `{state, productId, expiresAt}`.
 */
export function createFakeBilling(options = {}) {
  let {delayMs = 0, failure = null, onStateChange} = options;
  let subscription = createSubscription(options);
  const listeners = new Set();

  function setSubscription(nextSubscription) {
    subscription = nextSubscription;
    onStateChange?.(subscription);
  }

  async function simulateRequest() {
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (failure === 'unavailable') {
      throw new BillingError(failure, 'The fake store is configured with failure "unavailable"');
    }
  }

  async function getProducts() {
    await simulateRequest();
    return Object.entries(PLANS).map(([productId, {localizedPrice}]) => ({
      productId,
      localizedPrice,
      trialLengthText: subscription.state === 'none' ? `${TRIAL_DAYS} days` : null,
    }));
  }

  async function subscribe(productId) {
    await simulateRequest();
    if (!PLANS[productId]) {
      throw new BillingError('unavailable', `Unknown productId "${productId}"`);
    }
    if (failure) {
      throw new BillingError(failure, `The fake store is configured with failure "${failure}"`);
    }
    setSubscription(createSubscription({state: subscription.state === 'none' ? 'trial' : 'active', productId}));
    return getEntitlement(subscription);
  }

  async function readEntitlement() {
    await simulateRequest();
    return getEntitlement(subscription);
  }

  function addChangeListener(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  /** Omitted options keep their values, except that a new `state` or `productId` resets `expiresAt`. */
  function configure(changes) {
    ({delayMs, failure, onStateChange} = {delayMs, failure, onStateChange, ...changes});
    const {state = subscription.state, productId = subscription.productId, expiresAt} = changes;
    const hasNewExpiry = expiresAt !== undefined && expiresAt !== subscription.expiresAt;
    if (state !== subscription.state || productId !== subscription.productId || hasNewExpiry) {
      setSubscription(createSubscription({state, productId, expiresAt}));
      listeners.forEach(listener => listener());
    }
  }

  return {
    getProducts,
    subscribe,
    restore: readEntitlement,
    readEntitlement,
    openManage: simulateRequest,
    addChangeListener,
    configure,
  };
}
