import {createContext, useCallback, useContext, useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {clearDatabase} from './database';
import {openStorage} from './openStorage';

const StorageContext = createContext();

/** Renders `children` once the settings are read, and mounts them anew after all data is deleted. */
export function StorageProvider({children}) {
  const [storage, setStorage] = useState();

  const loadStorage = useCallback(async overrides => {
    const openedStorage = await openStorage();
    setStorage(previous => ({...openedStorage, ...overrides, generation: (previous?.generation ?? 0) + 1}));
  }, []);

  useEffect(() => {
    loadStorage();
  }, [loadStorage]);

  useEffect(() => {
    storage?.worksheets.loadRecords();
    storage?.attempts.loadRecords();
  }, [storage]);

  const value = useMemo(
    () => ({
      ...storage,
      // The entitlement stays in memory, so that a subscriber keeps access if the next store read fails.
      deleteAllData: entitlement => clearDatabase().then(() => loadStorage({initialEntitlementCache: entitlement})),
    }),
    [storage, loadStorage],
  );

  return (
    storage && (
      <StorageContext key={storage.generation} value={value}>
        {children}
      </StorageContext>
    )
  );
}

export function useStorage() {
  return useContext(StorageContext);
}

/** Returns `{status, records, unreadableCount}` of `useStorage().worksheets` or `useStorage().attempts`. */
export function useCollectionState(collection) {
  return useSyncExternalStore(collection.subscribe, collection.getState);
}
