import { useRouter } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';

import { EVIDENCE_CATEGORIES, type EvidenceCategory } from '@/content/types';
import { useEvidenceCounts } from '@/data/evidence/evidenceHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { PageTitle } from '@/ui/PageTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';

export function EvidenceHeader({ category }: { category: EvidenceCategory }) {
  const { t } = useI18n();
  const router = useRouter();
  const counts = useEvidenceCounts();
  const choices = EVIDENCE_CATEGORIES.map((value) => {
    const parameters = { category: t(`common.categories.${value}`), count: counts[value] };
    if (parameters.count === 0) return { value, label: parameters.category };
    return {
      value,
      label: t('evidence.segment', parameters),
      accessibilityLabel: t('evidence.segmentLabel', parameters),
    };
  });

  return (
    <Column gap="md">
      <PageTitle
        title={t('common.tabs.evidence')}
        subtitle={t('evidence.subtitle')}
        action={
          <Button
            label={t('evidence.forCourt')}
            icon={Printer}
            variant="secondary"
            isCompact
            onPress={() => router.navigate('/packet')}
          />
        }
      />
      <SegmentedControl
        accessibilityLabel={t('evidence.categoryLabel')}
        choices={choices}
        value={category}
        onChange={(value) => router.setParams({ category: value })}
      />
    </Column>
  );
}
