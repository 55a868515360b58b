import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';

import type { CourtDayTopic, GlossaryTerm } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, IconTile } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { TermChips } from '@/ui/TermChips';
import { Heading, Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

import { StateContentScreen } from './StateContentScreen';

const TOPIC_ICONS: Record<CourtDayTopic['id'], LucideIcon> = {
  bring: BriefcaseBusiness,
  lawyer: Scale,
  interpreter: Languages,
  fee_waiver: HandCoins,
  accommodation: Accessibility,
  missed_hearing: CalendarX,
};

function TopicCard({ topic, glossary }: { topic: CourtDayTopic; glossary: GlossaryTerm[] }) {
  const { t } = useI18n();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && (
          <IconTile
            icon={TOPIC_ICONS[topic.id]}
            tone={topic.id === 'missed_hearing' ? 'danger' : 'primary'}
            size={40}
          />
        )}
        <Heading>{topic.title}</Heading>
      </Row>
      {topic.items?.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon icon={Check} color="success" />
          <Text>{item}</Text>
        </Row>
      ))}
      <Text color="textSecondary">{topic.text}</Text>
      <TermChips glossary={glossary} termIds={topic.termIds} topic={topic.title} />
      {topic.id === 'bring' && (
        <Button
          label={t('guidance.courtDay.printEvidence')}
          icon={Printer}
          onPress={() => router.navigate('/packet')}
        />
      )}
    </Card>
  );
}

export function CourtDayScreen() {
  const { t } = useI18n();
  return (
    <StateContentScreen title={t('guidance.courtDay.title')}>
      {({ courtDay, glossary }) =>
        courtDay.map((topic) => <TopicCard key={topic.id} topic={topic} glossary={glossary} />)
      }
    </StateContentScreen>
  );
}
