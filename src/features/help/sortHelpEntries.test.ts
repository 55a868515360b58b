import { sortHelpEntries } from './sortHelpEntries';

const ENTRIES = [
  { id: 'kent', statewide: false, counties: ['Kent'] },
  { id: 'statewide', statewide: true, counties: [] },
  { id: 'wayne', statewide: false, counties: ['Wayne'] },
];

test('orders local entries, then statewide ones, then the rest', () => {
  expect(sortHelpEntries(ENTRIES, 'Wayne').map(({ id }) => id)).toEqual([
    'wayne',
    'statewide',
    'kent',
  ]);
});

test('puts statewide entries first without a county', () => {
  expect(sortHelpEntries(ENTRIES, null).map(({ id }) => id)).toEqual([
    'statewide',
    'kent',
    'wayne',
  ]);
});
