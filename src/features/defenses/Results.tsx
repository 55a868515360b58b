import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';

import type { GlossaryTerm, StateContent, Topic } from '@/content/types';
import type { AnswersByQuestionId } from '@/data/answers/answersRepository';
import { matchDefenses } from '@/data/answers/matchDefenses';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, CardList } from '@/ui/Card';
import { Disclosure } from '@/ui/Disclosure';
import { ListRow } from '@/ui/ListRow';
import { PageTitle } from '@/ui/PageTitle';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { TermChips } from '@/ui/TermChips';
import { Heading, Text } from '@/ui/Text';

import { DefenseGroupCard } from './DefenseGroupCard';

function TopicText({ topic, glossary }: { topic: Topic; glossary: GlossaryTerm[] }) {
  return (
    <>
      <Text color="textSecondary">{topic.text}</Text>
      <TermChips glossary={glossary} termIds={topic.termIds} topic={topic.title} />
    </>
  );
}

export function Results({
  content,
  answers,
}: {
  content: StateContent;
  answers: AnswersByQuestionId;
}) {
  const { t } = useI18n();
  const router = useRouter();
  const { glossary, resultNotes, uncoveredDefenses } = content;
  const groups = matchDefenses(content, answers);

  return (
    <Screen
      footer={
        <Button
          label={t('defenses.talkToLegalAid')}
          icon={Phone}
          onPress={() => router.navigate('/help')}
        />
      }
    >
      <PageTitle title={t('defenses.resultsTitle')} subtitle={t('defenses.notAdvice')} />
      <Banner tone="primary" icon={Landmark} message={t('defenses.answerAndAttend')} />
      {groups.length === 0 && (
        <Card>
          <Text variant="headline">{t('defenses.noneFound')}</Text>
        </Card>
      )}
      {groups.map((group) => (
        <DefenseGroupCard key={group.question.id} group={group} glossary={glossary} />
      ))}
      {resultNotes.map((note) => (
        <Card key={note.id}>
          <Heading>{note.title}</Heading>
          <TopicText topic={note} glossary={glossary} />
        </Card>
      ))}
      <Section title={t('defenses.uncovered.title')}>
        <Text color="textSecondary">{t('defenses.uncovered.message')}</Text>
        <CardList>
          {uncoveredDefenses.map((topic) => (
            <Disclosure key={topic.id} label={topic.title}>
              <TopicText topic={topic} glossary={glossary} />
            </Disclosure>
          ))}
        </CardList>
      </Section>
      <CardList>
        <ListRow
          icon={FileText}
          title={t('help.summary.title')}
          subtitle={t('help.summary.subtitle')}
          onPress={() => router.navigate('/summary')}
        />
        <ListRow
          icon={Pencil}
          title={t('defenses.changeAnswers')}
          onPress={() => router.navigate('/questionnaire')}
        />
      </CardList>
    </Screen>
  );
}
