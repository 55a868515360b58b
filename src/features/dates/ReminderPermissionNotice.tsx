import BellOff from 'lucide-react-native/icons/bell-off';

import { enableReminders } from '@/data/key-dates/keyDateCommands';
import {
  useHasUpcomingReminder,
  useKeyDateCommand,
  useNotificationPermission,
} from '@/data/key-dates/keyDatesHooks';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { ReminderNotice } from '@/ui/ReminderNotice';
import { useAction } from '@/ui/useAction';

/** Shows when a date has a reminder that the phone does not permit, as after a restore. */
export function ReminderPermissionNotice() {
  const { t } = useI18n();
  const hasUpcomingReminder = useHasUpcomingReminder();
  const permission = useNotificationPermission();
  const runEnableReminders = useKeyDateCommand(enableReminders);
  const turnOnReminders = useAction(() => runEnableReminders(undefined));

  if (!hasUpcomingReminder || permission === undefined || permission === 'granted') return null;
  if (permission === 'denied') return <ReminderNotice obstacle="denied" />;
  return (
    <Banner
      icon={BellOff}
      message={t('dates.permissionNeeded')}
      action={{ label: t('dates.turnOnReminders'), onPress: turnOnReminders }}
    />
  );
}
