/** Change this with the meaning of `strings.disclaimer`; every user is then asked to accept it again. */
export const DISCLAIMER_VERSION = '1';

export const strings = {
  disclaimer: {
    title: 'Disclaimer',
    introduction: 'Stratum RADS is a reference for radiologists and other clinicians.',
    points: [
      {
        icon: 'book-open-outline',
        title: 'For information only',
        body: 'This app is not a medical device and does not diagnose, treat, cure, or prevent any medical condition.',
      },
      {
        icon: 'stethoscope',
        title: 'Your judgment comes first',
        body: 'Check each result against the current guideline and the clinical picture. Consult a healthcare professional before any medical decision.',
      },
      {
        icon: 'shield-lock-outline',
        title: 'Nothing is collected',
        body: 'Your data stays on this device. Do not enter patient identifiers.',
      },
    ],
    noEndorsement: 'The bodies that issue these guidelines have not reviewed and do not endorse this app.',
  },
  welcomeTitle: 'Before you start',
  accept: 'I understand',
  unreadableSettings: 'Your settings could not be read, so the defaults apply.',
  sources: 'Sources',
  viewOnline: 'View online',
  about: {
    title: 'About',
    version: version => `Version ${version}`,
    publishedBy: name => `Published by ${name}`,
    description:
      'Categories, next steps and report impressions for eight RADS systems, with quizzes for study. Everything works offline.',
    contentOrigin:
      'The rules, definitions, drawings and questions were prepared by AI models from the published guidelines and secondary sources. No clinician has reviewed them.',
    credits: 'Set in Inter. Organ icons are from Health Icons, and other icons from Material Design Icons.',
  },
  licenses: 'Open-source licenses',
};
