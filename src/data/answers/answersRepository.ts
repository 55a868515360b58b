import { notInArray } from 'drizzle-orm';

import { getStateContent } from '@/content/loadContent';
import type { Database } from '@/platform/storageServices';
import { answers } from '@/storage/schema';

import { findCase, getCaseRow } from '../case/caseRepository';

export type Answer = (typeof answers.$inferSelect)['answer'];
export type AnswersByQuestionId = Partial<Record<string, Answer>>;

export function getAnswers(db: Database): AnswersByQuestionId {
  const rows = db.select().from(answers).all();
  return Object.fromEntries(rows.map((row) => [row.questionId, row.answer]));
}

export function saveAnswer(
  db: Database,
  questionId: string,
  answer: Answer,
  answeredAt: number,
): void {
  db.insert(answers)
    .values({ caseId: getCaseRow(db).id, questionId, answer, answeredAt })
    .onConflictDoUpdate({
      target: [answers.caseId, answers.questionId],
      set: { answer, answeredAt },
    })
    .run();
}

/** Deletes the answers to questions that the bundled content no longer has. */
export function deleteObsoleteAnswers(db: Database): void {
  const state = findCase(db)?.state ?? 'OTHER';
  if (state === 'OTHER') return;
  const questionIds = getStateContent(state, 'en').questions.map(({ id }) => id);
  db.delete(answers).where(notInArray(answers.questionId, questionIds)).run();
}
