export const common = {
  appName: 'Case Organizer',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  stop: 'Stop',
  tryAgain: 'Try again',
  optional: '(optional)',
  chooseDate: 'Choose a date',
  chooseTime: 'Choose a time',
  clearField: 'Clear: {{label}}',
  dateAtTime: '{{date}} at {{time}}',
  saveFailed: "Couldn't save, try again",
  partialSave: 'Saved, but one thing needs you',
  deleteFailed: "Couldn't delete, try again",
  notEnoughSpace: 'Not enough space on this phone',
  openSettings: 'Open phone settings',
  openSettingsFailed: "Couldn't open settings. Open them from your home screen.",
  tooLong: 'Use {{maxLength, number}} characters or fewer. You have {{length, number}}.',
  discard: {
    title: 'Leave without saving?',
    message: 'Your changes will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  shareWarning: {
    title: 'Share a copy that is not encrypted?',
    message:
      'Anyone who gets this copy can open it. The app you choose may keep it or put it online.',
    confirm: 'Share copy',
  },
  amountErrors: {
    negative: 'The amount must be 0 or more. Remove the minus sign.',
    tooManyDecimals:
      'Use at most two digits after the period. For thousands, use a comma, like 1,250.',
    misplacedSeparator:
      'Use a period for cents, like 12.50. Use a comma only for thousands, like 1,250.',
    notANumber: 'Use only numbers, like 1,250.00.',
    tooLarge: 'That amount is too large. The most is $9,999,999.99.',
  },
  languages: { en: 'English', es: 'Español' },
  categories: { rent: 'Rent', repairs: 'Repairs', notices: 'Notices' },
  states: {
    MI: 'Michigan',
    CA: 'California',
    NY: 'New York',
    TX: 'Texas',
    OTHER: "My state isn't listed",
  },
  paperTypes: {
    notice: 'Notice to quit',
    summons: 'Summons or complaint',
    judgment: 'Judgment',
    other: 'Something else',
  },
  tabs: { home: 'Home', dates: 'Dates', evidence: 'Evidence', defenses: 'Defenses', help: 'Help' },
  unlistedState: {
    title: 'This app does not cover your state',
    message:
      'Contact your local court today. Ask the clerk what you must do, by when, and where to get free legal help.',
    limitedUse: 'You can still keep your dates and evidence here.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message:
      'What you saved is still on this phone. Try again. If this keeps happening, close the app and open it again.',
  },
  notFound: {
    title: 'This page is not here',
    message: 'It may have been deleted, or the link may be old.',
    action: 'Go to the start',
  },
};
