export const guidance = {
  title: 'What to do now',
  mistake: 'The most dangerous mistake',
  steps: 'Your steps',
  meaning: 'What your paper means',
  doesNotMean: 'What it does not mean',
  notAdvice:
    'This is general information, not legal advice. Checking a step files nothing with the court.',
  termsHint: 'Tap a court word to see what it means',
  termButton: '{{term}}: what it means. In: {{topic}}',
  actions: {
    add_date: 'Add a date',
    ask_clerk: 'See what to ask',
    call_legal_aid: 'Find legal aid',
    save_paper: 'Save it under Notices',
    add_rent_evidence: 'Save it under Rent',
    check_defenses: 'Check defenses',
    prepare_court_day: 'Get ready for court',
    edit_case: 'Open case details',
  },
  newPaper: {
    title: 'Got a new paper?',
    subtitle: 'Update your case to see new steps',
  },
  stages: {
    title: 'Where am I?',
    subtitle: 'The stages of a case',
    current: 'You are likely here',
    basis: 'This is based on the paper you picked. Your case may be further along. Ask the clerk.',
    unknown: 'The app cannot tell your stage from this paper. Ask the clerk or legal aid today.',
  },
  courtDay: {
    title: 'Court day',
    subtitle: 'What to bring and ask for',
    printEvidence: 'Print my evidence',
  },
  glossary: {
    title: 'Court words',
    subtitle: 'What they mean, in plain words',
  },
  clerk: {
    title: 'What to ask the clerk',
    intro:
      'The clerk works in the court office. Call or visit the court named on your papers. Have a pen ready.',
    findCourt: 'Find a court phone number',
    say: 'Say this',
    opening: '“Hello. I am the tenant in an eviction case. My case number is:”',
    openingWithoutNumber:
      '“Hello. I got eviction papers. Can you look for a case under my name and address?”',
    ask: 'Then ask',
    cannotSay: 'If the clerk cannot say',
    addDate: 'Add a date I was told',
    general: {
      questions: [
        'Do I have a court date?',
        'Do I need to file anything? By when?',
        'Where can I get free legal help?',
      ],
      nextSteps: [
        'Ask who can tell you, and contact them today. Do not assume that you have more time.',
      ],
    },
  },
};
