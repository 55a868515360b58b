import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useStateContent } from '@/data/case/caseHooks';
import { useGuidance } from '@/data/guidance/guidanceHooks';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, CardList, Divider } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { TermChips } from '@/ui/TermChips';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { UnlistedStateNotice } from '@/ui/UnlistedStateNotice';

import { StepList } from './StepList';

export function GuidanceScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const guidance = useGuidance();
  const content = useStateContent();

  if (!guidance || !content) {
    return (
      <Screen
        title={t('guidance.title')}
        footer={
          <Button
            label={t('guidance.clerk.title')}
            onPress={() => router.navigate('/guidance/clerk')}
          />
        }
      >
        <UnlistedStateNotice />
      </Screen>
    );
  }

  return (
    <Screen title={t('guidance.title')}>
      <Column gap="xs">
        <Heading variant="largeTitle">{guidance.headline}</Heading>
        <Text color="textSecondary">{guidance.summary}</Text>
      </Column>
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('guidance.mistake')}
        message={guidance.dangerousMistake}
      />
      <Section title={t('guidance.steps')}>
        <StepList steps={guidance.steps} />
      </Section>
      <Card style={{ gap: spacing.md }}>
        <Column gap="xs">
          <Heading>{t('guidance.meaning')}</Heading>
          <Text>{guidance.meaning}</Text>
        </Column>
        <Divider />
        <Column gap="xs">
          <Heading>{t('guidance.doesNotMean')}</Heading>
          <Text>{guidance.doesNotMean}</Text>
        </Column>
        <TermChips
          glossary={content.glossary}
          termIds={guidance.termIds}
          topic={t('guidance.title')}
        />
      </Card>
      <CardList>
        <ListRow
          icon={Route}
          title={t('guidance.stages.title')}
          subtitle={t('guidance.stages.subtitle')}
          onPress={() => router.navigate('/guidance/stages')}
        />
        <ListRow
          icon={Landmark}
          title={t('guidance.courtDay.title')}
          subtitle={t('guidance.courtDay.subtitle')}
          onPress={() => router.navigate('/guidance/court-day')}
        />
        <ListRow
          icon={BookOpen}
          title={t('guidance.glossary.title')}
          subtitle={t('guidance.glossary.subtitle')}
          onPress={() => router.navigate('/guidance/glossary')}
        />
        <ListRow
          icon={FileText}
          title={t('guidance.newPaper.title')}
          subtitle={t('guidance.newPaper.subtitle')}
          onPress={() => router.navigate('/case-details')}
        />
      </CardList>
      <Text variant="secondary" color="textSecondary">
        {t('guidance.notAdvice')}
      </Text>
    </Screen>
  );
}
