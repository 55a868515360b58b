import { type PaperType, STATE_CODES } from '@/content/types';
import type { Database } from '@/platform/storageServices';
import { answers, cases, completedSteps } from '@/storage/schema';

export const CASE_STATES = [...STATE_CODES, 'OTHER'] as const;
export type CaseState = (typeof CASE_STATES)[number];

/** The case at any step of the start flow. */
export type CaseRow = typeof cases.$inferSelect;

/** The case after the start flow. */
export type Case = CaseRow & { state: CaseState; paperType: PaperType };

export type CaseChanges = Partial<
  Omit<CaseRow, 'id' | 'state' | 'disclaimerAcceptedAt' | 'createdAt' | 'updatedAt'>
>;

export function findCase(db: Database): CaseRow | null {
  return db.select().from(cases).all()[0] ?? null;
}

export function getCaseRow(db: Database): CaseRow {
  const row = findCase(db);
  if (!row) throw new Error('The case row is missing; the disclaimer was not accepted');
  return row;
}

export function getCase(db: Database): Case {
  const { state, paperType, ...row } = getCaseRow(db);
  if (state === null || paperType === null) {
    throw new Error(
      `The start flow is unfinished: state ${String(state)}, paperType ${String(paperType)}`,
    );
  }
  return { ...row, state, paperType };
}

/** Creates the case, unless it exists. */
export function acceptDisclaimer(db: Database, caseId: string, nowMs: number): void {
  if (findCase(db)) return;
  db.insert(cases)
    .values({ id: caseId, disclaimerAcceptedAt: nowMs, createdAt: nowMs, updatedAt: nowMs })
    .run();
}

/**
 * A new `paperType` clears the completed steps. Otherwise the Answer ticked for one summons would
 * hide the urgent card of a later one.
 */
export function updateCase(db: Database, changes: CaseChanges, nowMs: number): void {
  const isNewPaper =
    changes.paperType !== undefined && changes.paperType !== getCaseRow(db).paperType;
  db.transaction((transaction) => {
    if (isNewPaper) transaction.delete(completedSteps).run();
    transaction
      .update(cases)
      .set({ ...changes, updatedAt: nowMs })
      .run();
  });
}

/** Also clears what only applied to the previous state. Dates and evidence are kept. */
export function changeState(db: Database, state: CaseState, nowMs: number): void {
  if (getCaseRow(db).state === state) return;
  db.transaction((transaction) => {
    transaction.delete(answers).run();
    transaction.delete(completedSteps).run();
    transaction
      .update(cases)
      .set({ state, county: null, newYorkRegion: null, newYorkCaseType: null, updatedAt: nowMs })
      .run();
  });
}
