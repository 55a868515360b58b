import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import type { EvidenceCategory } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { ErrorBanner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useOpenSettingsAction } from '@/ui/useOpenSettingsAction';

import { kindIcons } from '../kindIcons';
import type { FileSource, PickFailure } from './useAddEvidence';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'pdf', icon: kindIcons.pdf },
  { source: 'note', icon: kindIcons.note },
] as const;

export function PickFailureBanner({ failure }: { failure: PickFailure }) {
  const { t } = useI18n();
  const openSettingsAction = useOpenSettingsAction();
  if (failure === 'not_enough_space') {
    return <ErrorBanner title={t('common.notEnoughSpace')} message={t('evidence.freeSpaceHint')} />;
  }
  const isDenied = failure === 'camera_denied' || failure === 'library_denied';
  return (
    <ErrorBanner
      message={t(`evidence.pickFailures.${failure}`)}
      action={isDenied ? openSettingsAction : undefined}
    />
  );
}

interface SourceListProps {
  category: EvidenceCategory;
  onChoose: (source: FileSource) => void;
}

export function SourceList({ category, onChoose }: SourceListProps) {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <CardList>
      {SOURCES.map(({ source, icon }) => (
        <ListRow
          key={source}
          title={t(`evidence.sources.${source}.title`)}
          subtitle={t(`evidence.sources.${source}.subtitle`)}
          icon={icon}
          tone={category}
          onPress={() =>
            source === 'note'
              ? router.replace(`/evidence/note?category=${category}`)
              : onChoose(source)
          }
        />
      ))}
    </CardList>
  );
}
