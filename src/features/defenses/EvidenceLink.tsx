import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { EvidenceCategory } from '@/content/types';
import { useEvidenceCounts } from '@/data/evidence/evidenceHooks';
import { useI18n } from '@/i18n/useI18n';
import { categoryIcons } from '@/ui/categoryIcons';
import { Icon } from '@/ui/Icon';
import { joinSentences } from '@/ui/joinSentences';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';
import { useIsLargeText } from '@/ui/useIsLargeText';

interface EvidenceLinkProps {
  category: EvidenceCategory;
  examples: string[];
  defenseTitle: string;
}

export function EvidenceLink({ category, examples, defenseTitle }: EvidenceLinkProps) {
  const { t } = useI18n();
  const router = useRouter();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const title = t('defenses.savedEvidence', {
    category: t(`common.categories.${category}`),
    count: useEvidenceCounts()[category],
  });
  return (
    <Touchable
      accessibilityLabel={joinSentences([
        title,
        ...examples,
        t('defenses.evidenceFor', { title: defenseTitle }),
      ])}
      onPress={() => router.navigate({ pathname: '/evidence', params: { category } })}
      style={[styles.link, { backgroundColor: colors[tones[category].background] }]}
    >
      {!isLargeText && <Icon icon={categoryIcons[category]} color={category} />}
      <Column fill>
        <Text variant="secondary" weight="semibold" color={category}>
          {title}
        </Text>
        <Text variant="secondary" color={category}>
          {joinSentences(examples)}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color={category} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
