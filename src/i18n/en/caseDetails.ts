export const caseDetails = {};
