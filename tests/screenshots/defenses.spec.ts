import { pressButton } from '../support/pageInteractions';
import { captureScreen } from './captureScreen';

/** Answers from the first question on, and closes the questionnaire after the twelfth. */
async function giveAnswers(page, t, answers) {
  await pressButton(page, t('defenses.intro.start'));
  for (const [index, answer] of answers.entries()) {
    await page.getByRole('radio', { name: t(`defenses.answers.${answer}`), exact: true }).click();
    await pressButton(page, t(index === 11 ? 'defenses.seeResults' : 'defenses.next'));
  }
}

captureScreen('defenses-start', { path: '/defenses', case: 'empty', isMain: true });

captureScreen('defenses-resume', {
  path: '/defenses',
  case: 'empty',
  async act(page, t) {
    await giveAnswers(page, t, ['yes', 'no', 'no']);
    await pressButton(page, t('common.close'));
  },
});

captureScreen('question', {
  path: '/defenses',
  case: 'empty',
  isMain: true,
  async act(page, t) {
    await giveAnswers(page, t, ['yes', 'no', 'no', 'no']);
    await page.getByRole('radio').first().click();
  },
});

captureScreen('results', { path: '/defenses', case: 'sample', isMain: true, isFullHeight: true });

captureScreen('results-texas', {
  path: '/defenses',
  case: 'sample',
  state: 'TX',
  isFullHeight: true,
});

captureScreen('results-none', {
  path: '/defenses',
  case: 'empty',
  act: (page, t) => giveAnswers(page, t, ['yes', ...Array(11).fill('no')]),
});

captureScreen('defenses-unlisted-state', { path: '/defenses', case: 'empty', state: 'OTHER' });
