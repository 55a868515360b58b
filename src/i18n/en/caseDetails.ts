export const caseDetails = {
  title: 'Case details',
  paperTitle: 'Which paper did you get?',
  paperSubtitle: 'Look at the title on the first page. If you have more than one, pick the newest.',
  latestPaperTitle: 'Which paper did you get last?',
  paperHints: {
    notice: 'From your landlord.',
    summons: 'From a court. Has a case number.',
    judgment: 'The judge has decided.',
    other: 'Pick this if you are not sure.',
  },
  detailsTitle: 'What does it say?',
  detailsSubtitle: 'Copy what you can find. You can add the rest later.',
  fields: {
    caseNumber: 'Case number',
    courtName: 'Court name',
    hearingDate: 'Hearing date',
    hearingTime: 'Hearing time',
    receivedOn: 'Date you got the paper',
    landlordName: 'Landlord name',
    tenantName: 'Your name',
    amountClaimed: 'Amount claimed',
    notes: 'Notes',
  },
  errors: {
    paperType: 'Choose the paper you got.',
    hearingDate: 'Choose the hearing date, or clear the time.',
    receivedOn: 'This date is in the future. Choose the day you got the paper.',
  },
  saveCase: 'Save my case',
  saveChanges: 'Save changes',
  saved: 'Case details saved',
  state: {
    title: 'Which state is your home in?',
    subtitle: 'Each state has its own eviction rules.',
    save: 'Save state',
    confirmTitle: 'Change your state?',
    consequence:
      'Changing your state clears your answers and checked steps. Your dates and evidence are kept.',
    confirm: 'Change state',
    changed: 'State changed',
  },
  newYork: {
    region: 'Where is your home?',
    regions: {
      nyc: 'In New York City',
      outside_nyc: 'Somewhere else in the state',
    },
    caseType: 'Why does your landlord want you out?',
    caseTypes: {
      nonpayment: 'Unpaid rent',
      holdover: 'Another reason',
    },
    caseTypeHints: {
      nonpayment: 'Court papers may say “Nonpayment”.',
      holdover: 'Court papers may say “Holdover”.',
    },
    notSure: 'Not sure: {{question}}',
  },
  guide: {
    links: {
      caseNumber: 'Where is the case number?',
      courtName: 'Where is the court name?',
      hearing: 'Where is the hearing date?',
    },
    titles: {
      caseNumber: 'Find your case number',
      courtName: 'Find your court',
      hearing: 'Find your hearing date',
    },
    drawingNote: 'This is a drawing. Your paper may look a little different.',
    close: 'Got it',
  },
};
