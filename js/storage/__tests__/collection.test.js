import {getSystem} from '../../../dev/bundledContent';
import {buildWorksheet} from '../../../dev/sampleData';
import {
  asyncStorage,
  mockStorageFailure,
  readStoredRecords,
  restoreStorageMethods,
  suspendWrites,
} from '../../../jest/storage';
import {clearDatabase} from '../database';
import {openStorage} from '../openStorage';

const [first, second] = ['first', 'second'].map(label => buildWorksheet(getSystem('tirads'), {label}));

test('rapid saves, renames and deletes take effect in order', async () => {
  const {worksheets} = await openStorage();
  const resumeWrites = suspendWrites();

  const operations = [
    worksheets.saveRecord(first),
    worksheets.saveRecord(second),
    worksheets.updateRecord(first.id, {label: 'renamed once'}),
    worksheets.removeRecord(second.id),
    worksheets.updateRecord(first.id, {label: 'renamed twice'}),
  ];
  resumeWrites();
  await Promise.all(operations);

  expect(await readStoredRecords('worksheet:')).toEqual([{...first, label: 'renamed twice'}]);
});

test('a rename after a deletion does not recreate the record', async () => {
  const {worksheets} = await openStorage();

  await Promise.all([
    worksheets.saveRecord(first),
    worksheets.removeRecord(first.id),
    worksheets.updateRecord(first.id, {label: 'late'}),
  ]);

  expect(await readStoredRecords('worksheet:')).toEqual([]);
});

test('a failed write does not block the next one', async () => {
  const {worksheets} = await openStorage();
  mockStorageFailure('setItem');
  await expect(worksheets.saveRecord(first)).rejects.toThrow('setItem failed');
  restoreStorageMethods();

  await worksheets.saveRecord(second);

  expect(worksheets.getState().records).toEqual([second]);
});

test('writes in flight before and after clearDatabase leave nothing stored', async () => {
  const {worksheets, settingsStore} = await openStorage();
  const resumeWrites = suspendWrites();

  const operations = [
    worksheets.saveRecord(first),
    clearDatabase(),
    worksheets.saveRecord(second),
    settingsStore.updateRecord({theme: 'dark'}),
  ];
  resumeWrites();
  await Promise.all(operations);

  expect(await asyncStorage.getAllKeys()).toEqual([]);
});

test.each(['{', 'null', '[]', '{"id":"corrupt"}', JSON.stringify(first)])(
  'skips and counts unreadable record %#',
  async json => {
    await asyncStorage.setMany({'worksheet:corrupt': json, 'worksheet:second': JSON.stringify(second)});
    const {worksheets} = await openStorage();

    await worksheets.loadRecords();

    expect(worksheets.getState()).toEqual({status: 'ready', records: [second], unreadableCount: 1});
  },
);

test('leaves an unreadable record in storage', async () => {
  await asyncStorage.setItem('worksheet:corrupt', '{');
  const {worksheets} = await openStorage();

  await worksheets.loadRecords();
  await worksheets.saveRecord(first);

  expect(await asyncStorage.getItem('worksheet:corrupt')).toBe('{');
});

test('reads more records than one batch holds', async () => {
  const entries = Array.from({length: 600}, (item, index) => [
    `worksheet:${index}`,
    JSON.stringify({...first, id: String(index)}),
  ]);
  await asyncStorage.setMany(Object.fromEntries(entries));
  const {worksheets} = await openStorage();

  await worksheets.loadRecords();

  expect(worksheets.getState().records).toHaveLength(600);
});
