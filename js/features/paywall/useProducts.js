import {useEffect, useState} from 'react';
import {useBillingActions} from '../../billing/EntitlementProvider';
import {STORE_TIMEOUT_MS} from '../../billing/entitlementRules';

/** `status` is 'loading', 'ready', 'timedOut' or 'unavailable'. Products that arrive after the timeout still show. */
export function useProducts() {
  const {getProducts} = useBillingActions();
  const [requestCount, setRequestCount] = useState(0);
  const [{status, products = []}, setState] = useState({status: 'loading'});

  useEffect(() => {
    let isCurrent = true;
    const timeoutId = setTimeout(() => setState({status: 'timedOut'}), STORE_TIMEOUT_MS);
    function settleRequest(state) {
      clearTimeout(timeoutId);
      if (isCurrent) {
        setState(state);
      }
    }
    getProducts().then(
      loadedProducts => settleRequest({status: 'ready', products: loadedProducts}),
      () => settleRequest({status: 'unavailable'}),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [getProducts, requestCount]);

  function reloadProducts() {
    setState({status: 'loading'});
    setRequestCount(requestCount + 1);
  }

  return {status, products, reloadProducts};
}
