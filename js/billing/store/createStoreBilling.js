import {Platform} from 'react-native';
import {BillingError} from '../BillingError';
import {PRODUCT_IDS} from '../productIds';
import {createAppStore} from './appStore';
import {callNative} from './callNative';
import {getProductById} from './getProductById';
import {createPlayStore} from './playStore';

/** Returns the Billing of this platform's store. Every method rejects with a BillingError. */
export function createStoreBilling({nativeBilling, trialPurchaseStore}) {
  const createStore = Platform.select({ios: createAppStore, android: createPlayStore});
  const store = createStore({nativeBilling, trialPurchaseStore});
  // Lets openManage link to the subscription without waiting for a store query.
  let lastProductId = null;

  async function getProducts() {
    const productIds = [PRODUCT_IDS.annual, PRODUCT_IDS.monthly];
    const storeProducts = await callNative(() => nativeBilling.getProducts(productIds));
    return productIds.map(productId => store.convertProduct(getProductById(storeProducts, productId)));
  }

  async function subscribe(productId) {
    const entitlement = await store.purchaseProduct(productId);
    lastProductId = entitlement.productId;
    return entitlement;
  }

  async function resolveEntitlement(snapshot) {
    const entitlement = await store.getEntitlement(snapshot);
    // Offline, both stores answer from a cache that can be empty for a paying user.
    if (!entitlement.active && !snapshot.isNetworkAvailable) {
      throw new BillingError('unavailable', 'The store returned no active purchase and isNetworkAvailable is false');
    }
    lastProductId = entitlement.productId;
    return entitlement;
  }

  async function restore() {
    return resolveEntitlement(await store.restorePurchases());
  }

  async function readEntitlement() {
    return resolveEntitlement(await callNative(() => nativeBilling.readPurchases()));
  }

  async function openManage() {
    await callNative(() => nativeBilling.openManagePage(lastProductId));
  }

  function addChangeListener(listener) {
    const eventSubscription = nativeBilling.onPurchasesChanged(listener);
    return () => eventSubscription.remove();
  }

  return {getProducts, subscribe, restore, readEntitlement, openManage, addChangeListener};
}
