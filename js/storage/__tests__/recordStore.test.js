import {asyncStorage, readStoredRecords} from '../../../jest/storage';
import {clearDatabase} from '../database';
import {openStorage} from '../openStorage';
import {trialPurchaseStore} from '../trialPurchaseStore';

test('a new database gets schemaVersion 1', async () => {
  await openStorage();

  expect(await asyncStorage.getItem('schemaVersion')).toBe('1');
});

test('two updates in flight both take effect', async () => {
  const {settingsStore} = await openStorage();

  await Promise.all([settingsStore.updateRecord({theme: 'dark'}), settingsStore.updateRecord({textScale: 1.2})]);

  expect(await readStoredRecords('settings')).toMatchObject([{theme: 'dark', textScale: 1.2}]);
});

test('keeps a copy of unreadable settings before it writes new ones', async () => {
  await asyncStorage.setItem('settings', '{"theme":"sepia"}');
  const {settingsStore} = await openStorage();

  await settingsStore.updateRecord({theme: 'dark'});

  expect(await readStoredRecords('unreadable:settings')).toEqual([{theme: 'sepia'}]);
});

test('the trial purchase can be stored after all data was deleted', async () => {
  const trialPurchase = {productId: 'annual', purchaseTime: 1, trialPeriod: 'P7D'};
  await clearDatabase();

  await trialPurchaseStore.write(trialPurchase);

  expect(await trialPurchaseStore.read()).toEqual(trialPurchase);
});
