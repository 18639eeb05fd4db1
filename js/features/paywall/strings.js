import {PRODUCT_IDS} from '../../billing/productIds';

const RENEWAL_TERMS = 'Renews automatically until you cancel in your store account.';

export const strings = {
  title: 'Eight RADS systems, one\u00A0card',
  subscriptionRequired: 'Cards, definitions and quizzes need a subscription.',
  features: [
    {icon: 'lightning-bolt-outline', title: 'Category as you tap', body: 'With the next step and the reason.'},
    {icon: 'content-copy', title: 'Ready-made impressions', body: 'Standard wording, copied in one tap.'},
    {icon: 'school-outline', title: 'Question packs', body: 'Thresholds, pitfalls and pearls.'},
  ],
  plansLabel: 'Plans',
  plans: {
    [PRODUCT_IDS.annual]: {name: '12 months', period: 'year'},
    [PRODUCT_IDS.monthly]: {name: '1 month', period: 'month'},
  },
  price: (localizedPrice, period) => `${localizedPrice} / ${period}`,
  freeTrial: trialLengthText => `${trialLengthText} free`,
  currentPlan: 'Current plan',
  checkingSubscription: 'Checking your subscription',
  loadingPrices: 'Loading prices',
  productErrors: {
    timedOut: {message: 'The store is taking too long to answer.', detail: 'Check your connection and try again.'},
    unavailable: {message: 'Prices unavailable', detail: 'The store could not be reached. Check your connection.'},
  },
  readFailed: {
    message: 'Your subscription could not be checked.',
    detail: 'If you have one, try again or tap Restore.',
  },
  interruption: {message: 'Your subscription has ended.', detail: 'Your answers are kept. Subscribe to continue.'},
  paymentProblem: {
    message: 'Your subscription is on hold.',
    detail: 'The store could not take a payment, or the plan is paused. Fix it in your store account.',
  },
  purchaseErrors: {
    pending: {tone: 'info', message: 'Your purchase is awaiting approval. Access starts once the store confirms it.'},
    refused: {tone: 'error', message: 'The store declined the purchase. Check your payment method and try again.'},
    unavailable: {tone: 'error', message: 'The store could not be reached. Check your connection and try again.'},
  },
  subscribe: 'Subscribe',
  waitingForStore: 'Waiting for the store',
  restore: 'Restore',
  subscribeWithTrial: trialLengthText => `Subscribe with ${trialLengthText} free`,
  switchTo: planName => `Switch to ${planName}`,
  renewalTerms: RENEWAL_TERMS,
  priceTerms: (localizedPrice, period) => `${localizedPrice} a ${period}. ${RENEWAL_TERMS}`,
  trialTerms: (trialLengthText, priceTerms) => `${trialLengthText} free, then ${priceTerms}`,
  billingWarning: {
    title: 'Start billing now?',
    message: 'Any remaining trial time ends and billing starts immediately.',
    monthlyAddition: 'The store may instead switch when the current period ends. Its next screen shows the date.',
    confirmLabel: 'Continue',
  },
  planActive: planName => `Your plan is now ${planName}.`,
  switchScheduled: 'The store will switch your plan when the current period ends.',
};
