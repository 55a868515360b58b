import { loadStateFiles } from './stateFiles';
import { STATE_CODES } from './types';
import { validateStateFiles } from './validateStateFiles';

function copyTexasFiles() {
  return JSON.parse(JSON.stringify(loadStateFiles('TX')));
}

test.each(STATE_CODES)('accepts the bundled files of %s', (state) => {
  expect(validateStateFiles(state, loadStateFiles(state))).toEqual([]);
});

describe('questions and defenses', () => {
  test('rejects a trigger that names no question', () => {
    const files = copyTexasFiles();
    files.defenses[0].triggers.push({ questionId: 'tx-unknown', answer: 'yes' });

    expect(validateStateFiles('TX', files)).toContain(
      'a trigger names unknown question tx-unknown',
    );
  });

  test('rejects a question that triggers nothing', () => {
    const files = copyTexasFiles();
    files.defenses = files.defenses.filter((defense) => defense.id !== 'tx-repair-related');

    expect(validateStateFiles('TX', files)).toContain(
      'no defense is triggered by question tx-ignored-repairs',
    );
  });

  test('rejects a state with 7 questions', () => {
    const files = copyTexasFiles();
    files.questions = files.questions.slice(0, 7);

    expect(validateStateFiles('TX', files)).toContain('questions field must have at least 8 items');
  });

  test('rejects a state with 13 questions', () => {
    const files = copyTexasFiles();
    files.questions = Array(13).fill(files.questions[0]);

    expect(validateStateFiles('TX', files)).toContain(
      'questions field must have less than or equal to 12 items',
    );
  });

  test('rejects a defense with no source', () => {
    const files = copyTexasFiles();
    files.defenses[0].sourceUrls = [];

    expect(validateStateFiles('TX', files)).toContain(
      'defenses[0].sourceUrls field must have at least 1 items',
    );
  });

  test('rejects an evidence category with no examples', () => {
    const files = copyTexasFiles();
    Object.assign(files.defenses[0], { evidenceCategories: ['rent'], evidenceExamples: {} });

    expect(validateStateFiles('TX', files)).toContain(
      `${files.defenses[0].id} has no evidenceExamples for rent`,
    );
  });

  test('rejects two questions with the same order', () => {
    const files = copyTexasFiles();
    files.questions[1].order = 1;

    expect(validateStateFiles('TX', files)).toContain('duplicate question order 1');
  });
});

describe('guidance', () => {
  test('rejects a paper type with no guidance', () => {
    const files = copyTexasFiles();
    files.guidance = files.guidance.filter((guidance) => guidance.paperType !== 'judgment');

    expect(validateStateFiles('TX', files)).toContain('no unconditional guidance for judgment');
  });

  test('rejects a paper type whose only guidance has a condition', () => {
    const files = copyTexasFiles();
    files.guidance.find((guidance) => guidance.paperType === 'summons').region = 'nyc';

    expect(validateStateFiles('TX', files)).toContain('no unconditional guidance for summons');
  });

  test('rejects two guidance entries with the same conditions', () => {
    const files = copyTexasFiles();
    files.guidance.push({ ...files.guidance[0], id: 'tx-guidance-copy' });

    expect(validateStateFiles('TX', files)).toContain(
      `duplicate guidance for ${files.guidance[0].paperType}`,
    );
  });

  test('rejects guidance with no source', () => {
    const files = copyTexasFiles();
    files.guidance[0].sourceUrls = [];

    expect(validateStateFiles('TX', files)).toContain(
      'guidance[0].sourceUrls field must have at least 1 items',
    );
  });

  test('rejects guidance with 2 steps', () => {
    const files = copyTexasFiles();
    files.guidance[0].steps = files.guidance[0].steps.slice(0, 2);

    expect(validateStateFiles('TX', files)).toContain(
      'guidance[0].steps field must have at least 3 items',
    );
  });

  test('rejects guidance with 6 steps', () => {
    const files = copyTexasFiles();
    files.guidance[0].steps = Array(6).fill(files.guidance[0].steps[0]);

    expect(validateStateFiles('TX', files)).toContain(
      'guidance[0].steps field must have less than or equal to 5 items',
    );
  });

  test('rejects guidance with no step that calls legal aid', () => {
    const files = copyTexasFiles();
    delete files.guidance[0].steps.find((step) => step.action === 'call_legal_aid').action;

    expect(validateStateFiles('TX', files)).toContain(
      `${files.guidance[0].id} has no step with action call_legal_aid`,
    );
  });

  test('rejects a stageId that names no stage', () => {
    const files = copyTexasFiles();
    files.guidance[0].stageId = 'tx-stage-unknown';

    expect(validateStateFiles('TX', files)).toContain(
      'guidance names unknown stage tx-stage-unknown',
    );
  });

  test('rejects a paper type with no description', () => {
    const files = copyTexasFiles();
    files.papers = files.papers.filter((paper) => paper.paperType !== 'other');

    expect(validateStateFiles('TX', files)).toContain('no paper description for other');
  });

  test('rejects a missing court-day topic', () => {
    const files = copyTexasFiles();
    files.courtDay = files.courtDay.filter((topic) => topic.id !== 'interpreter');

    expect(validateStateFiles('TX', files)).toContain('no court-day topic for interpreter');
  });
});

