import type { LucideIcon } from 'lucide-react-native';

import { useI18n } from '@/i18n/useI18n';
import { IconTile } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { TaskProgress } from '@/ui/TaskProgress';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

interface ProgressStepProps {
  title: string;
  icon: LucideIcon;
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ title, icon, ...progress }: ProgressStepProps) {
  const { t } = useI18n();
  return (
    <Screen title={title}>
      <Column align="center" style={{ paddingTop: spacing.xl, paddingBottom: spacing.sm }}>
        <IconTile icon={icon} size={96} />
      </Column>
      <TaskProgress {...progress} />
      <Text color="textSecondary" align="center">
        {t('backup.keepOpen')}
      </Text>
    </Screen>
  );
}
