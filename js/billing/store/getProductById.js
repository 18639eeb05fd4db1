import {BillingError} from '../BillingError';

/** Throws 'unavailable' for a missing product: both stores omit one without reporting an error. */
export function getProductById(storeProducts, productId) {
  const storeProduct = storeProducts.find(product => product.productId === productId);
  if (!storeProduct) {
    throw new BillingError('unavailable', `The store did not return productId "${productId}"`);
  }
  return storeProduct;
}
