import { useRouter } from 'expo-router';
import DoorClosedLocked from 'lucide-react-native/icons/door-closed-locked';
import FileText from 'lucide-react-native/icons/file-text';

import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

export function HelpLinks() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <CardList>
      <ListRow
        icon={DoorClosedLocked}
        tone="danger"
        title={t('help.lockout.link')}
        onPress={() => router.navigate('/locked-out')}
      />
      <ListRow
        icon={FileText}
        title={t('help.summary.title')}
        onPress={() => router.navigate('/summary')}
      />
    </CardList>
  );
}
