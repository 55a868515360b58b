import { act, screen } from '@testing-library/react-native';

import { getStateContent } from '@/content/loadContent';
import { saveAnswer } from '@/data/answers/answersRepository';

import { emulateAndroidBackButton } from '../../../tests/support/androidBackButton';
import { answerQuestions, pressButton } from '../../../tests/support/interactions';
import { createServicesWithCase, relaunchApp, renderApp } from '../../../tests/support/renderApp';

const { questions, uncoveredDefenses } = getStateContent('MI', 'en');
const ANSWERS_WITHOUT_DEFENSE = ['yes', ...Array(11).fill('no')];

async function renderDefenses(answers, state = 'MI') {
  const stateQuestions = getStateContent(state, 'en').questions;
  const services = await createServicesWithCase({ state }, ({ db }) =>
    answers.forEach((answer, index) => saveAnswer(db, stateQuestions[index].id, answer, 0)),
  );
  await renderApp({ services, initialUrl: '/defenses' });
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('resumes at the first unanswered question after a restart', async () => {
  const services = await renderDefenses([]);
  await pressButton('Start the questions');
  await answerQuestions(['Yes', 'No']);
  await relaunchApp({ services, initialUrl: '/defenses' });

  await pressButton('Keep going');

  expect(await screen.findByRole('heading', { name: questions[2].text })).toBeOnTheScreen();
});

test('moves the screen reader to a new question', async () => {
  const services = await renderDefenses([]);
  await pressButton('Start the questions');
  services.accessibility.focusedView = null;

  await answerQuestions(['Yes']);

  expect(services.accessibility.focusedView).not.toBeNull();
});

test('a quick change of answer keeps the last one', async () => {
  await renderDefenses([]);
  await pressButton('Start the questions');
  const [yesChoice, noChoice] = await screen.findAllByRole('radio');

  await act(() => {
    yesChoice.props.onClick({});
    noChoice.props.onClick({});
  });

  expect(await screen.findByRole('radio', { name: 'No', checked: true })).toBeOnTheScreen();
});

test("Android's back button shows the previous question", async () => {
  await renderDefenses([]);
  await pressButton('Start the questions');
  const pressBackButton = emulateAndroidBackButton();
  await answerQuestions(['Yes']);

  await pressBackButton();

  expect(screen.getByRole('heading', { name: questions[0].text })).toBeOnTheScreen();
});

test('an unfinished questionnaire shows no results', async () => {
  await renderDefenses(Array(11).fill('yes'));

  expect(screen.getByText('11 of 12 questions answered')).toBeOnTheScreen();
  expect(screen.queryByText('May apply')).toBeNull();
});

test('an empty result says that legal aid may still find a defense', async () => {
  await renderDefenses(ANSWERS_WITHOUT_DEFENSE);

  expect(
    screen.getByText('No likely defenses found from your answers. Legal aid may still find one.'),
  ).toBeOnTheScreen();
});

test('an empty result still says to answer and lists what was not covered', async () => {
  await renderDefenses(ANSWERS_WITHOUT_DEFENSE);

  expect(screen.getByText(/answer the case and go to every hearing/)).toBeOnTheScreen();
  for (const { title } of uncoveredDefenses)
    expect(screen.getByRole('button', { name: title })).toBeOnTheScreen();
});

test('an unsure answer is worth asking about', async () => {
  await renderDefenses(['unsure', ...ANSWERS_WITHOUT_DEFENSE.slice(1)]);

  expect(screen.getByText('Worth asking about')).toBeOnTheScreen();
});

test("Texas's warning against withholding rent is in view without a tap", async () => {
  const { warning } = getStateContent('TX', 'en').defenses.find(
    ({ id }) => id === 'tx-repair-related',
  );

  await renderDefenses(Array(12).fill('yes'), 'TX');

  expect(screen.getAllByText(warning)[0]).toBeVisible();
});

test('Talk to legal aid opens Help', async () => {
  await renderDefenses(ANSWERS_WITHOUT_DEFENSE);

  await pressButton('Talk to legal aid');

  expect(await screen.findByRole('heading', { name: 'Get help' })).toBeOnTheScreen();
});
