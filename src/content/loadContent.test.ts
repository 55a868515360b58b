import { CONTENT_VERIFIED_ON, CONTENT_VERSION, getStateContent } from './loadContent';
import { STATE_CODES } from './types';

afterEach(() => {
  jest.dontMock('./states/ca/questions.json');
});

test('returns English text for the language en', () => {
  const { questions } = getStateContent('TX', 'en');

  expect(questions).toContainEqual(
    expect.objectContaining({ text: 'Are there repairs the landlord ignored?' }),
  );
});

test('returns Spanish text for the language es', () => {
  const { questions } = getStateContent('TX', 'es');

  expect(questions).toContainEqual(
    expect.objectContaining({ text: '¿Hay reparaciones que el dueño ignoró?' }),
  );
});

test.each(STATE_CODES)('selects the language in every nested field of %s', (state) => {
  const serializedContent = JSON.stringify(getStateContent(state, 'es'));

  expect(serializedContent).not.toMatch(/"(en|es)":/);
});

test('returns the same object on a repeated call', () => {
  expect(getStateContent('MI', 'en')).toBe(getStateContent('MI', 'en'));
});

test('does not evaluate the files of another state', () => {
  const evaluateCaliforniaQuestions = jest.fn(() => []);

  jest.isolateModules(() => {
    jest.doMock('./states/ca/questions.json', evaluateCaliforniaQuestions);
    jest.requireActual('./loadContent').getStateContent('TX', 'en');
  });

  expect(evaluateCaliforniaQuestions).not.toHaveBeenCalled();
});

test('evaluates the files of the requested state', () => {
  const evaluateCaliforniaQuestions = jest.fn(() => []);

  jest.isolateModules(() => {
    jest.doMock('./states/ca/questions.json', evaluateCaliforniaQuestions);
    jest.requireActual('./loadContent').getStateContent('CA', 'en');
  });

  expect(evaluateCaliforniaQuestions).toHaveBeenCalledTimes(1);
});

test('exports the version as YYYY.MM.DD with an optional revision', () => {
  expect(CONTENT_VERSION).toMatch(/^\d{4}\.\d{2}\.\d{2}(\.\d+)?$/);
});

test('exports the source comparison date as YYYY-MM-DD', () => {
  expect(CONTENT_VERIFIED_ON).toMatch(/^\d{4}-\d{2}-\d{2}$/);
});
