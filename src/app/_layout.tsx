import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useCaseRow } from '@/data/case/caseHooks';
import { useReminderSync } from '@/data/key-dates/useReminderSync';
import { useSettings } from '@/data/settings/settingsHooks';
import { useStartup } from '@/data/startup/storageContext';
import { LockCover } from '@/features/lock/LockCover';
import { LockProvider } from '@/features/lock/LockProvider';
import { StartupProvider } from '@/features/startup/StartupProvider';
import { LanguageContext, useI18n } from '@/i18n/useI18n';
import { NavigationTheme } from '@/ui/NavigationTheme';
import { ToastProvider } from '@/ui/Toast';
import { useHideSplashScreen } from '@/ui/useHideSplashScreen';
import { useStackOptions } from '@/ui/useStackOptions';

export { ErrorScreen as ErrorBoundary } from '@/features/errors/ErrorScreen';

/** The route that opens at launch, and in place of a route that is not available yet. */
type EntryRoute = 'recovery' | 'welcome' | 'start/state' | 'start/details' | '(case)';

const WITHOUT_HEADER = { headerShown: false };

function RootStack({ entryRoute }: { entryRoute: EntryRoute }) {
  useHideSplashScreen();
  const isStarting = entryRoute !== 'recovery' && entryRoute !== '(case)';
  const routeAvailability: [EntryRoute, boolean][] = [
    ['(case)', entryRoute === '(case)'],
    ['recovery', entryRoute === 'recovery'],
    ['welcome', isStarting],
    ['start/state', isStarting],
    ['start/details', isStarting],
  ];
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ children }) => <LockCover>{children}</LockCover>}
    >
      {routeAvailability.map(([name, isAvailable]) => (
        <Stack.Protected key={name} guard={isAvailable} redirectTo={{ name: entryRoute }}>
          <Stack.Screen name={name} options={WITHOUT_HEADER} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={entryRoute !== 'recovery'} redirectTo={{ name: entryRoute }}>
        <Stack.Screen name="locked-out" />
        <Stack.Screen name="(sheets)/paper-guide" />
      </Stack.Protected>
    </Stack>
  );
}

function CaseAwareStack() {
  const { onboardingDone } = useSettings();
  const caseRow = useCaseRow();
  useReminderSync();

  if (onboardingDone) return <RootStack entryRoute="(case)" />;
  if (!caseRow) return <RootStack entryRoute="welcome" />;
  return <RootStack entryRoute={caseRow.state === null ? 'start/state' : 'start/details'} />;
}

function SettingsProviders() {
  // Resolved once here, because reading the phone's language is a synchronous native call.
  const phoneLanguage = useI18n().language;
  return (
    <LanguageContext value={useSettings().language ?? phoneLanguage}>
      <LockProvider>
        <CaseAwareStack />
      </LockProvider>
    </LanguageContext>
  );
}

function StartupOutcome() {
  return useStartup().status === 'ready' ? (
    <SettingsProviders />
  ) : (
    <RootStack entryRoute="recovery" />
  );
}

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationTheme>
          <StatusBar style="auto" />
          <ToastProvider>
            <StartupProvider>
              <StartupOutcome />
            </StartupProvider>
          </ToastProvider>
        </NavigationTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
