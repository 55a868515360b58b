import { matchDefenses } from './matchDefenses';

const CONTENT = {
  questions: [{ id: 'notice' }, { id: 'repairs' }],
  defenses: [
    { id: 'no-notice', triggers: [{ questionId: 'notice', answer: 'no' }] },
    { id: 'habitability', triggers: [{ questionId: 'repairs', answer: 'yes' }] },
    {
      id: 'either',
      triggers: [
        { questionId: 'notice', answer: 'no' },
        { questionId: 'repairs', answer: 'yes' },
      ],
    },
  ],
};

function summarizeMatches(answers) {
  return matchDefenses(CONTENT, answers).map(({ strength, defenses }) => [
    strength,
    ...defenses.map(({ id }) => id),
  ]);
}

test('raises nothing when no trigger matches', () => {
  expect(summarizeMatches({ notice: 'yes', repairs: 'no' })).toEqual([]);
});

test('groups the defenses that share a question', () => {
  expect(summarizeMatches({ notice: 'no', repairs: 'no' })).toEqual([
    ['may_apply', 'no-notice', 'either'],
  ]);
});

test('labels the defenses of an unsure answer as worth asking about', () => {
  expect(summarizeMatches({ notice: 'yes', repairs: 'unsure' })).toEqual([
    ['worth_asking', 'habitability', 'either'],
  ]);
});

test('lists a defense with two triggers once, in its strongest group', () => {
  expect(summarizeMatches({ notice: 'unsure', repairs: 'yes' })).toEqual([
    ['may_apply', 'habitability', 'either'],
    ['worth_asking', 'no-notice'],
  ]);
});
