export const DATABASE_NAME = 'stratumRads';

export const STORAGE_KEYS = {
  schemaVersion: 'schemaVersion',
  settings: 'settings',
  entitlementCache: 'entitlementCache',
  trialPurchase: 'trialPurchase',
};

export const KEY_PREFIXES = {
  worksheet: 'worksheet:',
  attempt: 'attempt:',
  unreadableCopy: 'unreadable:',
};
