import publisher from '../../../publisher.json';

export const LEGAL_DOCUMENTS = {
  termsOfUse: {
    url: publisher.termsOfUseUrl,
    sections: [
      {
        heading: 'What the app is for',
        body: 'Stratum RADS is a reference and study childField for health professionals. It is not a medical device and gives no medical advice. You remain responsible for every category, recommendation and report that you issue.',
      },
      {
        heading: 'Content',
        body: 'The app summarizes published guidelines, which change over time and belong to the bodies that issue them. Those bodies do not endorse the app. The content may contain errors or lag behind a new edition, so check each result against the source.',
      },
      {
        heading: 'Subscription',
        body: 'Category cards, definitions and quizzes need a 1-month or 12-month subscription. The store shows the price before you buy and charges your store account. A subscription renews automatically unless you cancel at least 24 hours before the current period ends. After you cancel, access lasts until that period ends.',
      },
      {
        heading: 'Free trial',
        body: 'A store account can have one free trial. The trial becomes a paid subscription unless you cancel at least 24 hours before it ends. Changing your plan during a trial can end the trial and start billing at once.',
      },
      {
        heading: 'Cancelling and refunds',
        body: 'Cancel in your store account, which Manage subscription in Settings opens. Deleting the app or its data does not cancel a subscription. The store handles refunds under its own terms.',
      },
      {
        heading: 'Your license',
        body: 'You may use the app on your own devices, and use the impressions that it writes in your reports. You may not resell the app or republish its content. The standard terms of the store that supplied the app also apply.',
      },
      {
        heading: 'No warranty',
        body: 'The app is provided as it is. As far as the law allows, its publisher gives no warranty and is not liable for decisions made with it. Nothing here limits rights that the law gives you as a consumer.',
      },
    ],
  },
  privacyPolicy: {
    url: publisher.privacyPolicyUrl,
    sections: [
      {
        heading: 'Nothing is collected',
        body: 'Stratum RADS has no account, server, analytics, advertising or crash reporting. It sends nothing that you enter to its publisher or to anyone else.',
      },
      {
        heading: 'What stays on your device',
        body: 'Saved worksheets, quiz attempts, settings and the last known status of your subscription are stored on this device. The app asks the system to leave them out of backups and device transfers. Do not put patient identifiers in a worksheet label.',
      },
      {
        heading: 'Clipboard',
        body: 'Copy impression puts the text on the system clipboard, where other apps and any devices that share your clipboard can read it. The app never reads the clipboard.',
      },
      {
        heading: 'Purchases',
        body: 'The store handles payment under its own privacy policy. The app learns only which plan you have and its status, never your name or payment details.',
      },
      {
        heading: 'Links',
        body: 'A link to a source opens in your browser, where the privacy policy of that site applies.',
      },
      {
        heading: 'Deleting your data',
        body: 'Delete all local data in Settings removes everything that the app has stored. So does uninstalling the app.',
      },
    ],
  },
};
