import type { TFunction } from 'i18next';
import { object, string } from 'yup';

import type { NewYorkCaseType, NewYorkRegion, PaperType } from '@/content/types';
import { formatAmountInput, parseAmount } from '@/data/amount';
import type { CaseChanges, CaseRow } from '@/data/case/caseRepository';
import {
  convertEmptyToNull,
  createAmountSchema,
  createTextSchema,
  MAX_NOTE_LENGTH,
} from '@/data/fieldSchemas';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';

const MAX_CASE_NUMBER_LENGTH = 40;
const MAX_NAME_LENGTH = 120;

export interface CaseFormValues {
  paperType: PaperType | null;
  newYorkRegion: NewYorkRegion | null;
  newYorkCaseType: NewYorkCaseType | null;
  caseNumber: string;
  courtName: string;
  hearingDate: string | null;
  hearingTime: string | null;
  receivedOn: string | null;
  landlordName: string;
  tenantName: string;
  amountClaimed: string;
  notes: string;
}

export function createCaseSchema(t: TFunction, today: string) {
  return object({
    paperType: string().required(t('caseDetails.errors.paperType')),
    caseNumber: createTextSchema(t, MAX_CASE_NUMBER_LENGTH),
    courtName: createTextSchema(t, MAX_NAME_LENGTH),
    hearingDate: string()
      .nullable()
      .when('hearingTime', ([time], schema) =>
        time === null ? schema : schema.required(t('caseDetails.errors.hearingDate')),
      ),
    hearingTime: string().nullable(),
    receivedOn: string()
      .nullable()
      .test('not-future', t('caseDetails.errors.receivedOn'), (date) => !date || date <= today),
    landlordName: createTextSchema(t, MAX_NAME_LENGTH),
    tenantName: createTextSchema(t, MAX_NAME_LENGTH),
    amountClaimed: createAmountSchema(t),
    notes: createTextSchema(t, MAX_NOTE_LENGTH),
  });
}

export function getCaseFormValues(caseRow: CaseRow, hearing: KeyDate | null): CaseFormValues {
  const { paperType, newYorkRegion, newYorkCaseType, receivedOn, amountClaimedCents } = caseRow;
  return {
    paperType,
    newYorkRegion,
    newYorkCaseType,
    caseNumber: caseRow.caseNumber ?? '',
    courtName: caseRow.courtName ?? '',
    hearingDate: hearing?.date ?? null,
    hearingTime: hearing?.time ?? null,
    receivedOn,
    landlordName: caseRow.landlordName ?? '',
    tenantName: caseRow.tenantName ?? '',
    amountClaimed: amountClaimedCents === null ? '' : formatAmountInput(amountClaimedCents),
    notes: caseRow.notes ?? '',
  };
}

/** Takes values that passed `createCaseSchema`. */
export function getCaseChanges(values: CaseFormValues): CaseChanges {
  const { paperType, newYorkRegion, newYorkCaseType, receivedOn } = values;
  return {
    paperType,
    newYorkRegion,
    newYorkCaseType,
    receivedOn,
    caseNumber: convertEmptyToNull(values.caseNumber),
    courtName: convertEmptyToNull(values.courtName),
    landlordName: convertEmptyToNull(values.landlordName),
    tenantName: convertEmptyToNull(values.tenantName),
    amountClaimedCents: parseAmount(values.amountClaimed).cents ?? null,
    notes: convertEmptyToNull(values.notes),
  };
}
