import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Guidance } from '@/content/types';
import { useCompletedStepIds } from '@/data/guidance/guidanceHooks';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, CardList, Divider } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

interface GuidanceCardProps {
  /** Null for an unlisted state, which gets only the advice to contact the court. */
  guidance: Guidance | null;
}

export function GuidanceCard({ guidance }: GuidanceCardProps) {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <CardList>
      <ListRow
        icon={ListChecks}
        title={t('guidance.title')}
        subtitle={guidance?.summary ?? t('common.unlistedState.message')}
        onPress={() => router.navigate('/guidance')}
      />
    </CardList>
  );
}

export function UrgentGuidanceCard({ guidance }: GuidanceCardProps) {
  const { t } = useI18n();
  const router = useRouter();
  const completedStepIds = useCompletedStepIds();
  const nextStep = guidance?.steps.find(({ id }) => !completedStepIds.includes(id));
  return (
    <Card style={{ gap: spacing.md }}>
      <Badge label={t('home.actNow')} icon={TriangleAlert} tone="danger" />
      <Column gap="xs">
        <Heading variant="title">{guidance?.headline ?? t('home.littleTime')}</Heading>
        <Text color="textSecondary">{guidance?.summary ?? t('common.unlistedState.message')}</Text>
      </Column>
      {nextStep && (
        <>
          <Divider />
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t('home.nextStep')}
            </Text>
            <Text>{nextStep.text}</Text>
          </Column>
        </>
      )}
      <Button
        label={t(guidance ? 'home.seeWhatToDo' : 'guidance.clerk.title')}
        onPress={() => router.navigate(guidance ? '/guidance' : '/guidance/clerk')}
      />
    </Card>
  );
}
