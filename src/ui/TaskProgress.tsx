import { useI18n } from '@/i18n/useI18n';

import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps) {
  const { t } = useI18n();
  useAnnouncement(label);
  return (
    <Card style={{ gap: spacing.lg }}>
      <Text weight="semibold">{label}</Text>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
      <Button label={t('common.stop')} variant="secondary" isCompact onPress={onCancel} />
    </Card>
  );
}
