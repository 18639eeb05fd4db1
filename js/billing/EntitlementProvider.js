import moment from 'moment';
import {createContext, useContext, useEffect, useMemo, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useStorage} from '../storage/StorageProvider';
import {createEntitlementStore} from './createEntitlementStore';

// setTimeout overflows above a signed 32-bit delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const EXPIRY_MARGIN_MS = 1000;

const EntitlementContext = createContext();

/** Reads the entitlement at launch, on foreground, on a store change and when `expiresAt` passes. */
export function EntitlementProvider({billing, children}) {
  const {entitlementCacheStore, initialEntitlementCache} = useStorage();
  const store = useMemo(
    () => createEntitlementStore(billing, entitlementCacheStore, initialEntitlementCache),
    [billing, entitlementCacheStore, initialEntitlementCache],
  );
  const expiresAt = useSyncExternalStore(store.subscribe, () => store.getState().entitlement?.expiresAt);

  useEffect(() => {
    store.refreshEntitlement();
    const removeChangeListener = billing.addChangeListener(store.refreshEntitlement);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.refreshEntitlement();
      }
    });
    return () => {
      removeChangeListener();
      appStateSubscription.remove();
    };
  }, [billing, store]);

  useEffect(() => {
    const delayMs = expiresAt ? moment(expiresAt).diff(moment()) + EXPIRY_MARGIN_MS : 0;
    if (delayMs <= 0 || delayMs > MAX_TIMER_DELAY_MS) {
      return undefined;
    }
    const timeoutId = setTimeout(store.refreshEntitlement, delayMs);
    return () => clearTimeout(timeoutId);
  }, [expiresAt, store]);

  return <EntitlementContext value={store}>{children}</EntitlementContext>;
}

/** Returns the Billing operations. Each applies its result to the entitlement. */
export function useBillingActions() {
  return useContext(EntitlementContext);
}

/** Returns `{entitlement, hasAccess, readStatus, isStale}`. */
export function useEntitlement() {
  const store = useContext(EntitlementContext);
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return {...state, hasAccess: Boolean(state.entitlement?.active)};
}
