import Phone from 'lucide-react-native/icons/phone';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/useAction';

interface CallButtonProps {
  name: string;
  phone: string;
  extension?: string;
  isFullWidth?: boolean;
  variant?: 'primary' | 'danger';
}

export function CallButton({ name, phone, extension, isFullWidth, variant }: CallButtonProps) {
  const { t } = useI18n();
  const { linking } = useServices();
  const number =
    extension === undefined ? phone : t('help.phoneWithExtension', { phone, extension });
  const openDialer = useAction(() => linking.openDialer(phone, extension), t('help.callFailed'));
  return (
    <Button
      label={number}
      accessibilityLabel={t('help.call', { name, number })}
      icon={Phone}
      variant={variant}
      isCompact
      onPress={openDialer}
      style={isFullWidth ? { width: '100%' } : { flexGrow: 2 }}
    />
  );
}
