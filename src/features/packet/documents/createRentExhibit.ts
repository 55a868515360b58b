import { getCase } from '@/data/case/caseRepository';
import {
  getRentTotals,
  listRentEntries,
  RENT_KINDS,
  type RentEntry,
  type RentTotals,
} from '@/data/rent/rentRepository';
import type { Database } from '@/platform/storageServices';

import { addTable, type Column, type TableStyle } from '../pdf/addTable';
import type { PageFlow } from '../pdf/PageFlow';
import { english, tableStyles, textStyles } from './documentStyle';
import { createExhibit, type Exhibit } from './Exhibit';

const { t, format } = english;

const ENTRY_COLUMNS: Column[] = [
  { heading: 'Date', width: 80 },
  { heading: 'Due', width: 86, align: 'right' },
  { heading: 'Paid', width: 86, align: 'right' },
  { heading: 'Offered but refused', width: 110, align: 'right' },
  // Separates the right-aligned amounts from the text that follows them.
  { width: 14 },
  { heading: 'Method' },
  { heading: 'Proof', width: 64 },
];
const ENTRY_TABLE_STYLE: TableStyle = {
  ...tableStyles.regular,
  cell: { ...textStyles.body, size: 10, lineHeight: 13 },
};

export const RENT_DISCLAIMER =
  'This is the tenant’s own record. The tenant entered each date and amount.';

export interface RentRecord {
  /** Oldest first. */
  entries: RentEntry[];
  totals: RentTotals;
  amountClaimedCents: number | null;
}

/** Returns null while the record has no entry. */
export function readRentRecord(db: Database): RentRecord | null {
  const entries = listRentEntries(db);
  if (entries.length === 0) return null;
  return { entries, totals: getRentTotals(db), amountClaimedCents: getCase(db).amountClaimedCents };
}

/** Adds the three totals beside the amount claimed. */
export function addRentTotals(
  flow: PageFlow,
  { totals, amountClaimedCents }: RentRecord,
  style: TableStyle,
): void {
  const cells = RENT_KINDS.map((kind) => ({
    heading: t(`rent.kinds.${kind}`),
    cents: totals[kind],
  }));
  if (amountClaimedCents !== null)
    cells.push({ heading: 'Landlord claims', cents: amountClaimedCents });
  const columns = cells.map(({ heading }) => ({ heading }));
  addTable(flow, columns, [cells.map(({ cents }) => format.amount(cents))], style);
}

export function formatDateRange(entries: RentEntry[]): string {
  const dates = [entries[0], entries.at(-1)].flatMap((entry) =>
    entry ? format.date(entry.date) : [],
  );
  return [...new Set(dates)].join(' to ');
}

/** `exhibitNumbersByItemId` has only the packet's items, so that no other receipt is mentioned. */
export function createRentExhibit(
  record: RentRecord,
  number: number,
  exhibitNumbersByItemId: Map<string, number>,
): Exhibit {
  const { entries } = record;
  const exhibit = createExhibit({
    number,
    title: 'Rent record',
    kindLabel: 'Tenant’s record',
    dateLabel: formatDateRange(entries),
  });
  const { flow } = exhibit;
  flow.addSpace(6);
  flow.addText(RENT_DISCLAIMER, textStyles.body);
  flow.addSpace(16);
  flow.addText('Totals', textStyles.heading);
  addRentTotals(flow, record, {
    ...tableStyles.regular,
    cell: textStyles.heading,
  });
  flow.addSpace(22);
  flow.addText('Entries', textStyles.heading);

  const rows = entries.map(({ kind, date, amountCents, method, receiptItemId }) => {
    const receiptNumber =
      receiptItemId === null ? undefined : exhibitNumbersByItemId.get(receiptItemId);
    return [
      format.date(date),
      ...RENT_KINDS.map((columnKind) => (columnKind === kind ? format.amount(amountCents) : '')),
      '',
      method === null ? '' : t(`rent.methods.${method}`),
      receiptNumber === undefined ? '' : `Exhibit ${receiptNumber}`,
    ];
  });
  addTable(flow, ENTRY_COLUMNS, rows, ENTRY_TABLE_STYLE);
  return exhibit;
}
