import { StyleSheet, View } from 'react-native';

import { useThumbnailUri } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { formatItemDetails } from '@/data/packet/formatItemDetails';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Checkbox } from '@/ui/Checkbox';
import { IconTile } from '@/ui/Icon';
import { joinSentences } from '@/ui/joinSentences';
import { kindIcons } from '@/ui/kindIcons';
import { Row } from '@/ui/layout';
import { RowTitle } from '@/ui/ListRow';
import { radius } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useIsLocked } from '@/ui/useIsLocked';

import { PacketListRow } from './PacketList';

const THUMBNAIL_SIZE = 48;

function Thumbnail({ item }: { item: EvidenceItem }) {
  const { ImageView } = useServices();
  const uri = useThumbnailUri(useIsLocked() ? null : item);
  if (uri === null) {
    return <IconTile icon={kindIcons[item.kind]} tone={item.category} size={THUMBNAIL_SIZE} />;
  }
  return (
    <View aria-hidden>
      <ImageView
        uri={uri}
        accessibilityLabel={item.title}
        contentFit="cover"
        style={styles.thumbnail}
      />
    </View>
  );
}

interface PickerRowProps {
  item: EvidenceItem;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PickerRow({ item, isChecked, onChange }: PickerRowProps) {
  const details = formatItemDetails(item, useI18n());
  const isLargeText = useIsLargeText();
  return (
    <PacketListRow>
      <Checkbox
        label={joinSentences([item.title, details])}
        isChecked={isChecked}
        onChange={onChange}
      >
        <Row gap="md">
          <RowTitle title={item.title} subtitle={details} />
          {!isLargeText && <Thumbnail item={item} />}
        </Row>
      </Checkbox>
    </PacketListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
});
