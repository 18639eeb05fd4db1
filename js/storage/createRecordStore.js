import {parseRecord} from './recordSchemas';
import {KEY_PREFIXES} from './storageKeys';

/** Returns the store of the single record at `key`. `runTask` comes from `openDatabase`. */
export function createRecordStore(runTask, key, schema) {
  async function readStoredRecord(asyncStorage) {
    const json = await asyncStorage.getItem(key);
    const record = parseRecord(schema, json);
    return {json, record, isUnreadable: json !== null && record === null};
  }

  /** Resolves to `{record, isUnreadable}`. `record` is null when it is absent or unreadable. */
  function readRecord() {
    return runTask(readStoredRecord);
  }

  /** Merges `changes` into the stored record. An unreadable record is first copied to a key of its own. */
  function updateRecord(changes) {
    return runTask(async asyncStorage => {
      const {json, record, isUnreadable} = await readStoredRecord(asyncStorage);
      if (isUnreadable) {
        await asyncStorage.setItem(`${KEY_PREFIXES.unreadableCopy}${key}:${Date.now()}`, json);
      }
      await asyncStorage.setItem(key, JSON.stringify({...record, ...changes}));
    });
  }

  return {readRecord, updateRecord};
}
