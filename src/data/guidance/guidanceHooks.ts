import { eq } from 'drizzle-orm';

import type { Guidance } from '@/content/types';
import { useServices } from '@/platform/useServices';
import { completedSteps } from '@/storage/schema';

import { useCase, useStateContent } from '../case/caseHooks';
import { getCaseRow } from '../case/caseRepository';
import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { selectGuidance } from './selectGuidance';

/** Returns null for an unlisted state. */
export function useGuidance(): Guidance | null {
  const caseDetails = useCase();
  const content = useStateContent();
  return content && selectGuidance(content.guidance, caseDetails);
}

export function useCompletedStepIds(): string[] {
  return useDatabaseQuery(['completedSteps'], (db) =>
    db
      .select()
      .from(completedSteps)
      .all()
      .map(({ stepId }) => stepId),
  );
}

export function useSetStepCompleted() {
  const { clock } = useServices();
  return useDatabaseMutation(
    ['completedSteps'],
    (db, { stepId, isCompleted }: { stepId: string; isCompleted: boolean }) => {
      if (isCompleted) {
        db.insert(completedSteps)
          .values({ caseId: getCaseRow(db).id, stepId, completedAt: clock.getTimeMs() })
          .onConflictDoNothing()
          .run();
      } else {
        db.delete(completedSteps).where(eq(completedSteps.stepId, stepId)).run();
      }
    },
  );
}
