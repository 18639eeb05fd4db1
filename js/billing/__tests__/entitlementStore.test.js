import {createFakeBilling} from '../../../dev/fakeBilling';
import {createEntitlementStore} from '../createEntitlementStore';
import {getSubscriptionStatus, isCacheStale} from '../entitlementRules';
import {PRODUCT_IDS} from '../productIds';
import {NO_ENTITLEMENT} from '../store/noEntitlement';

const createCacheStore = () => ({updateRecord: jest.fn().mockResolvedValue()});

test.each([
  ['2027-01-08T12:00:00.000Z', false],
  ['2027-01-08T12:00:00.001Z', true],
])('a cache from 2027-01-01T12:00Z is stale at %s: %s', (now, expected) => {
  expect(isCacheStale({checkedAt: '2027-01-01T12:00:00.000Z'}, now)).toBe(expected);
});

test('writes the cache after a successful read', async () => {
  const cacheStore = createCacheStore();

  await createEntitlementStore(createFakeBilling({state: 'trial'}), cacheStore, null).refreshEntitlement();

  expect(cacheStore.updateRecord).toHaveBeenCalledWith(
    expect.objectContaining({active: true, checkedAt: expect.any(String)}),
  );
});

test('a read that started before a purchase does not undo it', async () => {
  let finishRead;
  const billing = {...createFakeBilling(), readEntitlement: () => new Promise(resolve => (finishRead = resolve))};
  const store = createEntitlementStore(billing, createCacheStore(), null);
  const read = store.refreshEntitlement();
  await store.purchasePlan(PRODUCT_IDS.annual);

  finishRead(NO_ENTITLEMENT);
  await read;

  expect(store.getState().entitlement.active).toBe(true);
});

test('a subscription that the store no longer reports is expired', async () => {
  const store = createEntitlementStore(createFakeBilling({state: 'none'}), createCacheStore(), {
    active: true,
    productId: PRODUCT_IDS.annual,
  });

  await store.refreshEntitlement();

  expect(getSubscriptionStatus(store.getState().entitlement)).toBe('expired');
});
