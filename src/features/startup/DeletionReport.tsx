import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Files from 'lucide-react-native/icons/files';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Trash from 'lucide-react-native/icons/trash';

import { useStartup } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';

const REMAINING_DATA_ICONS = {
  calendar_events: Calendar,
  notifications: Bell,
  temporary_files: Files,
  case_data: FolderLock,
};

/** Lists what "Delete all" left. A new case can start only once the old one is gone. */
export function DeletionReport() {
  const { t } = useI18n();
  const { remainingData, restart, deleteAllData } = useStartup();
  const outcome = remainingData.includes('case_data') ? 'unfinished' : 'finished';
  const title = t(`startup.deletion.${outcome}Title`);
  useAnnouncement(title);

  const proceed = useAction(outcome === 'finished' ? restart : deleteAllData);
  const label = t(outcome === 'finished' ? 'common.continue' : 'common.tryAgain');

  return (
    <Screen footer={<Button label={label} onPress={proceed} />}>
      <EmptyState
        icon={Trash}
        tone="warning"
        title={title}
        message={t(`startup.deletion.${outcome}Message`)}
      >
        <CardList>
          {remainingData.map((kind) => (
            <InfoRow
              key={kind}
              icon={REMAINING_DATA_ICONS[kind]}
              iconColor="warning"
              text={t(`startup.deletion.remaining.${kind}`)}
            />
          ))}
        </CardList>
      </EmptyState>
    </Screen>
  );
}
