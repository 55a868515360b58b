import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useToday } from '@/data/calendarDate';
import { deleteKeyDate, type KeyDateProblem, saveKeyDate } from '@/data/key-dates/keyDateCommands';
import { useKeyDateCommand, useReminderObstacle } from '@/data/key-dates/keyDatesHooks';
import { REMINDER_LEAD_DAYS } from '@/data/key-dates/reminders';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FormChoiceField } from '@/ui/form/FormChoiceField';
import { FormDateTimeField } from '@/ui/form/FormDateTimeField';
import { SaveButton } from '@/ui/form/SaveButton';
import { FormTextField } from '@/ui/form/TextField';
import { useSaveForm } from '@/ui/form/useSaveForm';
import { ReminderNotice } from '@/ui/ReminderNotice';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';
import { useAction } from '@/ui/useAction';
import { useConfirm } from '@/ui/useConfirm';
import { useProblemDialog } from '@/ui/useProblemDialog';

import { createDateSchema, type DateFormValues, getKeyDateInput } from './dateFormValues';
import { DateSwitches } from './DateSwitches';

const SOURCES = ['papers', 'clerk', 'other'] as const;

export function DateForm({
  title,
  defaultValues,
}: {
  title: string;
  defaultValues: DateFormValues;
}) {
  const { t } = useI18n();
  const router = useRouter();
  const confirm = useConfirm();
  const showToast = useToast();
  const showProblems = useProblemDialog();
  const runSave = useKeyDateCommand(saveKeyDate);
  const runDelete = useKeyDateCommand(deleteKeyDate);
  const today = useToday();

  async function closeForm(problems: KeyDateProblem[], message: string) {
    await showProblems(problems.map((problem) => t(`dates.problems.${problem}`)));
    showToast(message);
    router.back();
  }

  const { form, saveState, allowLeaving } = useSaveForm({
    schema: createDateSchema(t),
    defaultValues,
    save: (values) => runSave(getKeyDateInput(values)),
    onSaved: (problems) => closeForm(problems, t('dates.saved')),
  });
  const { control, setValue } = form;
  const [date, time, leadDays] = useWatch({ control, name: ['date', 'time', 'reminderLeadDays'] });
  const reminderObstacle = useReminderObstacle(date, leadDays);

  // The clerk confirmed the stored date and time, not a changed one.
  useEffect(() => {
    const isChanged = date !== defaultValues.date || time !== defaultValues.time;
    if (defaultValues.id !== undefined && isChanged) setValue('confirmedWithClerk', false);
  }, [date, time, defaultValues, setValue]);

  const deleteDate = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('dates.delete.title'),
      message: t('dates.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const problems = await runDelete(id);
    allowLeaving();
    await closeForm(problems, t('dates.delete.done'));
  }, t('common.deleteFailed'));

  const { id } = defaultValues;
  return (
    <Screen
      title={title}
      footer={<SaveButton label={t('dates.form.save')} saveState={saveState} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('dates.form.label')}
        placeholder={t('dates.form.labelExample')}
      />
      <FormDateTimeField control={control} name="date" mode="date" label={t('dates.form.date')} />
      {date !== null && date < today && <Banner message={t('dates.form.pastDate')} isAnnounced />}
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        label={t('dates.form.time')}
        isOptional
      />
      <FormChoiceField
        control={control}
        name="source"
        variant="segmented"
        label={t('dates.form.source')}
        choices={SOURCES.map((value) => ({ value, label: t(`dates.sources.${value}`) }))}
      />
      <FormChoiceField
        control={control}
        name="reminderLeadDays"
        variant="segmented"
        label={t('dates.form.reminder')}
        hint={t('dates.form.reminderHint')}
        choices={REMINDER_LEAD_DAYS.map((count) => ({
          value: count,
          label: count === 0 ? t('dates.form.noReminder') : t('dates.form.leadDays', { count }),
        }))}
      />
      <ReminderNotice obstacle={reminderObstacle} />
      <DateSwitches control={control} />
      {id !== undefined && (
        <Button
          label={t('dates.delete.action')}
          icon={Trash}
          variant="danger"
          onPress={() => deleteDate(id)}
        />
      )}
    </Screen>
  );
}
