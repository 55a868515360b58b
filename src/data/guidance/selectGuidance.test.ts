import { getStateContent } from '@/content/loadContent';

import { isGuidanceUrgent, selectGuidance } from './selectGuidance';

function getGuidance(state, paperType, newYorkRegion = null, newYorkCaseType = null) {
  return selectGuidance(getStateContent(state, 'en').guidance, {
    paperType,
    newYorkRegion,
    newYorkCaseType,
  });
}

const WITH_DATE = { completedStepIds: [], hasUpcomingDate: true };
const WITHOUT_DATE = { completedStepIds: [], hasUpcomingDate: false };

test('selects the New York entry with the most matching conditions', () => {
  expect(getGuidance('NY', 'summons', 'nyc', 'holdover')).toMatchObject({
    region: 'nyc',
    caseType: 'holdover',
  });
});

test.each(['judgment', 'other'])(
  'a paper of type %s is urgent with an upcoming date',
  (paperType) => {
    expect(isGuidanceUrgent(getGuidance('MI', paperType), WITH_DATE)).toBe(true);
  },
);

test('a notice is not urgent', () => {
  expect(isGuidanceUrgent(getGuidance('MI', 'notice'), WITHOUT_DATE)).toBe(false);
});

test('a summons without an upcoming date is urgent', () => {
  expect(isGuidanceUrgent(getGuidance('MI', 'summons'), WITHOUT_DATE)).toBe(true);
});

test.each([
  ['MI', null, null],
  ['NY', 'outside_nyc', 'nonpayment'],
  ['NY', 'nyc', 'holdover'],
])('a summons with an upcoming date is not urgent in %s (%s, %s)', (state, region, caseType) => {
  expect(isGuidanceUrgent(getGuidance(state, 'summons', region, caseType), WITH_DATE)).toBe(false);
});

test.each([
  ['CA', null, null],
  ['NY', 'nyc', 'nonpayment'],
  ['NY', 'nyc', null],
  ['NY', null, 'nonpayment'],
  ['NY', null, null],
])(
  'an unanswered summons stays urgent with an upcoming date in %s (%s, %s)',
  (state, region, caseType) => {
    expect(isGuidanceUrgent(getGuidance(state, 'summons', region, caseType), WITH_DATE)).toBe(true);
  },
);
