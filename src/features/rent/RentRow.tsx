import { useRouter } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet } from 'react-native';

import type { RentEntry } from '@/data/rent/rentRepository';
import { useI18n } from '@/i18n/useI18n';
import { useCardStyle } from '@/ui/Card';
import { Icon, IconTile } from '@/ui/Icon';
import { joinSentences } from '@/ui/joinSentences';
import { Column, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/ListRow';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';

import { rentIcons } from './rentIcons';

const OPEN_TOP_STYLE = { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const OPEN_BOTTOM_STYLE = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

export interface RentRowProps {
  entry: RentEntry;
  /** The rows of one month form one card. */
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

export function RentRow({ entry, isFirstOfMonth, isLastOfMonth }: RentRowProps) {
  const { t, format } = useI18n();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const cardStyle = useCardStyle();
  const title = t(`rent.kinds.${entry.kind}`);
  const amount = format.amount(entry.amountCents);
  const details = [format.date(entry.date), entry.method && t(`rent.methods.${entry.method}`)];
  const hasReceipt = entry.receiptItemId !== null;
  return (
    <>
      {isFirstOfMonth && (
        <Heading variant="label" color="textSecondary" style={styles.month}>
          {format.monthYear(entry.date)}
        </Heading>
      )}
      <Touchable
        accessibilityLabel={joinSentences([
          title,
          amount,
          ...details,
          hasReceipt && t('rent.hasReceipt'),
        ])}
        onPress={() => router.navigate({ pathname: '/rent/entry', params: { id: entry.id } })}
        style={[
          cardStyle,
          rowStyles.row,
          styles.row,
          !isFirstOfMonth && OPEN_TOP_STYLE,
          !isLastOfMonth && OPEN_BOTTOM_STYLE,
        ]}
      >
        {!isLargeText && <IconTile {...rentIcons[entry.kind]} size={40} />}
        <Column fill>
          <Row justify="space-between" wrap style={{ columnGap: spacing.sm }}>
            <Text weight="semibold">{title}</Text>
            <Text weight="semibold">{amount}</Text>
          </Row>
          <Row justify="space-between" gap="sm">
            <Text variant="secondary" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </Text>
            {hasReceipt && <Icon icon={Paperclip} size={17} />}
          </Row>
        </Column>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  month: { marginTop: spacing.lg, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
