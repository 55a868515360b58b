import type { Case } from '@/data/case/caseRepository';
import { formatKeyDateTime } from '@/data/key-dates/formatKeyDateTime';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';

import { addTable, type Column } from '../pdf/addTable';
import { PageFlow } from '../pdf/PageFlow';
import { keepFilledRows, listCaseDetails, MISSING_CHARACTER_NOTE } from './caseDetails';
import { english, tableStyles, textStyles } from './documentStyle';
import type { ExhibitHeading } from './Exhibit';

const COVER_TOP_SPACE = 96;

const COVER_COLUMNS: Column[] = [{ width: 160, style: textStyles.bodyBold }, {}];
const INDEX_COLUMNS: Column[] = [
  { heading: 'Exhibit', width: 52, style: textStyles.bodyBold },
  { heading: 'Title' },
  { heading: 'Type', width: 100 },
  { heading: 'Date', width: 100 },
  { heading: 'Page', width: 34, align: 'right' },
];

export interface CoverDetails {
  caseRow: Case;
  hearing: KeyDate | null;
  preparedOn: string;
  hasMissingCharacters: boolean;
}

export interface IndexEntry {
  heading: ExhibitHeading;
  pageCount: number;
}

function formatExhibitRange(entries: IndexEntry[]): string {
  const numbers = entries.map(({ heading }) => heading.number);
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  return first === last ? `Exhibit ${first}` : `Exhibits ${first} to ${last}`;
}

/** Has no caption, party titles or signature block, so that it does not look like a filing. */
export function createCover(
  details: CoverDetails,
  entries: IndexEntry[],
  volumeLabel: string | null,
): PageFlow {
  const { caseRow, hearing, preparedOn } = details;
  const flow = new PageFlow();
  flow.addSpace(COVER_TOP_SPACE);
  flow.addText('Tenant’s exhibits', textStyles.coverTitle);
  flow.addText(
    [volumeLabel, formatExhibitRange(entries)].filter(Boolean).join('  ·  '),
    textStyles.lead,
  );
  flow.addSpace(28);
  flow.addRule(1.5, 0);
  const rows = keepFilledRows([
    ...listCaseDetails(caseRow),
    ['Hearing', hearing && formatKeyDateTime(hearing, english)],
    ['Prepared on', english.format.date(preparedOn)],
  ]);
  addTable(flow, COVER_COLUMNS, rows, { ...tableStyles.regular, rowPadding: 10 });
  flow.addSpace(28);
  flow.addText('The tenant prepared this packet. It is not a court filing.', textStyles.bodyBold);
  flow.addText(
    'The tenant entered the details above and the title and date of each exhibit. Photos and documents are copies, scaled to fit the page.',
    textStyles.body,
  );
  if (details.hasMissingCharacters || flow.missingCharacters.size > 0) {
    flow.addText(MISSING_CHARACTER_NOTE, textStyles.body);
  }
  return flow;
}

function layOutIndex(entries: IndexEntry[], firstPageNumber: number): PageFlow {
  const flow = new PageFlow((headerFlow) => {
    headerFlow.addSpace(12);
    headerFlow.addText('Index of exhibits', textStyles.title);
    headerFlow.addSpace(12);
  });
  let nextPageNumber = firstPageNumber;
  const rows = entries.map(({ heading, pageCount }) => {
    const pageNumber = nextPageNumber;
    nextPageNumber += pageCount;
    return [
      String(heading.number),
      heading.title,
      heading.kindLabel,
      heading.dateLabel,
      String(pageNumber),
    ];
  });
  addTable(flow, INDEX_COLUMNS, rows, tableStyles.regular);
  return flow;
}

export function createIndex(entries: IndexEntry[], coverPageCount: number): PageFlow {
  // The page numbers depend on the length of the index, which does not depend on them.
  const indexPageCount = layOutIndex(entries, 0).pages.length;
  return layOutIndex(entries, coverPageCount + indexPageCount + 1);
}
