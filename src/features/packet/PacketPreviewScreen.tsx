import { getPacketDraft } from '@/data/packet/packetDraft';
import { listSelectedItems } from '@/data/packet/packetRepository';
import { useI18n } from '@/i18n/useI18n';
import { useCloseScreen } from '@/ui/useCloseScreen';

import { loadGenerators } from './loadGenerators';
import { DocumentScreen } from './preview/DocumentScreen';
import type { GenerateDocument } from './preview/useGeneratedDocument';

const generateSelectedPacket: GenerateDocument = (context, options) => {
  const { db } = context.storage;
  const request = { ...getPacketDraft(db), items: listSelectedItems(db) };
  return loadGenerators().generatePacket(context, request, options);
};

export function PacketPreviewScreen() {
  const { t } = useI18n();
  const closeScreen = useCloseScreen();
  return (
    <DocumentScreen
      kind="packet"
      title={t('packet.title')}
      generate={generateSelectedPacket}
      onClose={closeScreen}
    />
  );
}
