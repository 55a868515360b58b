import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './Button';
import { CloseButton } from './CloseButton';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './tokens';

interface StepHeaderProps {
  label: string;
  fraction: number;
  onBack: () => void;
  isClosable?: boolean;
}

export function StepHeader({ label, fraction, onBack, isClosable }: StepHeaderProps) {
  const { t } = useI18n();
  return (
    <Row
      gap="sm"
      style={{ paddingLeft: spacing.xs, paddingRight: isClosable ? spacing.xs : spacing.screen }}
    >
      <IconButton accessibilityLabel={t('common.back')} icon={ChevronLeft} onPress={onBack} />
      <Column fill>
        <ProgressBar fraction={fraction} accessibilityLabel={label} />
      </Column>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {isClosable && <CloseButton />}
    </Row>
  );
}
