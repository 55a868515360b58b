import * as fc from 'fast-check';

import { getStateContent } from '@/content/loadContent';
import { STATE_CODES } from '@/content/types';

import { BOROUGH_NAMES, searchCounties } from './searchCounties';

test.each([
  ['MI', ' wayne county ', 'Wayne'],
  ['MI', 'Saint Clair', 'St. Clair'],
  ['CA', 'Condado de Los Ángeles', 'Los Angeles'],
  ['NY', 'brooklyn', 'Kings'],
  ['NY', 'The Bronx', 'Bronx'],
  ['TX', 'de witt', 'DeWitt'],
])('in %s, %j finds %s', (state, query, expectedCounty) => {
  expect(searchCounties(getStateContent(state, 'en').counties, query, BOROUGH_NAMES)).toEqual([
    expectedCounty,
  ]);
});

test('every county is found by its name in any letter case', () => {
  const counties = STATE_CODES.flatMap((state) => getStateContent(state, 'en').counties);
  const typedCounty = fc
    .constantFrom(...counties)
    .chain((county) => fc.tuple(fc.constant(county), fc.mixedCase(fc.constant(county))));
  fc.assert(
    fc.property(typedCounty, ([county, query]) => {
      expect(searchCounties(counties, query)).toContain(county);
    }),
    { seed: 20270111 },
  );
});
