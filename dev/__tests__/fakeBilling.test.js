import {PRODUCT_IDS} from '../../js/billing/productIds';
import {createFakeBilling} from '../fakeBilling';

const EXPIRES_AT = '2027-03-02T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-03-01T12:00:00.000Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  [-1, true],
  [0, false],
])('%d ms from expiresAt, active is %s', async (offsetMs, active) => {
  const billing = createFakeBilling({state: 'trial', expiresAt: EXPIRES_AT});

  jest.setSystemTime(Date.parse(EXPIRES_AT) + offsetMs);

  await expect(billing.readEntitlement()).resolves.toMatchObject({active, inTrial: active, expiresAt: EXPIRES_AT});
});

test('an expired subscription keeps its productId and expiresAt', async () => {
  const billing = createFakeBilling({state: 'expired', productId: PRODUCT_IDS.monthly});

  const entitlement = await billing.readEntitlement();

  expect(entitlement).toMatchObject({productId: PRODUCT_IDS.monthly, expiresAt: '2027-02-28T12:00:00.000Z'});
});

test.each([
  [499, 0],
  [500, 1],
])('with delayMs 500, after %d ms a call has resolved %d times', async (elapsedMs, expectedCallCount) => {
  const handleResult = jest.fn();
  createFakeBilling({delayMs: 500}).getProducts().then(handleResult);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(handleResult).toHaveBeenCalledTimes(expectedCallCount);
});

test('the onStateChange value recreates the entitlement', async () => {
  const onStateChange = jest.fn();
  const entitlement = await createFakeBilling({onStateChange}).subscribe(PRODUCT_IDS.monthly);

  const recreatedBilling = createFakeBilling(onStateChange.mock.lastCall[0]);

  await expect(recreatedBilling.readEntitlement()).resolves.toEqual(entitlement);
});

test('configure with a new state resets expiresAt', async () => {
  const billing = createFakeBilling({state: 'expired'});

  billing.configure({state: 'active'});

  await expect(billing.readEntitlement()).resolves.toMatchObject({active: true, expiresAt: '2028-03-01T12:00:00.000Z'});
});

test('configure with only expiresAt keeps the state', async () => {
  const billing = createFakeBilling({state: 'trial'});

  billing.configure({expiresAt: EXPIRES_AT});

  await expect(billing.readEntitlement()).resolves.toMatchObject({inTrial: true, expiresAt: EXPIRES_AT});
});

test('configure with only failure keeps the subscription', async () => {
  const billing = createFakeBilling({state: 'active', expiresAt: EXPIRES_AT, failure: 'unavailable'});

  billing.configure({failure: null});

  await expect(billing.readEntitlement()).resolves.toMatchObject({active: true, expiresAt: EXPIRES_AT});
});

test('configure calls no listener when the subscription is unchanged', () => {
  const billing = createFakeBilling({state: 'active'});
  const listener = jest.fn();
  billing.addChangeListener(listener);

  billing.configure({state: 'active', failure: 'refused', delayMs: 100});

  expect(listener).not.toHaveBeenCalled();
});

test('subscribe rejects an unknown productId', async () => {
  await expect(createFakeBilling().subscribe('weekly')).rejects.toMatchObject({code: 'unavailable'});
});

test('an unknown state throws', () => {
  expect(() => createFakeBilling({state: 'paid'})).toThrow('Unknown state "paid"');
});
