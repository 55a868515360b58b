import type { StateContent } from '@/content/types';
import type { AnswersByQuestionId } from '@/data/answers/answersRepository';
import { countAnswers, matchDefenses } from '@/data/answers/matchDefenses';
import type { Case } from '@/data/case/caseRepository';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';

import { addTable, type Column } from '../pdf/addTable';
import { CONTENT_RIGHT, MARGIN, PageFlow } from '../pdf/PageFlow';
import { collapseWhitespace } from '../pdf/textLayout';
import { keepFilledRows, listCaseDetails, MISSING_CHARACTER_NOTE } from './caseDetails';
import {
  addRentTotals,
  formatDateRange,
  RENT_DISCLAIMER,
  type RentRecord,
} from './createRentExhibit';
import { english, formatCount, formatEventDate, tableStyles, textStyles } from './documentStyle';

const { t, format } = english;

const SECTION_GAP = 12;
/** Keeps a heading with the first rows of its section. */
const MIN_SECTION_HEIGHT = 80;

const ANSWER_LABELS = { yes: 'Yes', no: 'No', unsure: 'Not sure' };
const STRENGTH_LABELS = { may_apply: 'May apply', worth_asking: 'Worth asking about' };
const SOURCE_LABELS = { papers: 'From papers', clerk: 'Told by clerk', other: 'Other' };
const REGION_LABELS = { nyc: 'New York City', outside_nyc: 'Outside New York City' };
const CASE_TYPE_LABELS = { nonpayment: 'Nonpayment', holdover: 'Holdover' };

export interface SummaryData {
  caseRow: Case;
  /** Null for an unlisted state. */
  content: StateContent | null;
  answers: AnswersByQuestionId;
  rentRecord: RentRecord | null;
  /** Both lists are oldest first. */
  keyDates: KeyDate[];
  items: EvidenceItem[];
  today: string;
}

function addHeading(flow: PageFlow, heading: string, note?: string): void {
  flow.addSpace(SECTION_GAP);
  flow.ensureHeight(MIN_SECTION_HEIGHT);
  flow.addText(heading, textStyles.heading);
  if (note !== undefined) flow.addText(note, textStyles.caption);
  flow.addSpace(2);
}

function addCompactTable(flow: PageFlow, columns: Column[], rows: string[][]): void {
  addTable(flow, columns, rows, tableStyles.compact);
}

function addHeader(flow: PageFlow): void {
  const { page, top } = flow;
  const labelStyle = { ...textStyles.heading, lineHeight: 22 };
  const width = labelStyle.font.measureText('PRIVATE', labelStyle.size) + 20;
  page.strokeRectangle({ left: CONTENT_RIGHT - width, top: top + 2, width, height: 22 }, 1.25, 0);
  page.drawText('PRIVATE', labelStyle, CONTENT_RIGHT - 10, top + 2, 'right');
  page.drawText('Summary for legal aid', textStyles.title, MARGIN, top);
  flow.addSpace(textStyles.title.lineHeight + 6);
}

function addCase(flow: PageFlow, { caseRow }: SummaryData): void {
  const { county, newYorkRegion, newYorkCaseType, receivedOn, amountClaimedCents } = caseRow;
  const rows = keepFilledRows([
    ...listCaseDetails(caseRow),
    ['County', county],
    ['Region', newYorkRegion && REGION_LABELS[newYorkRegion]],
    ['Case type', newYorkCaseType && CASE_TYPE_LABELS[newYorkCaseType]],
    ['Paper received', t(`common.paperTypes.${caseRow.paperType}`)],
    ['Received on', receivedOn && format.date(receivedOn)],
    ['Amount claimed', amountClaimedCents === null ? null : format.amount(amountClaimedCents)],
  ]);
  addHeading(flow, 'Case details');
  addCompactTable(flow, [{ width: 130, style: textStyles.smallBold }, {}], rows);
}

function addCaseNotes(flow: PageFlow, { caseRow: { notes } }: SummaryData, rowLimit: number): void {
  if (notes === null) return;
  const lines = flow.splitLines(collapseWhitespace(notes), textStyles.small);
  addHeading(
    flow,
    'Tenant’s notes',
    lines.length > rowLimit ? 'Shortened. The rest is in the app.' : undefined,
  );
  flow.addText(lines.slice(0, rowLimit).join('\n'), textStyles.small);
}

