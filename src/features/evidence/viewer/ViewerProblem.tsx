import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { DecryptionFailure } from './useDecryptedFile';

export type Problem = DecryptionFailure | 'damaged' | 'encrypted' | 'undisplayable';

export function ViewerProblem({ problem, onRetry }: { problem: Problem; onRetry?: () => void }) {
  const { t } = useI18n();
  const content =
    problem === 'not_enough_space'
      ? { icon: HardDrive, title: t('common.notEnoughSpace'), message: t('evidence.freeSpaceHint') }
      : {
          icon: problem === 'encrypted' ? FileLock : FileX,
          title: t(`evidence.viewer.problems.${problem}.title`),
          message: t(`evidence.viewer.problems.${problem}.message`),
        };
  useAnnouncement(content.title);
  return (
    <EmptyState {...content} tone="warning">
      {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
    </EmptyState>
  );
}
