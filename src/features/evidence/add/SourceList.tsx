import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import type { EvidenceCategory } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { kindIcons } from '@/ui/kindIcons';
import { ListRow } from '@/ui/ListRow';

import type { FileSource } from './useAddEvidence';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'pdf', icon: kindIcons.pdf },
  { source: 'note', icon: kindIcons.note },
] as const;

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
