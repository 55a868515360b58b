import type { caseDetails as english } from '../en/caseDetails';

export const caseDetails: typeof english = {};
