import {Platform} from 'react-native';
import {createMockAppStoreModule} from '../../../../jest/mockAppStoreModule';
import {createMockPlayStoreModule, createMockTrialPurchaseStore} from '../../../../jest/mockPlayStoreModule';
import {PRODUCT_IDS} from '../../productIds';
import {createStoreBilling} from '../createStoreBilling';

function setUpBilling(state) {
  const nativeBilling = Platform.select({ios: createMockAppStoreModule, android: createMockPlayStoreModule})({state});
  const billing = createStoreBilling({nativeBilling, trialPurchaseStore: createMockTrialPurchaseStore()});
  return {billing, nativeBilling};
}

async function createOfflineBilling(state) {
  const {billing, nativeBilling} = setUpBilling(state);
  const snapshot = {...(await nativeBilling.readPurchases()), isNetworkAvailable: false};
  nativeBilling.readPurchases.mockResolvedValue(snapshot);
  nativeBilling.restorePurchases.mockResolvedValue(snapshot);
  return billing;
}

describe.each(['readEntitlement', 'restore'])('%s without a network', methodName => {
  test.each(['none', 'expired', 'paymentProblem'])('rejects in state %s', async state => {
    const billing = await createOfflineBilling(state);

    await expect(billing[methodName]()).rejects.toMatchObject({code: 'unavailable'});
  });

  test('resolves with an active purchase', async () => {
    const billing = await createOfflineBilling('active');

    await expect(billing[methodName]()).resolves.toMatchObject({active: true});
  });
});

test('getProducts rejects when the store omits one plan', async () => {
  const {billing, nativeBilling} = setUpBilling('none');
  const [firstProduct] = await nativeBilling.getProducts();
  nativeBilling.getProducts.mockResolvedValue([firstProduct]);

  await expect(billing.getProducts()).rejects.toMatchObject({code: 'unavailable'});
});

test('readEntitlement does not call restorePurchases, which can prompt for sign-in', async () => {
  const {billing, nativeBilling} = setUpBilling('none');

  await billing.readEntitlement();

  expect(nativeBilling.restorePurchases).not.toHaveBeenCalled();
});

test.each([
  ['none', null],
  ['paymentProblem', PRODUCT_IDS.annual],
])('after a read in state %s, openManage passes productId %s', async (state, expectedProductId) => {
  const {billing, nativeBilling} = setUpBilling(state);
  await billing.readEntitlement();

  await billing.openManage();

  expect(nativeBilling.openManagePage).toHaveBeenCalledWith(expectedProductId);
});

test('after a purchase, openManage passes its productId', async () => {
  const {billing, nativeBilling} = setUpBilling('none');
  await billing.subscribe(PRODUCT_IDS.monthly);

  await billing.openManage();

  expect(nativeBilling.openManagePage).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
});
