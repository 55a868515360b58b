import type { TFunction } from 'i18next';
import { object, string } from 'yup';

import { formatAmountInput, parseAmount } from '@/data/amount';
import { createAmountSchema } from '@/data/fieldSchemas';
import { PAYMENT_METHODS, RENT_KINDS, type RentDetails } from '@/data/rent/rentRepository';

export interface RentFormValues extends Omit<RentDetails, 'date' | 'amountCents'> {
  date: string | null;
  amount: string;
}

export const EMPTY_RENT_FORM: RentFormValues = {
  kind: 'due',
  date: null,
  amount: '',
  method: null,
  receiptItemId: null,
};

export function createRentSchema(t: TFunction, today: string) {
  return object({
    kind: string().oneOf(RENT_KINDS).required(),
    date: string()
      .required(t('rent.form.dateRequired'))
      .when('kind', ([kind], schema) =>
        kind === 'due'
          ? schema
          : schema.test('past', t('rent.form.dateInFuture'), (date) => !date || date <= today),
      ),
    amount: createAmountSchema(t, t('rent.form.amountRequired')),
    method: string().oneOf(PAYMENT_METHODS).nullable().defined(),
    receiptItemId: string().nullable().defined(),
  });
}

export function convertToRentForm({
  kind,
  date,
  amountCents,
  method,
  receiptItemId,
}: RentDetails): RentFormValues {
  return { kind, date, amount: formatAmountInput(amountCents), method, receiptItemId };
}

/** Takes validated `values`. Rent due has no method and no receipt. */
export function convertToRentDetails({
  kind,
  date,
  amount,
  method,
  receiptItemId,
}: RentFormValues): RentDetails {
  const { cents } = parseAmount(amount);
  if (date === null || cents === undefined) throw new Error('date or amount was not validated');
  const payment =
    kind === 'due' ? { method: null, receiptItemId: null } : { method, receiptItemId };
  return { kind, date, amountCents: cents, ...payment };
}
