import { useToday } from '@/data/calendarDate';
import { useUpdateCase } from '@/data/case/caseHooks';
import { getCaseRow } from '@/data/case/caseRepository';
import { useDatabaseQuery } from '@/data/databaseHooks';
import { saveHearing } from '@/data/key-dates/keyDateCommands';
import { useHearing, useKeyDateCommand } from '@/data/key-dates/keyDatesHooks';
import { useI18n } from '@/i18n/useI18n';
import { useSaveForm } from '@/ui/form/useSaveForm';
import { useProblemDialog } from '@/ui/useProblemDialog';

import { createCaseSchema, getCaseChanges, getCaseFormValues } from './caseFormValues';

export function useCaseForm(onSaved: () => Promise<void> | void) {
  const { t } = useI18n();
  const caseRow = useDatabaseQuery(['case', 'form'], getCaseRow);
  const updateCase = useUpdateCase();
  const runSaveHearing = useKeyDateCommand(saveHearing);
  const showProblems = useProblemDialog();

  return useSaveForm({
    schema: createCaseSchema(t, useToday()),
    defaultValues: getCaseFormValues(caseRow, useHearing()),
    async save(values) {
      await updateCase(getCaseChanges(values));
      const problems = await runSaveHearing({ date: values.hearingDate, time: values.hearingTime });
      await showProblems(problems.map((problem) => t(`dates.problems.${problem}`)));
    },
    onSaved,
  });
}
