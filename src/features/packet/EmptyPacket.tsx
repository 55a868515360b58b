import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Printer from 'lucide-react-native/icons/printer';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

export function EmptyPacket() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <Screen
      title={t('packet.title')}
      footer={
        <Button label={t('packet.empty.action')} onPress={() => router.dismissTo('/evidence')} />
      }
    >
      <EmptyState icon={Printer} title={t('packet.empty.title')} message={t('packet.picker.intro')}>
        <CardList>
          <InfoRow icon={Camera} text={t('packet.empty.save')} />
          <InfoRow icon={ListOrdered} text={t('packet.empty.pick')} />
          <InfoRow icon={Printer} text={t('packet.empty.print')} />
        </CardList>
      </EmptyState>
    </Screen>
  );
}
