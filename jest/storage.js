import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DATABASE_NAME} from '../js/storage/storageKeys';

/** The in-memory AsyncStorage instance that the app uses. It is emptied and repaired after each test. */
export const asyncStorage = createAsyncStorage(DATABASE_NAME);

const originalMethods = {...asyncStorage};

export function restoreStorageMethods() {
  Object.assign(asyncStorage, originalMethods);
}

/** Makes every call of `methodName` reject until `restoreStorageMethods`. */
export function mockStorageFailure(methodName) {
  asyncStorage[methodName] = () => Promise.reject(new Error(`${methodName} failed`));
}

/** Makes `setItem` wait until the returned function is called. */
export function suspendWrites() {
  let resumeWrites;
  const resumed = new Promise(resolve => {
    resumeWrites = resolve;
  });
  asyncStorage.setItem = (key, json) => resumed.then(() => originalMethods.setItem(key, json));
  return resumeWrites;
}

export async function readStoredRecords(keyPrefix) {
  const keys = (await asyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  return Object.values(await asyncStorage.getMany(keys)).map(json => JSON.parse(json));
}

afterEach(async () => {
  restoreStorageMethods();
  await asyncStorage.clear();
});
