import {createObservableState} from '../storage/createObservableState';
import {buildEntitlementCache, isCacheStale, STORE_TIMEOUT_MS} from './entitlementRules';

/**
 * Returns an external store of `{entitlement, readStatus, isStale}`. `entitlement` is the last successful read, or
 * the cache, or null. `readStatus` is 'pending' until the first read settles, then 'succeeded' or 'failed'.
 */
export function createEntitlementStore(billing, cacheStore, initialCache) {
  const {getState, setState, subscribe} = createObservableState({
    entitlement: initialCache,
    readStatus: 'pending',
    isStale: false,
  });
  let requestCount = 0;
  let appliedRequestNumber = 0;

  function applyEntitlement(entitlement, requestNumber = ++requestCount) {
    // A slow read must not undo a later read or purchase.
    if (requestNumber < appliedRequestNumber) {
      return getState().entitlement;
    }
    appliedRequestNumber = requestNumber;
    const cache = buildEntitlementCache(entitlement, getState().entitlement, Date.now());
    setState({entitlement: cache, readStatus: 'succeeded', isStale: false});
    // The cache is only a copy of the store's answer, and the next read writes it again.
    cacheStore.updateRecord(cache).catch(() => {});
    return cache;
  }

  function applyReadFailure(requestNumber) {
    if (requestNumber > appliedRequestNumber) {
      const isStale = Boolean(getState().entitlement?.active) && isCacheStale(getState().entitlement, Date.now());
      setState({readStatus: 'failed', isStale});
    }
  }

  async function refreshEntitlement() {
    const requestNumber = ++requestCount;
    const timeoutId = setTimeout(() => applyReadFailure(requestNumber), STORE_TIMEOUT_MS);
    try {
      applyEntitlement(await billing.readEntitlement(), requestNumber);
    } catch {
      applyReadFailure(requestNumber);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    getState,
    subscribe,
    refreshEntitlement,
    getProducts: () => billing.getProducts(),
    purchasePlan: async productId => applyEntitlement(await billing.subscribe(productId)),
    restorePurchases: async () => applyEntitlement(await billing.restore()),
    openManagePage: () => billing.openManage().then(refreshEntitlement),
  };
}
