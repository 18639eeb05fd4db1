import {NO_ENTITLEMENT} from './noEntitlement';

function findLatestTransaction(transactions) {
  return transactions
    .filter(transaction => !transaction.isUpgraded)
    .sort((first, second) => second.purchaseDate - first.purchaseDate)[0];
}

function formatTimestamp(epochMs) {
  return epochMs === null ? null : new Date(epochMs).toISOString();
}

/** Derives the entitlement from verified StoreKit transactions. Access never depends on `statuses`. */
export function getAppStoreEntitlement({currentTransactions, allTransactions, statuses}) {
  // expirationDate is not a filter, because it is in the past during a grace period.
  const activeTransaction = findLatestTransaction(
    currentTransactions.filter(({revocationDate}) => revocationDate === null),
  );
  const transaction = activeTransaction ?? findLatestTransaction(allTransactions);
  if (!transaction) {
    return NO_ENTITLEMENT;
  }

  const active = activeTransaction !== undefined;
  const status = statuses.find(({transactionId}) => transactionId === transaction.transactionId);
  const isInGracePeriod = status?.state === 'inGracePeriod';
  const periodEndDate = isInGracePeriod ? status.gracePeriodExpirationDate : transaction.expirationDate;
  return {
    active,
    productId: transaction.productId,
    expiresAt: formatTimestamp(transaction.revocationDate ?? periodEndDate),
    inTrial: active && transaction.isFreeTrial && !isInGracePeriod,
    willRenew: status?.willAutoRenew ?? null,
    isExpiryEstimated: false,
    hasPaymentProblem: isInGracePeriod || status?.state === 'inBillingRetryPeriod',
  };
}
