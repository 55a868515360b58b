import BellOff from 'lucide-react-native/icons/bell-off';

import { enableReminders } from '@/data/key-dates/keyDateCommands';
import { useKeyDateCommand, useNotificationPermission } from '@/data/key-dates/keyDatesHooks';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';
import { isReminderUpcoming } from '@/data/key-dates/reminders';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Banner } from '@/ui/Banner';
import { ReminderNotice } from '@/ui/ReminderNotice';
import { useAction } from '@/ui/useAction';

/** Shows when a date has a reminder that the phone does not permit, as after a restore. */
export function ReminderPermissionNotice({ upcomingDates }: { upcomingDates: KeyDate[] }) {
  const { t } = useI18n();
  const { clock } = useServices();
  const permission = useNotificationPermission();
  const runEnableReminders = useKeyDateCommand(enableReminders);
  const turnOnReminders = useAction(() => runEnableReminders(undefined));

  if (permission === undefined || permission === 'granted') return null;
  if (
    !upcomingDates.some(({ date, reminderLeadDays }) =>
      isReminderUpcoming(date, reminderLeadDays, clock.getTimeMs()),
    )
  )
    return null;
  if (permission === 'denied') return <ReminderNotice obstacle="denied" />;
  return (
    <Banner
      icon={BellOff}
      message={t('dates.permissionNeeded')}
      action={{ label: t('dates.turnOnReminders'), onPress: turnOnReminders }}
    />
  );
}
