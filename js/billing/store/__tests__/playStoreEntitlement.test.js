import {createPurchase} from '../../../../jest/mockPlayStoreModule';
import {PRODUCT_IDS} from '../../productIds';
import {getPlayStoreEntitlement} from '../playStoreEntitlement';

const PURCHASE = createPurchase({purchaseTime: Date.parse('2027-01-01T00:00:00.000Z')});
const TRIAL_PURCHASE = {productId: PURCHASE.productId, purchaseTime: PURCHASE.purchaseTime, trialPeriod: 'P1W'};
const TRIAL_END = '2027-01-08T00:00:00.000Z';

beforeEach(() => jest.useFakeTimers({now: Date.parse(TRIAL_END) - 1}));
afterEach(() => jest.useRealTimers());

test('estimates the trial end from a matching record', () => {
  const entitlement = getPlayStoreEntitlement([PURCHASE], TRIAL_PURCHASE);

  expect(entitlement).toMatchObject({active: true, inTrial: true, expiresAt: TRIAL_END, isExpiryEstimated: true});
});

test('stays active, without an expiry, from the estimated trial end', () => {
  jest.setSystemTime(Date.parse(TRIAL_END));

  const entitlement = getPlayStoreEntitlement([PURCHASE], TRIAL_PURCHASE);

  expect(entitlement).toMatchObject({active: true, inTrial: false, expiresAt: null, isExpiryEstimated: false});
});

test.each([
  ['is missing', null],
  ['has another productId', {...TRIAL_PURCHASE, productId: PRODUCT_IDS.monthly}],
  ['has another purchaseTime', {...TRIAL_PURCHASE, purchaseTime: PURCHASE.purchaseTime + 1}],
])('reports no trial when the record %s', (_description, trialPurchase) => {
  const entitlement = getPlayStoreEntitlement([PURCHASE], trialPurchase);

  expect(entitlement).toMatchObject({active: true, inTrial: false, expiresAt: null});
});

test.each([
  ['no purchase', []],
  ['a pending purchase', [{...PURCHASE, purchaseState: 'PENDING'}]],
  ['a suspended purchase', [{...PURCHASE, isSuspended: true}]],
])('a trial record with %s grants no access', (_description, purchases) => {
  expect(getPlayStoreEntitlement(purchases, TRIAL_PURCHASE)).toMatchObject({active: false, inTrial: false});
});

test('keeps access after auto-renewal is turned off', () => {
  const purchases = [createPurchase({isAutoRenewing: false})];

  expect(getPlayStoreEntitlement(purchases, null)).toMatchObject({active: true, willRenew: false});
});

test('selects the latest purchase that is not suspended', () => {
  const purchases = [
    createPurchase({purchaseTime: 1}),
    createPurchase({purchaseTime: 2, productId: PRODUCT_IDS.monthly}),
    createPurchase({purchaseTime: 3, isSuspended: true}),
  ];

  expect(getPlayStoreEntitlement(purchases, null)).toMatchObject({active: true, productId: PRODUCT_IDS.monthly});
});
