import { useLocalSearchParams, useRouter } from 'expo-router';
import { object, string } from 'yup';

import { useI18n } from '@/i18n/useI18n';
import { SaveButton } from '@/ui/form/SaveButton';
import { FormTextField } from '@/ui/form/TextField';
import { useSaveForm } from '@/ui/form/useSaveForm';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { Heading } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

import { moveItem } from './packetDraft';
import { usePacket } from './usePacket';

/** Moves an exhibit any distance in one step. */
export function MoveExhibitScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const showToast = useToast();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { selectedItems, updateDraft } = usePacket();
  const item = selectedItems.find((selectedItem) => selectedItem.id === id);
  const rangeMessage = t('packet.move.range', { max: selectedItems.length });
  const isInRange = (text = '') =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= selectedItems.length;

  const { form, saveState } = useSaveForm({
    schema: object({ number: string().trim().test('range', rangeMessage, isInRange) }),
    defaultValues: { number: '' },
    save: ({ number }) =>
      updateDraft(() => ({ orderedIds: moveItem(selectedItems, id, Number(number) - 1) })),
    onSaved: () => {
      showToast(t('packet.move.saved'));
      router.back();
    },
  });
  if (!item) return <NotFoundScreen />;

  return (
    <Screen
      title={t('packet.move.title')}
      footer={<SaveButton label={t('packet.move.save')} saveState={saveState} />}
    >
      <Heading variant="title">{item.title}</Heading>
      <FormTextField
        control={form.control}
        name="number"
        label={t('packet.move.number')}
        hint={form.formState.errors.number ? undefined : rangeMessage}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={saveState.submit}
      />
    </Screen>
  );
}
