import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import type { EvidenceCategory } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { categoryIcons } from '@/ui/categoryIcons';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';

const EXAMPLE_KEYS = ['firstExample', 'secondExample', 'thirdExample'] as const;

export function EmptyCategory({
  category,
  onAdd,
}: {
  category: EvidenceCategory;
  onAdd: () => void;
}) {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={categoryIcons[category]}
      tone={category}
      title={t(`evidence.empty.${category}.title`)}
      message={t(`evidence.empty.${category}.message`)}
    >
      <CardList>
        {EXAMPLE_KEYS.map((key) => (
          <InfoRow
            key={key}
            icon={Check}
            iconColor={category}
            text={t(`evidence.empty.${category}.${key}`)}
          />
        ))}
      </CardList>
      <Button label={t(`evidence.addTo.${category}`)} icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
