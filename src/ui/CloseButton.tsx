import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './Button';

export function CloseButton() {
  const { t } = useI18n();
  const router = useRouter();
  // A link that launches the app can open a screen with nothing beneath it.
  const closeScreen = () => (router.canGoBack() ? router.back() : router.replace('/'));
  return <IconButton accessibilityLabel={t('common.close')} icon={X} onPress={closeScreen} />;
}
