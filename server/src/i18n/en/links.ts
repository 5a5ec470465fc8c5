export const links = {
  openApp: 'Open Dassie',
  installHint: 'Open this on the cellphone that has the Dassie app. No app yet? Install it, then open this link again.',
  install: { android: 'Get Dassie for Android', ios: 'Get Dassie for iPhone' },
  invite: {
    title: '{{schoolName}} has invited you to Dassie',
    body: 'Hello {{name}}. {{schoolName}} uses the Dassie app to keep staff and parents in touch. Choose a password to get started. This link works once, for 14 days.',
    action: 'Accept the invite',
  },
  'reset-password': {
    title: 'Choose a new password for {{schoolName}}',
    body: 'Hello {{name}}. This link works once, for one hour. If you didn’t ask for a new password, you can ignore it.',
    action: 'Choose a new password',
  },
  expired: {
    title: 'This link no longer works',
    body: 'It has expired or was already used. Ask your school for a new invite, or tap “Forgot password?” in the app.',
  },
  notifications: { title: 'There is news from your school', body: 'Open the app to read it.' },
};
