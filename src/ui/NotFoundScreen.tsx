import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { useI18n } from '@/i18n/useI18n';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For an unknown route, and for a route whose id matches no row. */
export function NotFoundScreen() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    </Screen>
  );
}
