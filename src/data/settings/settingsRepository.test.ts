import { getStateContent } from '@/content/loadContent';

import { createServicesWithCase } from '../../../tests/support/renderApp';
import { getAnswers, saveAnswer } from '../answers/answersRepository';
import { initializeSettings, updateSettings } from './settingsRepository';

test('a new content version drops only the answers to removed questions', async () => {
  const [{ id: questionId }] = getStateContent('MI', 'en').questions;
  let answers;

  await createServicesWithCase({ state: 'MI' }, ({ db }) => {
    saveAnswer(db, questionId, 'yes', 0);
    saveAnswer(db, 'mi-removed-question', 'no', 0);
    updateSettings(db, { contentVersion: '2020.01.01' });
    initializeSettings(db);
    answers = getAnswers(db);
  });

  expect(answers).toEqual({ [questionId]: 'yes' });
});
