import {createCollection} from './createCollection';
import {createRecordStore} from './createRecordStore';
import {openDatabase} from './database';
import {
  attemptSchema,
  DEFAULT_SETTINGS,
  entitlementCacheSchema,
  SCHEMA_VERSION,
  settingsSchema,
  worksheetSchema,
} from './recordSchemas';
import {KEY_PREFIXES, STORAGE_KEYS} from './storageKeys';

async function initializeSchemaVersion(asyncStorage) {
  if ((await asyncStorage.getItem(STORAGE_KEYS.schemaVersion)) === null) {
    await asyncStorage.setItem(STORAGE_KEYS.schemaVersion, String(SCHEMA_VERSION));
  }
}

/** Reads what the first frame needs. It never rejects, because the calculators must work without storage. */
export async function openStorage() {
  const runTask = openDatabase();
  const settingsStore = createRecordStore(runTask, STORAGE_KEYS.settings, settingsSchema);
  const entitlementCacheStore = createRecordStore(runTask, STORAGE_KEYS.entitlementCache, entitlementCacheSchema);
  const [{value: storedSettings}, {value: storedCache}] = await Promise.allSettled([
    settingsStore.readRecord(),
    entitlementCacheStore.readRecord(),
    runTask(initializeSchemaVersion),
  ]);
  return {
    settingsStore,
    initialSettings: storedSettings?.record ?? DEFAULT_SETTINGS,
    hasUnreadableSettings: storedSettings?.isUnreadable ?? true,
    entitlementCacheStore,
    initialEntitlementCache: storedCache?.record ?? null,
    worksheets: createCollection(runTask, KEY_PREFIXES.worksheet, worksheetSchema),
    attempts: createCollection(runTask, KEY_PREFIXES.attempt, attemptSchema),
  };
}
