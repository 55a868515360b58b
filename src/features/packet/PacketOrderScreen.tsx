import { Redirect, useRouter } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';

import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Button, LinkButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';

import { OrderRow, RentRecordRow } from './OrderRow';
import { moveItem } from './packetDraft';
import { PacketList } from './PacketList';
import { usePacket } from './usePacket';

export function PacketOrderScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { accessibility, haptics } = useServices();
  const { selectedItems, hasRentExhibit, updateDraft } = usePacket();

  const resetOrder = useAction(() => updateDraft(() => ({ orderedIds: [] })));
  const moveExhibit = useAction(async ({ id, title }: EvidenceItem, targetIndex: number) => {
    await updateDraft(() => ({ orderedIds: moveItem(selectedItems, id, targetIndex) }));
    haptics.play('selection');
    accessibility.announce(t('packet.order.moved', { title, number: targetIndex + 1 }));
  });
  if (selectedItems.length === 0 && !hasRentExhibit) return <Redirect href="/packet" />;

  return (
    <Screen
      title={t('packet.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('packet.order.create')}
          onPress={() => router.navigate('/packet/preview')}
        />
      }
    >
      <PacketList
        heading={t('packet.order.heading')}
        intro={t('packet.order.intro')}
        data={selectedItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <OrderRow
            item={item}
            index={index}
            isLast={index === selectedItems.length - 1}
            onMove={(targetIndex) => moveExhibit(item, targetIndex)}
          />
        )}
        ListFooterComponent={
          hasRentExhibit ? <RentRecordRow number={selectedItems.length + 1} /> : null
        }
      >
        {/* It is always shown, so that the first move does not shift the rows under the thumb. */}
        <LinkButton label={t('packet.order.reset')} icon={CalendarArrowDown} onPress={resetOrder} />
      </PacketList>
    </Screen>
  );
}
