import type { Defense, Question, StateContent } from '@/content/types';

import type { AnswersByQuestionId } from './answersRepository';

export type MatchStrength = 'may_apply' | 'worth_asking';

/** The defenses that one answer raised. */
export interface DefenseGroup {
  question: Question;
  strength: MatchStrength;
  defenses: Defense[];
}

export function countAnswers(questions: Question[], answers: AnswersByQuestionId): number {
  return questions.filter(({ id }) => answers[id] !== undefined).length;
}

/**
 * Groups the raised defenses by question, `may_apply` first. A defense with several triggers is
 * listed once, in its strongest group.
 */
export function matchDefenses(
  { questions, defenses }: Pick<StateContent, 'questions' | 'defenses'>,
  answers: AnswersByQuestionId,
): DefenseGroup[] {
  const definiteQuestions = questions.filter(
    ({ id }) => answers[id] === 'yes' || answers[id] === 'no',
  );
  const unsureQuestions = questions.filter(({ id }) => answers[id] === 'unsure');

  const groups: DefenseGroup[] = [];
  let remainingDefenses = defenses;
  for (const question of [...definiteQuestions, ...unsureQuestions]) {
    const answer = answers[question.id];
    const raisedDefenses = remainingDefenses.filter(({ triggers }) =>
      triggers.some(
        (trigger) =>
          trigger.questionId === question.id && (answer === 'unsure' || answer === trigger.answer),
      ),
    );
    if (raisedDefenses.length === 0) continue;
    groups.push({
      question,
      strength: answer === 'unsure' ? 'worth_asking' : 'may_apply',
      defenses: raisedDefenses,
    });
    remainingDefenses = remainingDefenses.filter((defense) => !raisedDefenses.includes(defense));
  }
  return groups;
}
