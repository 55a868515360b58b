import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Guidance } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { NumberedList } from '@/ui/NumberedList';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const VISIBLE_STEP_COUNT = 2;

export function GuidanceCard({ guidance }: { guidance: Guidance | null }) {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <CardList>
      <ListRow
        icon={ListChecks}
        title={t('guidance.title')}
        subtitle={guidance?.summary ?? t('common.unlistedState.message')}
        onPress={() => router.push('/guidance')}
      />
    </CardList>
  );
}

export function UrgentGuidanceCard({
  guidance,
  completedStepIds,
}: {
  guidance: Guidance;
  completedStepIds: string[];
}) {
  const { t } = useI18n();
  const router = useRouter();
  const nextSteps = guidance.steps
    .filter(({ id }) => !completedStepIds.includes(id))
    .slice(0, VISIBLE_STEP_COUNT);
  return (
    <Card style={{ gap: spacing.md }}>
      <Badge label={t('home.actNow')} icon={TriangleAlert} tone="danger" />
      <Heading variant="title">{guidance.headline}</Heading>
      <Text color="textSecondary">{guidance.summary}</Text>
      {nextSteps.length > 0 && <NumberedList items={nextSteps.map(({ text }) => text)} />}
      <Button label={t('home.seeWhatToDo')} onPress={() => router.push('/guidance')} />
    </Card>
  );
}
