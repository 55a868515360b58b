import { useLocalSearchParams } from 'expo-router';
import { object, string } from 'yup';

import { useEvidenceItem } from '@/data/evidence/evidenceHooks';
import { usePacketMutation, useSelectedIds } from '@/data/packet/packetHooks';
import { moveExhibit } from '@/data/packet/packetRepository';
import { useI18n } from '@/i18n/useI18n';
import { SaveButton } from '@/ui/form/SaveButton';
import { FormTextField } from '@/ui/form/TextField';
import { useSaveForm } from '@/ui/form/useSaveForm';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { Heading } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useCloseScreen } from '@/ui/useCloseScreen';

/** Moves an exhibit any distance in one step. */
export function MoveExhibitScreen() {
  const { t } = useI18n();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useEvidenceItem(id);
  const selectedIds = useSelectedIds();
  const saveMove = usePacketMutation(moveExhibit);
  const rangeMessage = t('packet.move.range', { max: selectedIds.length });
  const isInRange = (text = '') =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= selectedIds.length;

  const { form, saveState } = useSaveForm({
    schema: object({ number: string().trim().test('range', rangeMessage, isInRange) }),
    defaultValues: { number: '' },
    save: ({ number }) => saveMove(id, Number(number) - 1),
    onSaved: () => {
      showToast(t('packet.move.saved'));
      closeScreen();
    },
  });
  if (!item || !selectedIds.includes(id)) return <NotFoundScreen />;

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
