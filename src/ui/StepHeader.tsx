import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './Button';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './tokens';

interface StepHeaderProps {
  label: string;
  fraction: number;
  onBack: () => void;
  onClose?: () => void;
}

export function StepHeader({ label, fraction, onBack, onClose }: StepHeaderProps) {
  const { t } = useI18n();
  return (
    <Row
      gap="sm"
      style={{ paddingLeft: spacing.xs, paddingRight: onClose ? spacing.xs : spacing.screen }}
    >
      <IconButton accessibilityLabel={t('common.back')} icon={ChevronLeft} onPress={onBack} />
      <Column fill>
        <ProgressBar fraction={fraction} accessibilityLabel={label} />
      </Column>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {onClose && <IconButton accessibilityLabel={t('common.close')} icon={X} onPress={onClose} />}
    </Row>
  );
}
