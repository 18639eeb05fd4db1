import {screen} from '@testing-library/react-native';
import {getControl, pressButton, renderApp} from '../../../jest/app';
import {getResultCard} from '../../../jest/categoryCard';
import {asyncStorage, readStoredRecords} from '../../../jest/storage';
import {openStorage} from '../openStorage';
import {trialPurchaseStore} from '../trialPurchaseStore';
import format1 from './fixtures/format1.json';

// The fixture is a released format. A later release must open it unchanged or through a migration; never edit it.
beforeEach(() =>
  asyncStorage.setMany(Object.fromEntries(Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]))),
);

test('preserves every field of the settings and the entitlement cache', async () => {
  expect(await openStorage()).toMatchObject({
    initialSettings: format1.settings,
    initialEntitlementCache: format1.entitlementCache,
  });
});

test('preserves every field of the trial purchase', async () => {
  expect(await trialPurchaseStore.read()).toEqual(format1.trialPurchase);
});

test.each([
  ['worksheets', 'worksheet:'],
  ['attempts', 'attempt:'],
])('preserves every field of the %s', async (collectionName, keyPrefix) => {
  const collection = (await openStorage())[collectionName];

  await collection.loadRecords();

  expect(collection.getState().records).toEqual(await readStoredRecords(keyPrefix));
});

test('opens a worksheet without additionalFindings', async () => {
  await renderApp();
  await pressButton('Saved Worksheets');

  await pressButton('One finding');

  expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
});

test('opens a worksheet with additionalFindings', async () => {
  await renderApp();
  await pressButton('Saved Worksheets');

  await pressButton('Two findings');

  expect(getControl('tab', 'Nodule 2, TR4')).toBeOnTheScreen();
});

test('shows the best score of a completed attempt', async () => {
  await renderApp();

  await pressButton('Self-Assessment');

  expect(screen.getByText('70%')).toBeOnTheScreen();
});
