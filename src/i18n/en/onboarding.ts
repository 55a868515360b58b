export const onboarding = {
  title: 'Got eviction papers? Start here.',
  subtitle: 'Keep your dates, proof and free legal help in one private place.',
  disclaimer: {
    selfHelp: 'This is self-help, not legal advice. We are not a law firm.',
    filesNothing: 'It files nothing with any court.',
    noDeadlines: 'It does not calculate deadlines.',
    private: 'Your case stays on this phone.',
    advice:
      'Confirm every date with the court clerk. Talk to a lawyer or legal aid as soon as you can.',
  },
  understand: 'I understand',
  lockedOut: 'Locked out right now?',
  step: 'Step {{step}} of {{stepCount}}',
};
