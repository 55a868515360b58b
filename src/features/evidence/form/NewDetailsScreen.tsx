import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { convertToFormValues } from '@/data/evidence/evidenceForm';
import { hasDefaultTitle } from '@/data/evidence/defaultTitle';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { NotFoundScreen } from '@/ui/NotFoundScreen';

import { useItemParam } from '../useItemParam';
import { EvidenceForm } from './EvidenceForm';

/** Follows an import. The file is stored already, so leaving this form cannot lose it. */
export function NewDetailsScreen() {
  const { t } = useI18n();
  const item = useItemParam();
  if (!item) return <NotFoundScreen />;

  return (
    <EvidenceForm
      screenTitle={t('evidence.form.newTitle')}
      item={item}
      initialValues={{
        ...convertToFormValues(item),
        title: hasDefaultTitle(t, item) ? '' : item.title,
      }}
      isDateSuggested={item.kind === 'photo' && item.eventDate !== null}
    >
      <Banner
        tone="success"
        icon={LockKeyhole}
        isAnnounced
        title={t('evidence.form.alreadySaved')}
        message={t('evidence.form.alreadySavedHint')}
      />
    </EvidenceForm>
  );
}
