import { convertToFormValues } from '@/data/evidence/evidenceForm';
import { useI18n } from '@/i18n/useI18n';
import { NotFoundScreen } from '@/ui/NotFoundScreen';

import { useItemParam } from '../useItemParam';
import { EvidenceForm } from './EvidenceForm';

export function EditEvidenceScreen() {
  const { t } = useI18n();
  const item = useItemParam();
  if (!item) return <NotFoundScreen />;

  const isNote = item.kind === 'note';
  return (
    <EvidenceForm
      screenTitle={t(isNote ? 'evidence.form.editNoteTitle' : 'evidence.form.editTitle')}
      item={item}
      initialValues={convertToFormValues(item)}
    />
  );
}
