export function createNativeError(code) {
  return Object.assign(new Error(`Mock rejection with code ${code}`), {code});
}

/** Wraps one store's behavior in the NativeBilling interface. With a `rejectionCode`, every method rejects. */
export function createMockNativeBilling({getProducts, purchaseProduct, readPurchases, rejectionCode}) {
  const listeners = new Set();
  const rejectCall = () => Promise.reject(createNativeError(rejectionCode));
  const mockMethod = implementation => jest.fn(rejectionCode ? rejectCall : implementation);

  return {
    getProducts: mockMethod(getProducts),
    purchaseProduct: mockMethod(purchaseProduct),
    readPurchases: mockMethod(readPurchases),
    restorePurchases: mockMethod(readPurchases),
    openManagePage: mockMethod(async () => null),
    onPurchasesChanged(listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    emitOnPurchasesChanged() {
      listeners.forEach(listener => listener());
    },
  };
}
