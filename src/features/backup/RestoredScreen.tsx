import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';

import { enableReminders } from '@/data/key-dates/keyDateCommands';
import {
  useHasUpcomingReminder,
  useKeyDateCommand,
  useNotificationPermission,
} from '@/data/key-dates/keyDatesHooks';
import { useSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useOpenSettingsAction } from '@/ui/useOpenSettingsAction';

/** A new phone has not granted notification permission yet, so this asks if a reminder needs it. */
function ReminderPermission() {
  const { t } = useI18n();
  const permission = useNotificationPermission();
  const openSettingsAction = useOpenSettingsAction();
  const runEnableReminders = useKeyDateCommand(enableReminders);
  useEffect(() => void runEnableReminders(undefined), [runEnableReminders]);

  if (permission !== 'denied') return null;
  return (
    <Banner message={t('dates.reminderObstacles.denied')} action={openSettingsAction} isAnnounced />
  );
}

export function RestoredScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { appLock } = useSettings();
  const params = useLocalSearchParams<{ unreadableCount?: string; hasRemainingEvents?: string }>();
  const unreadableCount = Number(params.unreadableCount);
  const hasUpcomingReminder = useHasUpcomingReminder();
  useAnnouncement(t('backup.restored.title'));

  return (
    <Screen
      title={t('backup.restore.title')}
      footer={<Button label={t('backup.restored.action')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('backup.restored.title')}
        message={t('backup.restored.message')}
      >
        {hasUpcomingReminder && <ReminderPermission />}
        {unreadableCount > 0 && (
          <Banner message={t('backup.restored.unreadable', { count: unreadableCount })} />
        )}
        {params.hasRemainingEvents === 'true' && (
          <Banner message={t('backup.restored.remainingEvents')} />
        )}
        <CardList>
          <InfoRow icon={CalendarPlus} text={t('backup.restored.calendar')} />
          {!appLock && <InfoRow icon={LockKeyhole} text={t('backup.restored.appLock')} />}
        </CardList>
      </EmptyState>
    </Screen>
  );
}
