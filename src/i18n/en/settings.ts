export const settings = {
  title: 'Settings',
  changeState: 'Change state',
  language: 'Language',
  privacy: 'Privacy',
  aboutSection: 'About',
  disclaimer: 'Disclaimer',
  disclaimerSubtitle: 'What this app does and does not do',
  saveBackup: 'Save a backup',
  uninstallWarning:
    'Removing this app erases your case. Your phone’s own backups do not include it.',
  restore: 'Restore a backup',
  appLock: {
    title: 'App lock',
    subtitle: 'Ask for your face, fingerprint or passcode at the start and after 5 minutes away.',
    prompt: 'Confirm that it is you',
    noPasscode: 'App lock needs a passcode on this phone. Set one in phone settings first.',
  },
  about: {
    title: 'About this information',
    shortTitle: 'About this information',
    warningTitle: 'No lawyer has reviewed this app',
    warning: 'It can be wrong or out of date. Ask the clerk or legal aid before you rely on it.',
    sources: {
      title: 'Where it comes from',
      text: 'An AI model wrote the text from state laws, court websites and legal aid guides. Laws change, and some cities have their own rules.',
    },
    directory: {
      title: 'Phone numbers and hours',
      text: 'On {{date}}, an AI model compared them with saved copies of their sources. Nobody has dialed the numbers. If one does not work, try its website or another number.',
    },
    translation: {
      title: 'Spanish',
      text: 'An AI model made the Spanish translation. No translator has reviewed it.',
    },
    privacy: {
      title: 'Your privacy',
      text: 'There is no account and no tracking. The app uploads nothing. Your case leaves this phone only when you share it, back it up or add a date to your calendar.',
    },
    version: 'Information version {{version}}',
  },
  deleteAll: {
    title: 'Delete all case data',
    shortTitle: 'Delete all',
    heading: 'This cannot be undone',
    message:
      'Your case, dates, evidence, answers, reminders and calendar events will be erased from this phone.',
    word: 'DELETE',
    field: 'Type {{word}} to confirm',
    notDeleted: "Photos in your phone's gallery, backups and copies you shared are not erased.",
    confirm: 'Delete everything',
  },
};
