import {DATABASE_NAME} from '../../js/storage/storageKeys';

/** Runs in the page. Resolves to the entries of AsyncStorage's IndexedDB store, after replacing them with `entries` if given. */
async function accessEntries({databaseName, entries}) {
  const getResult = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const openRequest = indexedDB.open(databaseName, 1);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore('entries');
  const database = await getResult(openRequest);
  if (entries) {
    const writableStore = database.transaction('entries', 'readwrite').objectStore('entries');
    writableStore.clear();
    Object.entries(entries).forEach(([key, json]) => writableStore.put(json, key));
  }
  // This transaction starts after the one above has committed.
  const store = database.transaction('entries').objectStore('entries');
  const [keys, values] = await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())]);
  database.close();
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

export function replaceStoredEntries(page, entries) {
  return page.evaluate(accessEntries, {databaseName: DATABASE_NAME, entries});
}

export function readStoredEntries(page) {
  return page.evaluate(accessEntries, {databaseName: DATABASE_NAME});
}
