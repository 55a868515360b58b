import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';

import { useEvidenceItem } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { formatItemDetails } from '@/data/packet/formatItemDetails';
import { useI18n } from '@/i18n/useI18n';
import { joinSentences } from '@/ui/joinSentences';
import { AdaptiveRow, Row } from '@/ui/layout';
import { RowTitle } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { PacketListRow } from './PacketList';
import { StepButton } from './StepButton';

function ExhibitNumber({ number }: { number: number }) {
  return (
    <View style={[styles.number, { backgroundColor: useColors().brand }]}>
      <Text weight="bold" color="onBrand">
        {number}
      </Text>
    </View>
  );
}

interface OrderRowProps {
  itemId: string;
  index: number;
  isLast: boolean;
  onMove: (item: EvidenceItem, targetIndex: number) => void;
}

export function OrderRow({ itemId, index, isLast, onMove }: OrderRowProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const router = useRouter();
  const item = useEvidenceItem(itemId);
  if (!item) return null;

  const { id, title } = item;
  const number = index + 1;
  const details = formatItemDetails(item, i18n);
  return (
    <PacketListRow>
      <AdaptiveRow>
        <Touchable
          accessibilityLabel={joinSentences([
            t('packet.order.exhibit', { number }),
            title,
            details,
          ])}
          onPress={() => router.navigate({ pathname: '/packet/move', params: { id } })}
          style={styles.content}
        >
          <ExhibitNumber number={number} />
          <RowTitle title={title} subtitle={details} />
        </Touchable>
        <Row justify="flex-end" style={styles.buttons}>
          <StepButton
            accessibilityLabel={t('packet.order.moveUp', { number, title })}
            icon={ArrowUp}
            isDisabled={index === 0}
            onPress={() => onMove(item, index - 1)}
          />
          <StepButton
            accessibilityLabel={t('packet.order.moveDown', { number, title })}
            icon={ArrowDown}
            isDisabled={isLast}
            onPress={() => onMove(item, index + 1)}
          />
        </Row>
      </AdaptiveRow>
    </PacketListRow>
  );
}

export function RentRecordRow({ number }: { number: number }) {
  const { t } = useI18n();
  const [title, subtitle] = [t('packet.picker.includeRentRecord'), t('packet.order.alwaysLast')];
  return (
    <PacketListRow>
      <View
        accessible
        role="group"
        aria-label={joinSentences([t('packet.order.exhibit', { number }), title, subtitle])}
        style={styles.content}
      >
        <ExhibitNumber number={number} />
        <RowTitle title={title} subtitle={subtitle} />
      </View>
    </PacketListRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  number: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
  buttons: { marginRight: -spacing.sm },
});