/** A list that is too long keeps the next dates first, and then the most recent ones. */
function addDates(flow: PageFlow, { keyDates, today }: SummaryData, rowLimit: number): void {
  const pastCount = keyDates.filter(({ date }) => date < today).length;
  const startIndex = Math.max(0, Math.min(pastCount, keyDates.length - rowLimit));
  const rows = keyDates
    .slice(startIndex, startIndex + rowLimit)
    .map((keyDate) => [
      format.weekdayDate(keyDate.date) +
        (keyDate.time === null ? '' : `, ${format.time(keyDate.time)}`),
      keyDate.label,
      SOURCE_LABELS[keyDate.source],
      keyDate.confirmedWithClerk ? 'Yes' : 'No',
    ]);
  const note =
    keyDates.length === 0
      ? 'The tenant has entered no dates.'
      : 'Entered by the tenant. The app calculates no deadlines.';
  addHeading(flow, 'Dates', note + formatOmission(rows.length, keyDates.length, 'date'));
  const columns = [
    { heading: 'Date', width: 145 },
    { heading: 'What' },
    { heading: 'Source', width: 80 },
    { heading: 'Clerk confirmed', width: 80 },
  ];
  addCompactTable(flow, columns, rows);
}

function formatOmission(shownCount: number, totalCount: number, noun: string): string {
  if (shownCount === totalCount) return '';
  return ` Showing ${shownCount} of ${formatCount(totalCount, noun)}. The rest are in the app.`;
}

function addAnswers(flow: PageFlow, { content, answers }: SummaryData): void {
  const heading = 'Answers and possible defenses';
  if (!content) {
    addHeading(flow, heading, 'The app has no questions for the tenant’s state.');
    return;
  }
  const answerCount = countAnswers(content.questions, answers);
  if (answerCount === 0) {
    addHeading(flow, heading, 'The tenant has not answered the questions.');
    return;
  }

  const isComplete = answerCount === content.questions.length;
  const groups = isComplete ? matchDefenses(content, answers) : [];
  const rows = content.questions.map(({ id, text }) => {
    const answer = answers[id];
    const group = groups.find(({ question }) => question.id === id);
    const titles = group?.defenses.map(({ title }) => title).join('; ');
    return [
      text,
      answer ? ANSWER_LABELS[answer] : 'No answer',
      group ? `${STRENGTH_LABELS[group.strength]}: ${titles}` : '',
    ];
  });
  const note = isComplete
    ? 'The app matched these to the tenant’s answers. They are not legal advice, and other defenses may apply.'
    : 'The tenant has not finished the questions, so no defenses are listed.';
  addHeading(flow, heading, note);
  const columns = [
    { heading: 'Question' },
    { heading: 'Answer', width: 58, style: textStyles.smallBold },
    { heading: 'Possible defense', width: 190 },
  ];
  addCompactTable(flow, columns, rows);
}

function addRent(flow: PageFlow, { rentRecord }: SummaryData): void {
  if (!rentRecord) {
    addHeading(flow, 'Rent totals', 'The tenant has not started a rent record.');
    return;
  }
  addHeading(flow, `Rent totals, ${formatDateRange(rentRecord.entries)}`, RENT_DISCLAIMER);
  addRentTotals(flow, rentRecord, tableStyles.compact);
}

/** A list that is too long keeps the most recent dated items. */
function addTimeline(flow: PageFlow, { items }: SummaryData, rowLimit: number): void {
  const datedCount = items.filter(({ eventDate }) => eventDate !== null).length;
  const startIndex = Math.max(0, datedCount - rowLimit);
  const rows = items
    .slice(startIndex, startIndex + rowLimit)
    .map((item) => [
      formatEventDate(item.eventDate),
      item.title,
      t(`common.categories.${item.category}`),
      t(`evidence.kinds.${item.kind}`),
    ]);
  const note =
    items.length === 0
      ? 'The tenant has saved no evidence.'
      : 'The files are on the tenant’s phone.';
  addHeading(flow, 'Evidence timeline', note + formatOmission(rows.length, items.length, 'item'));
  const columns = [
    { heading: 'Date', width: 80 },
    { heading: 'Title' },
    { heading: 'Group', width: 80 },
    { heading: 'Type', width: 80 },
  ];
  addCompactTable(flow, columns, rows);
}

/** `rowLimit` shortens the dates, the case notes and the timeline. */
export function layOutSummary(data: SummaryData, rowLimit: number): PageFlow {
  const flow = new PageFlow(addHeader);
  flow.addText(
    `The tenant prepared this summary on ${format.date(data.today)}. It is not a court filing.`,
    textStyles.small,
  );
  flow.addText(
    'Give it only to a lawyer or legal aid. Do not give it to the landlord or the court.',
    textStyles.smallBold,
  );
  addCase(flow, data);
  addDates(flow, data, rowLimit);
  addAnswers(flow, data);
  addRent(flow, data);
  addTimeline(flow, data, rowLimit);
  addCaseNotes(flow, data, rowLimit);
  if (flow.missingCharacters.size > 0) {
    flow.addSpace(SECTION_GAP);
    flow.addText(MISSING_CHARACTER_NOTE, textStyles.caption);
  }
  return flow;
}
