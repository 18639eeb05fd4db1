import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DATABASE_NAME} from './storageKeys';

const asyncStorage = createAsyncStorage(DATABASE_NAME);

let queueTail = Promise.resolve();
let clearCount = 0;

function enqueueTask(task) {
  const result = queueTail.then(task);
  // The caller handles the rejection; the queue continues with the next task.
  queueTail = result.catch(() => {});
  return result;
}

/**
 * Returns `runTask(task)`, which calls `task(asyncStorage)` after all earlier tasks have settled. After
 * `clearDatabase` it skips its tasks, so that a late write cannot recreate deleted records.
 */
export function openDatabase() {
  const clearCountAtOpen = clearCount;
  return function runTask(task) {
    return enqueueTask(() => (clearCount === clearCountAtOpen ? task(asyncStorage) : undefined));
  };
}

export function clearDatabase() {
  return enqueueTask(async () => {
    await asyncStorage.clear();
    clearCount += 1;
  });
}
