/** The entitlement of an account for which the store knows no subscription. */
export const NO_ENTITLEMENT = Object.freeze({
  active: false,
  productId: null,
  expiresAt: null,
  inTrial: false,
  willRenew: null,
  isExpiryEstimated: false,
  hasPaymentProblem: false,
});
