import {createNativeError} from '../../../../jest/mockNativeBilling';
import {
  createMockPlayStoreModule,
  createMockTrialPurchaseStore,
  createProduct,
  createPurchase,
} from '../../../../jest/mockPlayStoreModule';
import {PRODUCT_IDS} from '../../productIds';
import {createPlayStore} from '../playStore';

const {annual, monthly} = PRODUCT_IDS;

function setUpStore(purchases = []) {
  const nativeBilling = createMockPlayStoreModule();
  nativeBilling.readPurchases.mockResolvedValue({purchases});
  const trialPurchaseStore = createMockTrialPurchaseStore();
  return {store: createPlayStore({nativeBilling, trialPurchaseStore}), nativeBilling, trialPurchaseStore};
}

describe('purchase options', () => {
  test.each([
    [true, 'trial-offer'],
    [false, 'base-plan'],
  ])('a first purchase with hasTrial %s uses offerToken %s', async (hasTrial, offerToken) => {
    const {store, nativeBilling} = setUpStore();
    nativeBilling.getProducts.mockResolvedValue([createProduct({hasTrial})]);

    await store.purchaseProduct(annual);

    expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(annual, {offerToken, replacement: null});
  });

  test.each([
    [monthly, annual, 'CHARGE_FULL_PRICE'],
    [annual, monthly, 'WITHOUT_PRORATION'],
  ])('a switch replaces %s with the base plan of %s in mode %s', async (oldProductId, productId, mode) => {
    const {store, nativeBilling} = setUpStore([createPurchase({productId: oldProductId, purchaseToken: 'old-token'})]);

    await store.purchaseProduct(productId);

    expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(productId, {
      offerToken: 'base-plan',
      replacement: {oldProductId, oldPurchaseToken: 'old-token', mode},
    });
  });

  test('resubscribing to a cancelled plan has no replacement', async () => {
    const {store, nativeBilling} = setUpStore([createPurchase({isAutoRenewing: false})]);

    await store.purchaseProduct(annual);

    expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(annual, {offerToken: 'base-plan', replacement: null});
  });
});

describe('duplicate subscriptions', () => {
  test.each([
    [{purchaseState: 'PENDING'}, 'pending'],
    [{isSuspended: true}, 'refused'],
  ])('an existing purchase with %j rejects with %s before the flow launches', async (fields, code) => {
    const {store, nativeBilling} = setUpStore([createPurchase(fields)]);

    await expect(store.purchaseProduct(monthly)).rejects.toMatchObject({code});

    expect(nativeBilling.purchaseProduct).not.toHaveBeenCalled();
  });

  test('a failed purchase query rejects with unavailable before the flow launches', async () => {
    const {store, nativeBilling} = setUpStore();
    nativeBilling.readPurchases.mockRejectedValue(createNativeError('BILLING_UNAVAILABLE'));

    await expect(store.purchaseProduct(monthly)).rejects.toMatchObject({code: 'unavailable'});

    expect(nativeBilling.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('purchase errors', () => {
  test.each([
    ['USER_CANCELED', 'cancelled'],
    ['SERVICE_UNAVAILABLE', 'unavailable'],
    ['SERVICE_DISCONNECTED', 'unavailable'],
    ['SERVICE_TIMEOUT', 'unavailable'],
    ['ITEM_UNAVAILABLE', 'unavailable'],
    ['NETWORK_ERROR', 'unavailable'],
    ['FEATURE_NOT_SUPPORTED', 'unavailable'],
    ['NO_ACTIVITY', 'unavailable'],
    ['BILLING_UNAVAILABLE', 'refused'],
    ['ERROR', 'refused'],
    ['DEVELOPER_ERROR', 'refused'],
    ['ITEM_ALREADY_OWNED', 'refused'],
  ])('%s with no active purchase maps to %s', async (nativeCode, code) => {
    const {store, nativeBilling} = setUpStore();
    nativeBilling.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(store.purchaseProduct(annual)).rejects.toMatchObject({code});
  });

  test('ITEM_ALREADY_OWNED resolves with the purchase that a second query returns', async () => {
    const {store, nativeBilling} = setUpStore([createPurchase({purchaseTime: Date.now()})]);
    nativeBilling.readPurchases.mockResolvedValueOnce({purchases: []});
    nativeBilling.purchaseProduct.mockRejectedValue(createNativeError('ITEM_ALREADY_OWNED'));

    await expect(store.purchaseProduct(annual)).resolves.toMatchObject({active: true, inTrial: false});
  });

  test.each([
    ['is missing', []],
    ['has no base plan', [{productId: annual, offers: []}]],
  ])('a product that %s is unavailable', async (_description, products) => {
    const {store, nativeBilling} = setUpStore();
    nativeBilling.getProducts.mockResolvedValue(products);

    await expect(store.purchaseProduct(annual)).rejects.toMatchObject({code: 'unavailable'});
  });
});

describe('trial record', () => {
  test('a trial purchase writes the record', async () => {
    const {store, nativeBilling, trialPurchaseStore} = setUpStore();
    nativeBilling.purchaseProduct.mockResolvedValue({purchases: [createPurchase({purchaseTime: 1000})]});

    await store.purchaseProduct(annual);

    expect(trialPurchaseStore.write).toHaveBeenCalledWith({productId: annual, purchaseTime: 1000, trialPeriod: 'P7D'});
  });

  test('a failed write does not fail the purchase', async () => {
    const {store, trialPurchaseStore} = setUpStore();
    trialPurchaseStore.write.mockRejectedValue(new Error('Write failed'));

    await expect(store.purchaseProduct(annual)).resolves.toMatchObject({active: true, inTrial: true});
  });

  test('a failed read does not fail the entitlement', async () => {
    const {store, trialPurchaseStore} = setUpStore();
    trialPurchaseStore.read.mockRejectedValue(new Error('Read failed'));

    await expect(store.getEntitlement({purchases: [createPurchase()]})).resolves.toMatchObject({active: true});
  });
});
