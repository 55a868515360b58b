import { getRentSuggestion } from './getRentSuggestion';

const TODAY = '2027-06-15';
const createEntry = (kind, date) => ({ kind, date, amountCents: 95_000 });

test('suggests the same day of the next month', () => {
  expect(getRentSuggestion([createEntry('due', '2026-12-05')], TODAY, {})).toMatchObject({
    kind: 'due',
    date: '2027-01-05',
  });
});

test('suggests the earlier of the next rent and the next payment', () => {
  const entries = [createEntry('paid', '2027-01-03'), createEntry('due', '2027-02-01')];

  expect(getRentSuggestion(entries, TODAY, {})).toMatchObject({ kind: 'paid', date: '2027-02-03' });
});

test('suggests nothing after today', () => {
  expect(getRentSuggestion([createEntry('due', '2027-05-16')], TODAY, {})).toBeNull();
});

test('suggests no payment after a refused offer', () => {
  expect(
    getRentSuggestion(
      [createEntry('paid', '2027-01-01'), createEntry('refused', '2027-02-01')],
      TODAY,
      {},
    ),
  ).toBeNull();
});

test('uses the last day of a short month', () => {
  expect(getRentSuggestion([createEntry('due', '2027-01-31')], TODAY, {}).date).toBe('2027-02-28');
});

test('returns to the usual day after a short month', () => {
  expect(
    getRentSuggestion(
      [createEntry('due', '2027-01-30'), createEntry('due', '2027-02-28')],
      TODAY,
      {},
    ).date,
  ).toBe('2027-03-30');
});

test('continues after a skipped month', () => {
  expect(
    getRentSuggestion([createEntry('due', '2027-01-31')], TODAY, { due: '2027-02-28' }).date,
  ).toBe('2027-03-31');
});
