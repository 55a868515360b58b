import { useServices } from '@/platform/useServices';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { type Answer, getAnswers, saveAnswer } from './answersRepository';

export function useAnswers() {
  return useDatabaseQuery(['answers'], getAnswers);
}

export function useSaveAnswer() {
  const { clock } = useServices();
  return useDatabaseMutation(['answers'], (db, input: { questionId: string; answer: Answer }) =>
    saveAnswer(db, input.questionId, input.answer, clock.getTimeMs()),
  );
}
