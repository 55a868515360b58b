import type { ErrorBoundaryProps } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useHideSplashScreen } from '@/ui/useHideSplashScreen';

/** Replaces the root layout and its providers. It omits the error, which may hold case content. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useI18n();
  useHideSplashScreen();
  useAnnouncement(t('common.unexpectedError.title'));
  return (
    <KeyboardProvider>
      <Screen footer={<Button label={t('common.tryAgain')} onPress={() => void retry()} />}>
        <EmptyState
          icon={RotateCcw}
          title={t('common.unexpectedError.title')}
          message={t('common.unexpectedError.message')}
        />
      </Screen>
    </KeyboardProvider>
  );
}
