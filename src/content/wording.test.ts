import readability from 'text-readability';

import { getStateContent } from './loadContent';
import { loadStateFiles } from './stateFiles';
import { STATE_CODES, type ContentLanguage, type StateCode } from './types';

const MAX_GRADE = 6;
const MAX_SENTENCE_WORD_COUNT = 25;
const MAX_HEADLINE_WORD_COUNT = 8;
const MAX_SUMMARY_WORD_COUNT = 20;
const MAX_PLAIN_TEXT_SENTENCE_COUNT = 3;

const SENTENCE_END_PATTERN = /[.?!][”)]?$/;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.?!][”)]?)\s+(?=[“A-Z0-9])/;
const LEGAL_PERIOD_PATTERN = /\b\d+ (court |business )?(hours?|days?)\b/;
const CONFIRMATION_ADVICE_PATTERN = /\bask (the|your|legal aid)\b/i;
const REVIEW_CLAIM_PATTERN = /verified|checked by hand|verificad[oa]|revisad[oa] a mano/i;

function collectTexts(value: unknown, language: ContentLanguage): string[] {
  if (typeof value !== 'object' || value === null) return [];
  if (language in value) return [value[language]];
  return Object.values(value).flatMap((field) => collectTexts(field, language));
}

function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY_PATTERN);
}

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

function findLongSentences(texts: string[]): string[] {
  return texts
    .flatMap(splitSentences)
    .filter((sentence) => countWords(sentence) > MAX_SENTENCE_WORD_COUNT);
}

/** Titles and labels are excluded, because counting them as sentences would lower the grade. */
function measureGrade(texts: string[]): number {
  const prose = texts.filter((text) => SENTENCE_END_PATTERN.test(text)).join(' ');
  // The library does not recognize a sentence boundary beside a typographic quotation mark.
  return readability.fleschKincaidGrade(prose.replace(/[“”]/g, ''));
}

function getEnglishTexts(state: StateCode): string[] {
  return collectTexts(loadStateFiles(state), 'en');
}

describe('measurement', () => {
  test('grades legal prose above the limit', () => {
    const text = 'Nonpayment proceedings necessitate immediate interposition of every defense.';

    expect(measureGrade([text])).toBeGreaterThan(MAX_GRADE);
  });

  test('finds a sentence of 26 words after a short one', () => {
    const longSentence = `Call ${'the clerk '.repeat(12)}today.`;

    expect(findLongSentences([`It says “Citation.” ${longSentence}`])).toEqual([longSentence]);
  });
});

describe.each(STATE_CODES)('%s', (state) => {
  test(`English text averages Flesch-Kincaid grade ${MAX_GRADE} or lower`, () => {
    expect(measureGrade(getEnglishTexts(state))).toBeLessThanOrEqual(MAX_GRADE);
  });

  test(`no English sentence exceeds ${MAX_SENTENCE_WORD_COUNT} words`, () => {
    expect(findLongSentences(getEnglishTexts(state))).toEqual([]);
  });

  test(`no guidance headline exceeds ${MAX_HEADLINE_WORD_COUNT} words`, () => {
    const headlines = getStateContent(state, 'en').guidance.map((entry) => entry.headline);

    expect(headlines.filter((text) => countWords(text) > MAX_HEADLINE_WORD_COUNT)).toEqual([]);
  });

  test(`no guidance summary exceeds ${MAX_SUMMARY_WORD_COUNT} words`, () => {
    const summaries = getStateContent(state, 'en').guidance.map((entry) => entry.summary);

    expect(summaries.filter((text) => countWords(text) > MAX_SUMMARY_WORD_COUNT)).toEqual([]);
  });

  test(`no defense plainText exceeds ${MAX_PLAIN_TEXT_SENTENCE_COUNT} sentences`, () => {
    const plainTexts = getStateContent(state, 'en').defenses.map((defense) => defense.plainText);

    expect(
      plainTexts.filter((text) => splitSentences(text).length > MAX_PLAIN_TEXT_SENTENCE_COUNT),
    ).toEqual([]);
  });

  test('a text that states a number of days or hours says whom to ask', () => {
    const { helpEntries, ...legalFiles } = loadStateFiles(state);
    const periodTexts = collectTexts(legalFiles, 'en').filter((text) =>
      LEGAL_PERIOD_PATTERN.test(text),
    );

    expect(periodTexts.filter((text) => !CONFIRMATION_ADVICE_PATTERN.test(text))).toEqual([]);
  });

  test('no text claims that a person reviewed the content', () => {
    const texts = [...getEnglishTexts(state), ...collectTexts(loadStateFiles(state), 'es')];

    expect(texts.filter((text) => REVIEW_CLAIM_PATTERN.test(text))).toEqual([]);
  });
});

describe('state-specific warnings', () => {
  test('the Texas repair defense warns against withholding rent', () => {
    const { defenses } = getStateContent('TX', 'en');

    const repairDefense = defenses.find((defense) => defense.id === 'tx-repair-related');

    expect(repairDefense?.warning).toContain('Do not hold back rent.');
  });

  test('the Texas summons summary names summary disposition', () => {
    const { guidance } = getStateContent('TX', 'en');

    const summonsGuidance = guidance.find((entry) => entry.paperType === 'summons');

    expect(summonsGuidance?.summary).toContain('summary disposition');
  });

  test('the California summons has a required answer step', () => {
    const { guidance } = getStateContent('CA', 'en');

    const summonsGuidance = guidance.find((entry) => entry.paperType === 'summons');

    expect(summonsGuidance?.steps).toContainEqual(
      expect.objectContaining({ id: 'ca-summons-file-answer', isRequiredAnswer: true }),
    );
  });
});
