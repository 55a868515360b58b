import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Printer from 'lucide-react-native/icons/printer';

import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button, LinkButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { Heading } from '@/ui/Text';
import { useAction } from '@/ui/useAction';

import type { PacketOptions } from './documentTypes';
import { listSelectableItems } from './packetDraft';
import { PacketList } from './PacketList';
import { PickerRow } from './PickerRow';
import { usePacket } from './usePacket';

function EmptyPacket() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <Screen
      title={t('packet.title')}
      footer={
        <Button label={t('packet.empty.action')} onPress={() => router.dismissTo('/evidence')} />
      }
    >
      <EmptyState
        icon={Printer}
        title={t('packet.empty.title')}
        message={t('packet.empty.message')}
      />
    </Screen>
  );
}

export function PacketPickerScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { items, draft, updateDraft, selectedItems, hasRentEntries, hasRentExhibit } = usePacket();
  const changeDraft = useAction(updateDraft);
  if (items.length === 0 && !hasRentEntries) return <EmptyPacket />;

  const selectableItems = listSelectableItems(items, draft);
  const excludedIds = new Set(draft.excludedIds);
  const isAllSelected = selectedItems.length === selectableItems.length;
  const hasExhibits = selectedItems.length > 0 || hasRentExhibit;
  const options: { name: keyof PacketOptions; isAvailable: boolean }[] = [
    { name: 'includeRentRecord', isAvailable: hasRentEntries },
    { name: 'includeNotes', isAvailable: items.some(({ kind }) => kind === 'note') },
    {
      name: 'includeDescriptions',
      isAvailable: items.some(({ description }) => description !== null),
    },
  ];
  const availableOptions = options.filter(({ isAvailable }) => isAvailable);

  function setItemChecked(itemId: string, isChecked: boolean) {
    changeDraft((storedDraft) => {
      const otherIds = storedDraft.excludedIds.filter((id) => id !== itemId);
      return { excludedIds: isChecked ? otherIds : [...otherIds, itemId] };
    });
  }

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
        data={selectableItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PickerRow
            item={item}
            isChecked={!excludedIds.has(item.id)}
            onChange={(isChecked) => setItemChecked(item.id, isChecked)}
          />
        )}
      >
        <Banner icon={Eye} message={t('packet.picker.warning')} />
        {availableOptions.length > 0 && (
          <Column gap="sm">
            <Heading variant="label" color="textSecondary">
              {t('packet.picker.optionsHeading')}
            </Heading>
            <CardList>
              {availableOptions.map(({ name }) => (
                <SwitchRow
                  key={name}
                  title={t(`packet.picker.${name}`)}
                  isOn={draft[name]}
                  onChange={(isOn) => changeDraft(() => ({ [name]: isOn }))}
                />
              ))}
            </CardList>
          </Column>
        )}
        {selectableItems.length > 0 && (
          <Row justify="space-between" wrap>
            <Heading>
              {t('packet.picker.count', {
                selectedCount: selectedItems.length,
                itemCount: selectableItems.length,
              })}
            </Heading>
            <LinkButton
              label={t(isAllSelected ? 'packet.picker.selectNone' : 'packet.picker.selectAll')}
              onPress={() =>
                changeDraft(() => ({
                  excludedIds: isAllSelected ? selectableItems.map(({ id }) => id) : [],
                }))
              }
            />
          </Row>
        )}
      </PacketList>
    </Screen>
  );
}
