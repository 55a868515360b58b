import type { RentDetails, RentKind } from './rentRepository';

/** Integer cents. There is no balance, because what is owed is a legal conclusion. */
export function getRentTotals(entries: RentDetails[]): Record<RentKind, number> {
  const totals = { due: 0, paid: 0, refused: 0 };
  for (const { kind, amountCents } of entries) totals[kind] += amountCents;
  return totals;
}
