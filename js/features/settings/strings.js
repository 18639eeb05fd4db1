import {PRODUCT_IDS} from '../../billing/productIds';

export const strings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: [
    {value: 'system', label: 'System'},
    {value: 'light', label: 'Light'},
    {value: 'dark', label: 'Dark'},
  ],
  textSize: 'Text size',
  smallerText: 'Smaller text',
  largerText: 'Larger text',
  preview: {badgeText: '3', title: 'Probably benign', caption: 'Follows your phone’s text size'},

  subscription: 'Subscription',
  statuses: {
    trial: 'Trial',
    active: 'Active',
    expired: 'Expired',
    notSubscribed: 'Not subscribed',
    paymentProblem: 'On hold',
  },
  unknownStatuses: {pending: 'Checking with the store…', failed: 'Could not be checked'},
  planNames: {[PRODUCT_IDS.annual]: '12-month plan', [PRODUCT_IDS.monthly]: '1-month plan'},
  paymentProblem: 'Check your payment method',
  endsOn: date => `Ends ${date}`,
  endsAbout: date => `Ends about ${date}`,
  endedOn: date => `Ended ${date}`,
  renewsOn: date => `Renews ${date}`,
  renewsAutomatically: 'Renews automatically',
  willNotRenew: 'Will not renew',
  changePlan: 'Change plan',
  choosePlan: 'Choose a plan',
  restorePurchases: 'Restore purchases',

  about: 'About',
  contentVersions: 'Content versions',
  systemCount: count => `${count} systems`,
  contentUpdates: 'Guideline content and question packs arrive with app updates.',
  sources: 'Sources',
  disclaimer: 'Disclaimer',
  contactSupport: 'Contact support',
  aboutApp: 'About Stratum RADS',

  deleteAll: 'Delete all local data',
  deleteDialog: {
    title: 'Delete all local data?',
    message:
      'This removes your worksheets, quiz scores and settings from this device, and cannot be undone. Your subscription belongs to your store account and is not cancelled.',
    confirmLabel: 'Delete all data',
  },
  deleteFailed: 'The data could not be deleted. Try again.',
};
