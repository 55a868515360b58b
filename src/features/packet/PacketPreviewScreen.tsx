import { useRouter } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';

import { loadGenerators } from './loadGenerators';
import { DocumentScreen } from './preview/DocumentScreen';
import { usePacket } from './usePacket';

export function PacketPreviewScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { draft, selectedItems } = usePacket();
  return (
    <DocumentScreen
      kind="packet"
      title={t('packet.title')}
      generate={(context, options) =>
        loadGenerators().generatePacket(context, { ...draft, items: selectedItems }, options)
      }
      onClose={() => router.back()}
    />
  );
}
