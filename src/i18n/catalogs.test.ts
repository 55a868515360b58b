import { en } from './en';
import { es } from './es';
import { getI18n } from './getI18n';

function listMessages(value, key = '') {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => listMessages(child, `${key}.${name}`));
}

function mapPlaceholders(catalog) {
  return Object.fromEntries(
    listMessages(catalog).map(([key, text]) => [key, (text.match(/\{\{.*?\}\}/g) ?? []).sort()]),
  );
}

test('Spanish has every English message, with the same placeholders', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test('no message is empty', () => {
  expect(
    [...listMessages(en), ...listMessages(es)].filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

test.each([
  [1, 'Recordatorio 1 día antes'],
  [3, 'Recordatorio 3 días antes'],
])('selects the plural form for %d without Intl.PluralRules', (count, expectedText) => {
  expect(getI18n('es').t('dates.reminderSet', { count })).toBe(expectedText);
});

test('formats a Spanish amount the way US papers print it', () => {
  expect(getI18n('es').format.amount(125_050)).toBe('$1,250.50');
});

test('spells out a Spanish Tuesday', () => {
  expect(getI18n('es').format.weekdayDate('2027-01-12')).toMatch(/^Martes, 12 de ene/);
});
