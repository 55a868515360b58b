import { useEffect } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import { useKeyDateCommand } from './keyDatesHooks';
import { refreshReminders } from './keyDateCommands';

/** Schedules the reminders again at launch, in a new language and on each return to the foreground. */
export function useReminderSync(): void {
  const { appState } = useServices();
  const { language } = useI18n();
  const runRefresh = useKeyDateCommand(refreshReminders);

  useEffect(() => {
    // A reminder that fails has no `notificationId`, which its row on Dates reports.
    void runRefresh(undefined);
    return appState.subscribe((status) => {
      if (status === 'active') void runRefresh(undefined);
    });
  }, [appState, language, runRefresh]);
}
