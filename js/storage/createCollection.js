import {createObservableState} from './createObservableState';
import {parseRecord} from './recordSchemas';

// Keys per read. Touches are handled between reads, so a large collection does not block the JavaScript thread.
const BATCH_SIZE = 250;

/**
 * Returns an external store of the records under `keyPrefix`, one key each. Its state is `{status, records,
 * unreadableCount}`, and changes only after a write has succeeded. `runTask` comes from `openDatabase`.
 */
export function createCollection(runTask, keyPrefix, schema) {
  const {getState, setState, subscribe} = createObservableState({status: 'loading', records: [], unreadableCount: 0});

  async function readAllRecords(asyncStorage) {
    const keys = (await asyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
    const records = [];
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      const jsonByKey = await asyncStorage.getMany(keys.slice(start, start + BATCH_SIZE));
      Object.entries(jsonByKey).forEach(([key, json]) => {
        const record = parseRecord(schema, json);
        if (record && keyPrefix + record.id === key) {
          records.push(record);
        }
      });
    }
    setState({status: 'ready', records, unreadableCount: keys.length - records.length});
  }

  async function writeRecord(asyncStorage, record) {
    await asyncStorage.setItem(keyPrefix + record.id, JSON.stringify(record));
    setState({records: [...getState().records.filter(({id}) => id !== record.id), record]});
  }

  function loadRecords() {
    setState({status: 'loading'});
    return runTask(readAllRecords).catch(() => setState({status: 'failed'}));
  }

  function saveRecord(record) {
    return runTask(asyncStorage => writeRecord(asyncStorage, record));
  }

  /** Does nothing when an earlier task has removed the record. */
  function updateRecord(recordId, changes) {
    return runTask(asyncStorage => {
      const record = getState().records.find(({id}) => id === recordId);
      return record && writeRecord(asyncStorage, {...record, ...changes});
    });
  }

  function removeRecord(recordId) {
    return runTask(async asyncStorage => {
      await asyncStorage.removeItem(keyPrefix + recordId);
      setState({records: getState().records.filter(({id}) => id !== recordId)});
    });
  }

  return {getState, subscribe, loadRecords, saveRecord, updateRecord, removeRecord};
}
