export const startup = {
  failures: {
    keystore_unavailable: {
      title: 'Your case is still locked',
      message:
        'Nothing was erased. Make sure your phone is unlocked, then try again. If that does not work, restart your phone.',
    },
    database_key_missing: {
      title: 'The key to your case is missing',
      message:
        'This can happen after a phone is reset or replaced. The case cannot open without its key. If you saved a backup, you can get your case back.',
    },
    encryption_unavailable: {
      title: 'Encryption is not working',
      message:
        'The app cannot protect your case, so it will not save or show anything. Nothing was erased. Update the app, then try again.',
    },
    open_failed: {
      title: 'Your case did not open',
      message:
        'Nothing was erased. Make sure your phone has free space, then try again. If that does not work, restart your phone.',
    },
  },
  courtDatesNotice: {
    title: 'Your court dates still count',
    message: 'Check your papers or call the court clerk. Go to every hearing.',
  },
  retryFailed: 'That did not work. Your case is still closed.',
  restore: {
    title: 'Restore a backup',
    subtitle: 'Use your backup file and recovery code.',
  },
  startOver: {
    title: 'Start over',
    subtitle: 'Erase the case on this phone.',
    confirmTitle: 'Erase this case and start over?',
    confirmMessage:
      'Your dates, notes and evidence will be erased from this phone. You cannot undo this. Dates that you added to your calendar may stay there.',
    confirm: 'Erase and start over',
  },
  deletion: {
    finishedTitle: 'Your case is deleted',
    finishedMessage: 'The app could not remove a few other things.',
    unfinishedTitle: 'Deleting did not finish',
    unfinishedMessage:
      'Make sure your phone is unlocked, then try again. If that does not work, restart your phone.',
    remaining: {
      calendar_events:
        'Dates are still in your calendar. Open your calendar app and delete them there.',
      notifications: 'Some reminders may still show. Swipe them away.',
      temporary_files:
        'Some temporary copies of your files are left. The app tries again each time it opens.',
      case_data: 'Part of your case is still on this phone.',
    },
  },
};
