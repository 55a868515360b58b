import { getRentTotals } from '@/data/rent/getRentTotals';
import { RENT_KINDS, type RentEntry } from '@/data/rent/rentRepository';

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

/** Adds the three totals beside the amount claimed. */
export function addRentTotals(
  flow: PageFlow,
  entries: RentEntry[],
  amountClaimedCents: number | null,
  style: TableStyle,
): void {
  const totals = getRentTotals(entries);
  const cells = RENT_KINDS.map((kind) => ({
    heading: t(`rent.kinds.${kind}`),
    cents: totals[kind],
  }));
  if (amountClaimedCents !== null)
    cells.push({ heading: 'Landlord claims', cents: amountClaimedCents });
  const columns = cells.map(({ heading }) => ({ heading }));
  addTable(flow, columns, [cells.map(({ cents }) => format.amount(cents))], style);
}

function formatDateRange(entries: RentEntry[]): string {
  const dates = [entries[0], entries.at(-1)].flatMap((entry) =>
    entry ? format.date(entry.date) : [],
  );
  return [...new Set(dates)].join(' to ');
}

interface RentRecord {
  /** Oldest first. */
  entries: RentEntry[];
  amountClaimedCents: number | null;
  /** Only the items that are in the packet, so that no other receipt is mentioned. */
  exhibitNumbersByItemId: Map<string | null, number>;
}

export function createRentExhibit(
  { entries, amountClaimedCents, exhibitNumbersByItemId }: RentRecord,
  number: number,
): Exhibit {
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
  addRentTotals(flow, entries, amountClaimedCents, {
    ...tableStyles.regular,
    cell: textStyles.heading,
  });
  flow.addSpace(22);
  flow.addText('Entries', textStyles.heading);

  const rows = entries.map(({ kind, date, amountCents, method, receiptItemId }) => {
    const receiptNumber = exhibitNumbersByItemId.get(receiptItemId);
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
