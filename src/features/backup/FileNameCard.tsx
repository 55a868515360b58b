import FileLock from 'lucide-react-native/icons/file-lock';

import { useI18n } from '@/i18n/useI18n';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

/** A zero-width space. At large text the extension wraps whole, not in the middle. */
const LINE_BREAK_OPPORTUNITY = '\u200b';

export function FileNameCard({ fileName }: { fileName: string }) {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  return (
    <Card accessible>
      <Row gap="md">
        {!isLargeText && <IconTile icon={FileLock} />}
        <Column fill>
          <Text variant="label" color="textSecondary">
            {t('backup.result.fileName')}
          </Text>
          <Text variant="secondary" weight="semibold">
            {fileName.replaceAll('.', `${LINE_BREAK_OPPORTUNITY}.`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
