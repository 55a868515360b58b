import { listEvidenceItems } from '@/data/evidence/evidenceRepository';
import { insertRentEntry, type PaymentMethod, type RentKind } from '@/data/rent/rentRepository';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { CaseStorage } from '@/storage/openCaseStorage';

const MONTHLY_RENT_CENTS = 95_000;

const ENTRIES: { kind: RentKind; date: string; method?: PaymentMethod; receiptTitle?: string }[] = [
  { kind: 'due', date: '2026-10-01' },
  { kind: 'paid', date: '2026-10-01', method: 'cash' },
  { kind: 'due', date: '2026-11-01' },
  { kind: 'paid', date: '2026-11-02', method: 'online', receiptTitle: 'Bank statement' },
  { kind: 'due', date: '2026-12-01' },
  { kind: 'paid', date: '2026-12-01', method: 'money_order', receiptTitle: 'December receipt' },
  { kind: 'due', date: '2027-01-01' },
  {
    kind: 'refused',
    date: '2027-01-04',
    method: 'money_order',
    receiptTitle: 'Texts offering rent',
  },
];

/** Adds four months of rent. It runs after `addSampleEvidence`, whose items are the receipts. */
export function addSampleRent(
  { cipher, clock }: Pick<PlatformServices, 'cipher' | 'clock'>,
  { db }: CaseStorage,
): void {
  const items = listEvidenceItems(db);
  for (const { kind, date, method = null, receiptTitle } of ENTRIES) {
    insertRentEntry(db, {
      id: cipher.createUuid(),
      kind,
      date,
      amountCents: MONTHLY_RENT_CENTS,
      method,
      receiptItemId: items.find(({ title }) => title === receiptTitle)?.id ?? null,
      addedAt: clock.getTimeMs(),
    });
  }
}
