import {
  createMockAppStoreModule,
  createProduct,
  createSnapshot,
  createTransaction,
} from '../../../../jest/mockAppStoreModule';
import {createNativeError} from '../../../../jest/mockNativeBilling';
import {PRODUCT_IDS} from '../../productIds';
import {createAppStore} from '../appStore';

const ANNUAL_PURCHASE_RESULT = {outcome: 'verified', transaction: createTransaction(), snapshot: createSnapshot()};

function setUpStore() {
  const nativeBilling = createMockAppStoreModule();
  return {store: createAppStore({nativeBilling}), nativeBilling};
}

test.each([
  [{isFreeTrial: true, periodUnit: 'week', periodValue: 2, periodCount: 1}, '2 weeks'],
  [{isFreeTrial: true, periodUnit: 'month', periodValue: 1, periodCount: 1}, '1 month'],
  [{isFreeTrial: true, periodUnit: 'month', periodValue: 1, periodCount: 3}, '3 months'],
  [{isFreeTrial: false, periodUnit: 'month', periodValue: 1, periodCount: 1}, null],
  [null, null],
])('introductoryOffer %j has trialLengthText %s', (introductoryOffer, expectedText) => {
  const {store} = setUpStore();

  expect(store.convertProduct(createProduct({introductoryOffer})).trialLengthText).toBe(expectedText);
});

test('a verified purchase grants access before the snapshot includes it', async () => {
  const {store, nativeBilling} = setUpStore();
  nativeBilling.purchaseProduct.mockResolvedValue(ANNUAL_PURCHASE_RESULT);

  await expect(store.purchaseProduct(PRODUCT_IDS.annual)).resolves.toMatchObject({active: true});
});

test('a deferred switch resolves with the old productId', async () => {
  const {store, nativeBilling} = setUpStore();
  nativeBilling.purchaseProduct.mockResolvedValue(ANNUAL_PURCHASE_RESULT);

  await expect(store.purchaseProduct(PRODUCT_IDS.monthly)).resolves.toMatchObject({productId: PRODUCT_IDS.annual});
});

test('an unverified purchase is refused', async () => {
  const {store, nativeBilling} = setUpStore();
  nativeBilling.purchaseProduct.mockResolvedValue({outcome: 'unverified'});

  await expect(store.purchaseProduct(PRODUCT_IDS.annual)).rejects.toMatchObject({code: 'refused'});
});

test.each([
  ['userCancelled', 'cancelled'],
  ['networkError', 'unavailable'],
  ['systemError', 'unavailable'],
  ['unknown', 'unavailable'],
  ['notAvailableInStorefront', 'unavailable'],
  ['productUnavailable', 'unavailable'],
  ['purchaseNotAllowed', 'refused'],
  ['other', 'refused'],
])('purchase error %s maps to %s', async (nativeCode, code) => {
  const {store, nativeBilling} = setUpStore();
  nativeBilling.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

  await expect(store.purchaseProduct(PRODUCT_IDS.annual)).rejects.toMatchObject({code});
});

test.each([
  ['userCancelled', 'cancelled'],
  ['other', 'unavailable'],
])('restore error %s maps to %s', async (nativeCode, code) => {
  const {store, nativeBilling} = setUpStore();
  nativeBilling.restorePurchases.mockRejectedValue(createNativeError(nativeCode));

  await expect(store.restorePurchases()).rejects.toMatchObject({code});
});

describe('after a purchase', () => {
  const transaction = createTransaction({expirationDate: Date.now() + 3600000});

  test.each([
    ['does not list it yet', [], true],
    ['lists it as no longer current', [transaction], false],
  ])('a snapshot that %s decides access', async (snapshotName, allTransactions, expectedActive) => {
    const {store, nativeBilling} = setUpStore();
    nativeBilling.purchaseProduct = async () => ({...ANNUAL_PURCHASE_RESULT, transaction});
    await store.purchaseProduct(PRODUCT_IDS.annual);

    expect(store.getEntitlement(createSnapshot({allTransactions})).active).toBe(expectedActive);
  });
});
