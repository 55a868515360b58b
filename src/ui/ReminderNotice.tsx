import BellOff from 'lucide-react-native/icons/bell-off';

import { useI18n } from '@/i18n/useI18n';

import { Banner } from './Banner';
import { useOpenSettingsAction } from './useOpenSettingsAction';

/** Says why a reminder will not be scheduled. */
export function ReminderNotice({ obstacle }: { obstacle: 'past' | 'denied' | null }) {
  const { t } = useI18n();
  const openSettingsAction = useOpenSettingsAction();
  if (obstacle === null) return null;
  return (
    <Banner
      icon={BellOff}
      message={t(`dates.reminderObstacles.${obstacle}`)}
      action={obstacle === 'denied' ? openSettingsAction : undefined}
      isAnnounced
    />
  );
}
