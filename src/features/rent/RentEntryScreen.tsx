import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useToday } from '@/data/calendarDate';
import { useDeleteRentEntry, useRentEntry, useSaveRentEntry } from '@/data/rent/rentHooks';
import { RENT_KINDS } from '@/data/rent/rentRepository';
import { useI18n } from '@/i18n/useI18n';
import { LinkButton } from '@/ui/Button';
import { FormChoiceField } from '@/ui/form/FormChoiceField';
import { FormDateTimeField } from '@/ui/form/FormDateTimeField';
import { SaveButton } from '@/ui/form/SaveButton';
import { FormTextField } from '@/ui/form/TextField';
import { useSaveForm } from '@/ui/form/useSaveForm';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';
import { useAction } from '@/ui/useAction';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useConfirm } from '@/ui/useConfirm';

import { MethodField } from './MethodField';
import { ReceiptField } from './ReceiptField';
import {
  convertToRentDetails,
  convertToRentForm,
  createRentSchema,
  EMPTY_RENT_FORM,
  type RentFormValues,
} from './rentForm';

function RentEntryForm({
  id,
  defaultValues,
}: {
  id: string | null;
  defaultValues: RentFormValues;
}) {
  const { t } = useI18n();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const confirm = useConfirm();
  const saveEntry = useSaveRentEntry(id);
  const deleteEntry = useDeleteRentEntry();

  function closeForm(message: string) {
    showToast(message);
    closeScreen();
  }

  const { form, saveState, allowLeaving } = useSaveForm({
    schema: createRentSchema(t, useToday()),
    defaultValues,
    save: (values) => saveEntry(convertToRentDetails(values)),
    onSaved: () => closeForm(t('rent.form.saved')),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const confirmDeletion = useAction(async (entryId: string) => {
    const isConfirmed = await confirm({
      title: t('rent.form.deleteTitle'),
      message: t('rent.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEntry(entryId);
    allowLeaving();
    closeForm(t('rent.form.deleted'));
  }, t('common.deleteFailed'));

  return (
    <Screen
      title={t(id === null ? 'rent.form.addTitle' : 'rent.form.editTitle')}
      footer={<SaveButton label={t('rent.form.save')} saveState={saveState} />}
    >
      <FormChoiceField
        control={control}
        name="kind"
        variant="radio"
        label={t('rent.form.kind')}
        choices={RENT_KINDS.map((value) => ({ value, label: t(`rent.form.kinds.${value}`) }))}
      />
      <FormDateTimeField control={control} name="date" mode="date" label={t('rent.form.date')} />
      <FormTextField
        control={control}
        name="amount"
        label={t('rent.form.amount')}
        inputMode="decimal"
      />
      {kind !== 'due' && (
        <>
          <MethodField control={control} />
          <ReceiptField control={control} />
        </>
      )}
      {id !== null && (
        <LinkButton
          label={t('rent.form.delete')}
          icon={Trash}
          color="danger"
          onPress={() => confirmDeletion(id)}
        />
      )}
    </Screen>
  );
}

/** Edits the entry `id`, or adds one. `repeatId` and `date` prefill it from a suggestion. */
export function RentEntryScreen() {
  const {
    id = null,
    repeatId = null,
    date = '',
  } = useLocalSearchParams<{ id?: string; repeatId?: string; date?: string }>();
  // The first value is kept, so that the form stays while it closes after a deletion.
  const [entry] = useState(useRentEntry(id ?? repeatId));

  if (id !== null) {
    if (!entry) return <NotFoundScreen />;
    return <RentEntryForm id={id} defaultValues={convertToRentForm(entry)} />;
  }
  const defaultValues = entry
    ? { ...convertToRentForm(entry), date: DateTime.fromISO(date).toISODate(), receiptItemId: null }
    : EMPTY_RENT_FORM;
  return <RentEntryForm id={null} defaultValues={defaultValues} />;
}
