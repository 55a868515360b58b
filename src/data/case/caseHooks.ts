import { getStateContent } from '@/content/loadContent';
import type { StateContent } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import {
  acceptDisclaimer,
  type CaseChanges,
  type CaseState,
  changeState,
  findCase,
  getCase,
  updateCase,
} from './caseRepository';

/** For screens that also show during the start flow. */
export function useCaseRow() {
  return useDatabaseQuery(['case', 'row'], findCase);
}

export function useCase() {
  return useDatabaseQuery(['case', 'complete'], getCase);
}

/** Returns null for an unlisted state, and before a state is chosen. */
export function useStateContent(): StateContent | null {
  const { language } = useI18n();
  const state = useCaseRow()?.state ?? 'OTHER';
  return state === 'OTHER' ? null : getStateContent(state, language);
}

export function useAcceptDisclaimer() {
  const { cipher, clock } = useServices();
  return useDatabaseMutation(['case'], (db) =>
    acceptDisclaimer(db, cipher.createUuid(), clock.getTimeMs()),
  );
}

export function useChangeState() {
  const { clock } = useServices();
  return useDatabaseMutation(['case', 'answers', 'completedSteps'], (db, state: CaseState) =>
    changeState(db, state, clock.getTimeMs()),
  );
}

export function useUpdateCase() {
  const { clock } = useServices();
  return useDatabaseMutation(['case', 'completedSteps'], (db, changes: CaseChanges) =>
    updateCase(db, changes, clock.getTimeMs()),
  );
}
