import { type PacketOptions, updatePacketDraft } from '@/data/packet/packetDraft';
import { usePacketCounts, usePacketDraft, usePacketMutation } from '@/data/packet/packetHooks';
import { useHasRentEntries } from '@/data/rent/rentHooks';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { SwitchRow } from '@/ui/SwitchRow';
import { Heading } from '@/ui/Text';
import { useConcurrentAction } from '@/ui/useAction';

/** Shows a switch for each kind of private content that the case has. */
export function PacketOptionSwitches() {
  const { t } = useI18n();
  const draft = usePacketDraft();
  const { noteCount, descriptionCount } = usePacketCounts();
  const hasRentEntries = useHasRentEntries();
  const updateDraft = useConcurrentAction(usePacketMutation(updatePacketDraft));
  const options: { name: keyof PacketOptions; isAvailable: boolean }[] = [
    { name: 'includeRentRecord', isAvailable: hasRentEntries },
    { name: 'includeNotes', isAvailable: noteCount > 0 },
    { name: 'includeDescriptions', isAvailable: descriptionCount > 0 },
  ];
  const availableOptions = options.filter(({ isAvailable }) => isAvailable);
  if (availableOptions.length === 0) return null;

  return (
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
            onChange={(isOn) => updateDraft({ [name]: isOn })}
          />
        ))}
      </CardList>
    </Column>
  );
}
