import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { type Defense, EVIDENCE_CATEGORIES, type GlossaryTerm } from '@/content/types';
import type { DefenseGroup } from '@/data/answers/matchDefenses';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { Card, Divider } from '@/ui/Card';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';
import { TermChips } from '@/ui/TermChips';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { EvidenceLink } from './EvidenceLink';

const STRENGTH_BADGES = {
  may_apply: { icon: ShieldCheck, tone: 'success' },
  worth_asking: { icon: CircleQuestionMark, tone: 'warning' },
} as const;

function DefenseText({ defense: { title, plainText, warning, limits } }: { defense: Defense }) {
  const { t } = useI18n();
  return (
    <Column style={{ marginBottom: spacing.sm }}>
      <Column gap="sm">
        <Heading>{title}</Heading>
        <Text color="textSecondary">{plainText}</Text>
        {warning !== undefined && <Banner tone="danger" icon={TriangleAlert} message={warning} />}
      </Column>
      <Disclosure
        variant="link"
        label={t('defenses.limits')}
        accessibilityLabel={t('defenses.limitsOf', { title })}
      >
        <Text color="textSecondary">{limits}</Text>
      </Disclosure>
      <Divider />
    </Column>
  );
}

export function DefenseGroupCard({
  group: { strength, defenses },
  glossary,
}: {
  group: DefenseGroup;
  glossary: GlossaryTerm[];
}) {
  const { t } = useI18n();
  const firstTitle = defenses[0]?.title ?? '';
  return (
    <Card>
      <Badge label={t(`defenses.strengths.${strength}`)} {...STRENGTH_BADGES[strength]} />
      {defenses.map((defense) => (
        <DefenseText key={defense.id} defense={defense} />
      ))}
      <TermChips
        glossary={glossary}
        termIds={defenses.flatMap(({ termIds }) => termIds)}
        topic={firstTitle}
      />
      <Text variant="label" color="textSecondary">
        {t('defenses.whatEvidenceHelps')}
      </Text>
      {EVIDENCE_CATEGORIES.map((category) => {
        const examples = [
          ...new Set(defenses.flatMap(({ evidenceExamples }) => evidenceExamples[category] ?? [])),
        ];
        return (
          examples.length > 0 && (
            <EvidenceLink
              key={category}
              category={category}
              examples={examples}
              defenseTitle={firstTitle}
            />
          )
        );
      })}
    </Card>
  );
}
