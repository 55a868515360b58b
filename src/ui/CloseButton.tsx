import X from 'lucide-react-native/icons/x';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './Button';
import { useCloseScreen } from './useCloseScreen';

export function CloseButton() {
  const { t } = useI18n();
  return <IconButton accessibilityLabel={t('common.close')} icon={X} onPress={useCloseScreen()} />;
}
