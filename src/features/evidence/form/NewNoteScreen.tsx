import { useI18n } from '@/i18n/useI18n';

import { useCategoryParam } from '../useCategoryParam';
import { EvidenceForm } from './EvidenceForm';

export function NewNoteScreen() {
  const { t } = useI18n();
  const category = useCategoryParam();
  return (
    <EvidenceForm
      screenTitle={t('evidence.form.newNoteTitle')}
      item={null}
      initialValues={{ title: '', category, eventDate: null, description: '', noteText: '' }}
    />
  );
}
