import type { Case } from '@/data/case/caseRepository';

import { MISSING_CHARACTER_MARK } from '../pdf/textLayout';
import { english } from './documentStyle';

/** The tenant writes on this line when no name is stored. */
const NAME_LINE = '_'.repeat(44);

export const MISSING_CHARACTER_NOTE = `${MISSING_CHARACTER_MARK} stands for a character that could not be printed.`;

export type DetailRow = [label: string, value: string | null];

export function keepFilledRows(rows: DetailRow[]): string[][] {
  return rows.flatMap(([label, value]) => (value === null ? [] : [[label, value]]));
}

/** Lists the details that are also printed on the court papers. */
export function listCaseDetails(caseRow: Case): DetailRow[] {
  return [
    ['Prepared by (tenant)', caseRow.tenantName ?? NAME_LINE],
    ['Landlord', caseRow.landlordName],
    ['Court', caseRow.courtName],
    ['Case number', caseRow.caseNumber],
    ['State', caseRow.state === 'OTHER' ? null : english.t(`common.states.${caseRow.state}`)],
  ];
}
