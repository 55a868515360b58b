import { Redirect, useRouter } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';

import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { updatePacketDraft } from '@/data/packet/packetDraft';
import { usePacketDraft, usePacketMutation, useSelectedIds } from '@/data/packet/packetHooks';
import { moveExhibit } from '@/data/packet/packetRepository';
import { useHasRentEntries } from '@/data/rent/rentHooks';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Button, LinkButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { usePageLimit } from '@/ui/usePageLimit';

import { OrderRow, RentRecordRow } from './OrderRow';
import { FIRST_PAGE_SIZE, PacketList } from './PacketList';

export function PacketOrderScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { accessibility, haptics } = useServices();
  const { limit, loadNextPage } = usePageLimit(FIRST_PAGE_SIZE);
  const selectedIds = useSelectedIds();
  const { includeRentRecord } = usePacketDraft();
  const hasRentExhibit = useHasRentEntries() && includeRentRecord;
  const updateDraft = usePacketMutation(updatePacketDraft);
  const saveMove = usePacketMutation(moveExhibit);

  const resetOrder = useAction(() => updateDraft({ orderedIds: [] }));
  const moveAndAnnounce = useAction(async ({ id, title }: EvidenceItem, targetIndex: number) => {
    await saveMove(id, targetIndex);
    haptics.play('selection');
    accessibility.announce(t('packet.order.moved', { title, number: targetIndex + 1 }));
  });
  if (selectedIds.length === 0 && !hasRentExhibit) return <Redirect href="/packet" />;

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
        data={selectedIds.slice(0, limit)}
        onEndReached={() => loadNextPage(selectedIds.length)}
        keyExtractor={(id) => id}
        renderItem={({ item: itemId, index }) => (
          <OrderRow
            itemId={itemId}
            index={index}
            isLast={index === selectedIds.length - 1}
            onMove={moveAndAnnounce}
          />
        )}
        ListFooterComponent={
          hasRentExhibit && selectedIds.length <= limit ? (
            <RentRecordRow number={selectedIds.length + 1} />
          ) : null
        }
      >
        {/* It is always shown, so that the first move does not shift the rows under the thumb. */}
        <LinkButton label={t('packet.order.reset')} icon={CalendarArrowDown} onPress={resetOrder} />
      </PacketList>
    </Screen>
  );
}
