import { Stack } from 'expo-router';

import { useOpenDatesOnReminderTap } from '@/features/dates/useOpenDatesOnReminderTap';
import { useOpenCaptureNotice } from '@/features/evidence/useOpenCaptureNotice';
import { LockCover } from '@/features/lock/LockCover';
import { useStackOptions } from '@/ui/useStackOptions';

/** Keeps the tabs beneath a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export default function CaseLayout() {
  useOpenDatesOnReminderTap();
  useOpenCaptureNotice();
  return (
    <Stack
      screenOptions={useStackOptions()}
      // A native modal or sheet draws above the root layout's cover, so it needs its own.
      screenLayout={({ options, children }) =>
        options.presentation ? <LockCover>{children}</LockCover> : children
      }
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="questionnaire" options={{ headerShown: false }} />
    </Stack>
  );
}
