import {createSnapshot, createStatus, createTransaction} from '../../../../jest/mockAppStoreModule';
import {PRODUCT_IDS} from '../../productIds';
import {getAppStoreEntitlement} from '../appStoreEntitlement';

const PAST_DATE = '2020-01-01T00:00:00.000Z';

test('grants access without a status', () => {
  const snapshot = createSnapshot({currentTransactions: [createTransaction()]});

  expect(getAppStoreEntitlement(snapshot)).toMatchObject({active: true, willRenew: null, hasPaymentProblem: false});
});

test('keeps access after auto-renewal is turned off', () => {
  const snapshot = createSnapshot({
    currentTransactions: [createTransaction()],
    statuses: [createStatus({willAutoRenew: false})],
  });

  expect(getAppStoreEntitlement(snapshot)).toMatchObject({active: true, willRenew: false});
});

test('keeps access during the grace period that follows a trial', () => {
  const expiresAt = '2020-01-17T00:00:00.000Z';
  const snapshot = createSnapshot({
    currentTransactions: [createTransaction({isFreeTrial: true, expirationDate: Date.parse(PAST_DATE)})],
    statuses: [createStatus({state: 'inGracePeriod', gracePeriodExpirationDate: Date.parse(expiresAt)})],
  });

  const entitlement = getAppStoreEntitlement(snapshot);

  expect(entitlement).toMatchObject({active: true, expiresAt, inTrial: false, hasPaymentProblem: true});
});

test('reports the productId and expiry of an expired subscription', () => {
  const snapshot = createSnapshot({allTransactions: [createTransaction({expirationDate: Date.parse(PAST_DATE)})]});

  const entitlement = getAppStoreEntitlement(snapshot);

  expect(entitlement).toMatchObject({active: false, productId: PRODUCT_IDS.annual, expiresAt: PAST_DATE});
});

test('ends a refunded subscription at its revocationDate', () => {
  const snapshot = createSnapshot({currentTransactions: [createTransaction({revocationDate: Date.parse(PAST_DATE)})]});

  expect(getAppStoreEntitlement(snapshot)).toMatchObject({active: false, expiresAt: PAST_DATE});
});

test('ignores an upgraded transaction', () => {
  const snapshot = createSnapshot({currentTransactions: [createTransaction({isUpgraded: true})]});

  expect(getAppStoreEntitlement(snapshot).active).toBe(false);
});

test('selects the transaction with the latest purchaseDate', () => {
  const snapshot = createSnapshot({
    currentTransactions: [
      createTransaction({productId: PRODUCT_IDS.monthly, purchaseDate: 1, isFreeTrial: true}),
      createTransaction({productId: PRODUCT_IDS.annual, purchaseDate: 2}),
    ],
  });

  expect(getAppStoreEntitlement(snapshot)).toMatchObject({productId: PRODUCT_IDS.annual, inTrial: false});
});

test('ignores the status of another transaction', () => {
  const snapshot = createSnapshot({
    currentTransactions: [createTransaction({transactionId: '2'})],
    statuses: [createStatus({transactionId: '1', state: 'inBillingRetryPeriod'})],
  });

  expect(getAppStoreEntitlement(snapshot).hasPaymentProblem).toBe(false);
});