describe('help entries', () => {
  test.each(['800-733-839', '(800) 733-8394', '8007338394', '000-000-0000', '411'])(
    'rejects the malformed phone %s',
    (phone) => {
      const files = copyTexasFiles();
      files.helpEntries[0].phone = phone;

      expect(validateStateFiles('TX', files)).toContain(
        'helpEntries[0].phone must be 211, 311 or like 800-555-0100',
      );
    },
  );

  test.each(['https://', 'https://legal aid.org', 'https//example.org'])(
    'rejects the malformed URL %s',
    (url) => {
      const files = copyTexasFiles();
      files.helpEntries[0].url = url;

      expect(validateStateFiles('TX', files)).toContain('helpEntries[0].url must be a valid URL');
    },
  );

  test('rejects a URL with no web scheme', () => {
    const files = copyTexasFiles();
    files.helpEntries[0].url = '//example.org';

    expect(validateStateFiles('TX', files)).toContain(
      'helpEntries[0].url must start with http:// or https://',
    );
  });

  test('rejects a link to the banned site', () => {
    const files = copyTexasFiles();
    files.helpEntries[0].url = 'https://stoptxeviction.org';

    expect(validateStateFiles('TX', files)).toContain('helpEntries[0].url names a banned site');
  });

  test('rejects a county that is not in the county list', () => {
    const files = copyTexasFiles();
    files.helpEntries[0].counties.push('Harris County');

    expect(validateStateFiles('TX', files)).toContain(
      `${files.helpEntries[0].id} names unknown county Harris County`,
    );
  });

  test('rejects an entry with no contact details', () => {
    const files = copyTexasFiles();
    Object.assign(files.helpEntries[0], { phone: undefined, url: undefined, address: undefined });

    expect(validateStateFiles('TX', files)).toContain(
      `${files.helpEntries[0].id} has no phone, url or address`,
    );
  });

  test('rejects a lockout helpEntryId that names no entry', () => {
    const files = copyTexasFiles();
    files.lockout.helpEntryIds.push('tx-la-99');

    expect(validateStateFiles('TX', files)).toContain(
      'lockout names an unknown help entry, or one without a phone: tx-la-99',
    );
  });

  test('rejects a lockout help entry with no phone', () => {
    const files = copyTexasFiles();
    delete files.helpEntries.find((entry) => entry.id === 'tx-la-01').phone;

    expect(validateStateFiles('TX', files)).toContain(
      'lockout names an unknown help entry, or one without a phone: tx-la-01',
    );
  });
});

describe('text and ids', () => {
  test('rejects a missing Spanish text', () => {
    const files = copyTexasFiles();
    delete files.defenses[0].title.es;

    expect(validateStateFiles('TX', files)).toContain('defenses[0].title.es is a required field');
  });

  test('rejects an empty Spanish text', () => {
    const files = copyTexasFiles();
    files.questions[0].hint.es = '';

    expect(validateStateFiles('TX', files)).toContain('questions[0].hint.es is a required field');
  });

  test('rejects a Spanish text of only whitespace', () => {
    const files = copyTexasFiles();
    files.lockout.steps[0].es = ' ';

    expect(validateStateFiles('TX', files)).toContain(
      'lockout.steps[0].es must be a trimmed string',
    );
  });

  test('rejects a text that names the banned site', () => {
    const files = copyTexasFiles();
    files.lockout.rule.en = 'Go to StopTXEviction.org.';

    expect(validateStateFiles('TX', files)).toContain('lockout.rule.en names a banned site');
  });

  test('rejects a malformed source URL', () => {
    const files = copyTexasFiles();
    files.stages[0].sourceUrls = ['Property Code 24.005'];

    expect(validateStateFiles('TX', files)).toContain(
      'stages[0].sourceUrls[0] must be a valid URL',
    );
  });

  test('rejects a misspelled field name', () => {
    const files = copyTexasFiles();
    files.defenses[0].warnng = files.defenses[0].title;

    expect(validateStateFiles('TX', files)).toContain(
      'defenses[0] field has unspecified keys: warnng',
    );
  });

  test('rejects a termId that names no glossary term', () => {
    const files = copyTexasFiles();
    files.guidance[0].termIds.push('tx-term-unknown');

    expect(validateStateFiles('TX', files)).toContain('termIds names unknown term tx-term-unknown');
  });

  test('rejects a duplicate entry id', () => {
    const files = copyTexasFiles();
    files.defenses[1].id = files.defenses[0].id;

    expect(validateStateFiles('TX', files)).toContain(`duplicate id ${files.defenses[0].id}`);
  });

  test('rejects a duplicate step id', () => {
    const files = copyTexasFiles();
    files.guidance[0].steps[1].id = files.guidance[0].steps[0].id;

    expect(validateStateFiles('TX', files)).toContain(
      `duplicate id ${files.guidance[0].steps[0].id}`,
    );
  });

  test('rejects an entry of another state', () => {
    const files = copyTexasFiles();
    files.helpEntries[0].state = 'CA';

    expect(validateStateFiles('TX', files)).toContain(
      `${files.helpEntries[0].id} must have state TX and the id prefix tx-`,
    );
  });
});
