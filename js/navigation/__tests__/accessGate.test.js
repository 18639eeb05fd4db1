import {act, screen} from '@testing-library/react-native';
import moment from 'moment';
import {AppState} from 'react-native';
import {getSystem} from '../../../dev/bundledContent';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {buildActiveEntitlementCache, buildWorksheet, SAMPLE_INPUTS} from '../../../dev/sampleData';
import {advanceTime, getControl, launchApp, pressButton, typeText} from '../../../jest/app';
import {getResultCard, launchCard, openSystem} from '../../../jest/categoryCard';
import {readStoredRecords} from '../../../jest/storage';

const PAYWALL_TITLE = /^Eight RADS systems/;
const CARD_TEXT = 'Next: Composition';
const STALE_BANNER = /^Connect to the internet/;

describe('after the trial has expired', () => {
  beforeEach(() =>
    launchApp({
      billing: createFakeBilling({state: 'expired'}),
      worksheets: [buildWorksheet(getSystem('tirads'), {label: 'Test 1'})],
    }),
  );

  test('a system card opens the Paywall', async () => {
    await openSystem('tirads');

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('a search result opens the Paywall', async () => {
    await typeText('System, category or term', 'spongiform');

    await pressButton('Spongiform');

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['Saved Worksheets', 'Test 1'],
    ['Self-Assessment', 'Size thresholds'],
  ])('an item of %s opens the Paywall', async (listName, itemName) => {
    await pressButton(listName);

    await pressButton(itemName);

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });
});

describe('when the entitlement expires on an open card', () => {
  beforeEach(async () => {
    const billing = createFakeBilling({state: 'trial', expiresAt: moment().add(1, 'minute').toISOString()});
    await launchCard('lungrads', SAMPLE_INPUTS.lungrads, {billing});
    await advanceTime(62000);
  });

  test('the Paywall replaces the card and its quick switch', () => {
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('subscribing returns to the same inputs', async () => {
    await pressButton('Subscribe');

    expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
  });

  test('the inputs also persist after closing the Paywall', async () => {
    await pressButton('Close');
    await openSystem('lungrads');

    await pressButton('Subscribe');

    expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
  });
});

describe('when the store cannot be read', () => {
  const launchOffline = entitlementCache =>
    launchApp({billing: createFakeBilling({failure: 'unavailable'}), entitlementCache});

  test.each([6.99, 7.01, 400])('an active cache of %d days gives access', async ageDays => {
    await launchOffline(buildActiveEntitlementCache(ageDays));

    await openSystem('tirads');

    expect(screen.getByText(CARD_TEXT)).toBeOnTheScreen();
  });

  test.each([
    [6.99, 0],
    [7.01, 1],
  ])('an active cache of %d days shows %d banners', async (ageDays, expectedCount) => {
    await launchOffline(buildActiveEntitlementCache(ageDays));

    expect(screen.queryAllByText(STALE_BANNER)).toHaveLength(expectedCount);
  });

  test.each([1, 8])('an inactive cache of %d days gives no access', async ageDays => {
    await launchOffline({...buildActiveEntitlementCache(ageDays), active: false});

    await openSystem('tirads');

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test.each(['Retry', 'Restore'])('without a cache, the Paywall offers %s', async buttonName => {
    await launchOffline();

    await openSystem('tirads');

    expect(getControl('button', buttonName)).toBeEnabled();
  });

  test('the cache keeps its checkedAt', async () => {
    const entitlementCache = buildActiveEntitlementCache(3);

    await launchOffline(entitlementCache);

    expect(await readStoredRecords('entitlementCache')).toEqual([entitlementCache]);
  });
});

describe('when the store is slow', () => {
  const createSlowBilling = () => createFakeBilling({state: 'active', delayMs: 60000});

  test('an active cache opens the card at once', async () => {
    await launchCard('tirads', {}, {billing: createSlowBilling(), entitlementCache: buildActiveEntitlementCache(1)});

    expect(screen.getByText(CARD_TEXT)).toBeOnTheScreen();
  });

  test('a user without a cache sees a spinner, not the Paywall', async () => {
    await launchCard('tirads', {}, {billing: createSlowBilling()});

    expect(screen.getByLabelText('Checking your subscription')).toBeOnTheScreen();
  });

  test('an answer that arrives after the timeout still opens the card', async () => {
    await launchCard('tirads', {}, {billing: createSlowBilling()});

    await advanceTime(60000);

    expect(screen.getByText(CARD_TEXT)).toBeOnTheScreen();
  });
});

test('a return to the foreground reads the entitlement again', async () => {
  const billing = createFakeBilling({state: 'active'});
  await launchCard('tirads', {}, {billing});
  billing.readEntitlement = createFakeBilling({state: 'expired'}).readEntitlement;

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
});
