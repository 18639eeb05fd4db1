import {Platform} from 'react-native';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {createMockAppStoreModule} from '../../../jest/mockAppStoreModule';
import {createMockPlayStoreModule, createMockTrialPurchaseStore} from '../../../jest/mockPlayStoreModule';
import {BillingError} from '../BillingError';
import {PRODUCT_IDS} from '../productIds';
import {createStoreBilling} from '../store/createStoreBilling';

const PURCHASE_FAILURES = ['cancelled', 'pending', 'refused'];

function setUpFakeBilling(options) {
  const billing = createFakeBilling(options);
  return {billing, emitChange: () => billing.configure({state: 'active'})};
}

// The ios and android Jest projects each run this suite against their own store.
function setUpStoreBilling(options) {
  const nativeBilling = Platform.select({ios: createMockAppStoreModule, android: createMockPlayStoreModule})(options);
  const billing = createStoreBilling({nativeBilling, trialPurchaseStore: createMockTrialPurchaseStore()});
  return {billing, emitChange: nativeBilling.emitOnPurchasesChanged};
}

describe.each([
  ['fake billing', setUpFakeBilling],
  ['store billing', setUpStoreBilling],
])('%s', (_name, setUpBilling) => {
  test('getProducts lists annual before monthly, with prices and trial lengths', async () => {
    const {billing} = setUpBilling({state: 'none'});

    await expect(billing.getProducts()).resolves.toEqual([
      {productId: PRODUCT_IDS.annual, localizedPrice: '$39.99', trialLengthText: '7 days'},
      {productId: PRODUCT_IDS.monthly, localizedPrice: '$4.99', trialLengthText: '7 days'},
    ]);
  });

  test.each(['trial', 'active', 'expired', 'paymentProblem'])(
    'getProducts offers no trial in state %s',
    async state => {
      const {billing} = setUpBilling({state});

      await expect(billing.getProducts()).resolves.toMatchObject([{trialLengthText: null}, {trialLengthText: null}]);
    },
  );

  describe.each(['readEntitlement', 'restore'])('%s', methodName => {
    test('returns an empty entitlement when the account never subscribed', async () => {
      const {billing} = setUpBilling({state: 'none'});

      await expect(billing[methodName]()).resolves.toEqual({
        active: false,
        productId: null,
        expiresAt: null,
        inTrial: false,
        willRenew: null,
        isExpiryEstimated: false,
        hasPaymentProblem: false,
      });
    });

    test.each([
      ['active', {active: true, productId: PRODUCT_IDS.annual, inTrial: false, willRenew: true}],
      ['expired', {active: false, inTrial: false, hasPaymentProblem: false}],
      ['paymentProblem', {active: false, productId: PRODUCT_IDS.annual, hasPaymentProblem: true}],
    ])('reports state %s', async (state, expectedFields) => {
      const {billing} = setUpBilling({state});

      await expect(billing[methodName]()).resolves.toMatchObject(expectedFields);
    });

    test('returns the entitlement that subscribe returned', async () => {
      const {billing} = setUpBilling({state: 'none'});

      const entitlement = await billing.subscribe(PRODUCT_IDS.monthly);

      await expect(billing[methodName]()).resolves.toEqual(entitlement);
    });
  });

  test.each(Object.values(PRODUCT_IDS))('a first subscription to %s starts a trial', async productId => {
    const {billing} = setUpBilling({state: 'none'});

    await expect(billing.subscribe(productId)).resolves.toEqual({
      active: true,
      productId,
      expiresAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT.+Z$/),
      inTrial: true,
      willRenew: true,
      isExpiryEstimated: expect.any(Boolean),
      hasPaymentProblem: false,
    });
  });

  test('a subscription after an expiry has no trial', async () => {
    const {billing} = setUpBilling({state: 'expired'});

    await expect(billing.subscribe(PRODUCT_IDS.annual)).resolves.toMatchObject({active: true, inTrial: false});
  });

  test('a switch to annual ends a trial', async () => {
    const {billing} = setUpBilling({state: 'none'});
    await billing.subscribe(PRODUCT_IDS.monthly);

    const entitlement = await billing.subscribe(PRODUCT_IDS.annual);

    expect(entitlement).toMatchObject({active: true, productId: PRODUCT_IDS.annual, inTrial: false});
  });

  test.each([...PURCHASE_FAILURES, 'unavailable'])('subscribe rejects with BillingError %s', async failure => {
    const {billing} = setUpBilling({failure});

    const result = billing.subscribe(PRODUCT_IDS.annual);

    await expect(result).rejects.toBeInstanceOf(BillingError);
    await expect(result).rejects.toMatchObject({code: failure});
  });

  test.each(PURCHASE_FAILURES)('a %s purchase grants no access', async failure => {
    const {billing} = setUpBilling({failure});

    await Promise.allSettled([billing.subscribe(PRODUCT_IDS.annual)]);

    await expect(billing.readEntitlement()).resolves.toMatchObject({active: false});
  });

  test.each(['getProducts', 'readEntitlement', 'restore', 'openManage'])(
    '%s rejects when the store is unavailable',
    async methodName => {
      const {billing} = setUpBilling({state: 'active', failure: 'unavailable'});

      await expect(billing[methodName]()).rejects.toMatchObject({name: 'BillingError', code: 'unavailable'});
    },
  );

  test('openManage resolves without a value', async () => {
    const {billing} = setUpBilling({state: 'active'});

    await expect(billing.openManage()).resolves.toBeUndefined();
  });

  test('a change listener is called when the store reports a change', () => {
    const {billing, emitChange} = setUpBilling({state: 'none'});
    const listener = jest.fn();
    billing.addChangeListener(listener);

    emitChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a removed change listener is not called', () => {
    const {billing, emitChange} = setUpBilling({state: 'none'});
    const listener = jest.fn();
    const removeListener = billing.addChangeListener(listener);

    removeListener();
    emitChange();

    expect(listener).not.toHaveBeenCalled();
  });
});
