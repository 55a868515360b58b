import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';

import {
  usePacketCounts,
  usePacketDraft,
  usePacketMutation,
  useSelectableItems,
} from '@/data/packet/packetHooks';
import { setAllItemsSelected, setItemsSelected } from '@/data/packet/packetRepository';
import { useHasRentEntries } from '@/data/rent/rentHooks';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button, LinkButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading } from '@/ui/Text';
import { useConcurrentAction } from '@/ui/useAction';
import { usePageLimit } from '@/ui/usePageLimit';

import { EmptyPacket } from './EmptyPacket';
import { FIRST_PAGE_SIZE, PacketList } from './PacketList';
import { PacketOptionSwitches } from './PacketOptionSwitches';
import { PickerRow } from './PickerRow';

export function PacketPickerScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { limit, loadNextPage } = usePageLimit(FIRST_PAGE_SIZE);
  const items = useSelectableItems(limit);
  const draft = usePacketDraft();
  const { itemCount, selectableCount, selectedCount } = usePacketCounts();
  const hasRentEntries = useHasRentEntries();
  const setSelected = useConcurrentAction(usePacketMutation(setItemsSelected));
  const setAllSelected = useConcurrentAction(usePacketMutation(setAllItemsSelected));
  if (itemCount === 0 && !hasRentEntries) return <EmptyPacket />;

  const excludedIds = new Set(draft.excludedIds);
  const isAllSelected = selectedCount === selectableCount;
  const hasExhibits = selectedCount > 0 || (hasRentEntries && draft.includeRentRecord);

  return (
    <Screen
      title={t('packet.title')}
      isScrollable={false}
      footer={
        <Button
          label={t(hasExhibits ? 'common.continue' : 'packet.picker.nothingPicked')}
          isDisabled={!hasExhibits}
          onPress={() => router.navigate('/packet/order')}
        />
      }
    >
      <PacketList
        heading={t('packet.picker.heading')}
        intro={t('packet.picker.intro')}
        data={items}
        onEndReached={() => loadNextPage(items.length)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PickerRow
            item={item}
            isChecked={!excludedIds.has(item.id)}
            onChange={(isChecked) => setSelected([item.id], isChecked)}
          />
        )}
      >
        <Banner icon={Eye} message={t('packet.picker.warning')} />
        <PacketOptionSwitches />
        {selectableCount > 0 && (
          <Row justify="space-between" wrap>
            <Heading>
              {t('packet.picker.count', {
                selectedCount,
                itemCount: selectableCount,
              })}
            </Heading>
            <LinkButton
              label={t(isAllSelected ? 'packet.picker.selectNone' : 'packet.picker.selectAll')}
              onPress={() => setAllSelected(!isAllSelected)}
            />
          </Row>
        )}
      </PacketList>
    </Screen>
  );
}
