import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';

import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { InfoRow } from '@/ui/ListRow';

export function DisclaimerList() {
  const { t } = useI18n();
  return (
    <CardList>
      <InfoRow icon={Scale} text={t('onboarding.disclaimer.selfHelp')} />
      <InfoRow icon={FileX} text={t('onboarding.disclaimer.filesNothing')} />
      <InfoRow icon={CalendarX} text={t('onboarding.disclaimer.noDeadlines')} />
      <InfoRow icon={Lock} text={t('onboarding.disclaimer.private')} />
    </CardList>
  );
}
