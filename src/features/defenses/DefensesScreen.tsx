import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';

import { useAnswers } from '@/data/answers/answersHooks';
import { countAnswers } from '@/data/answers/matchDefenses';
import { useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Card, CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { PageTitle } from '@/ui/PageTitle';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { UnlistedStateNotice } from '@/ui/UnlistedStateNotice';

import { Results } from './Results';

export function DefensesScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const content = useStateContent();
  const answers = useAnswers();
  const pageTitle = (
    <PageTitle title={t('common.tabs.defenses')} subtitle={t('defenses.notAdvice')} />
  );

  if (!content) {
    return (
      <Screen>
        {pageTitle}
        <UnlistedStateNotice>
          <Button
            label={t('guidance.clerk.title')}
            onPress={() => router.navigate('/guidance/clerk')}
          />
        </UnlistedStateNotice>
      </Screen>
    );
  }

  const questionCount = content.questions.length;
  const answerCount = countAnswers(content.questions, answers);
  if (answerCount === questionCount) return <Results content={content} answers={answers} />;

  const progress = t('defenses.progress', { answerCount, questionCount });
  return (
    <Screen>
      {pageTitle}
      <EmptyState
        icon={ShieldQuestionMark}
        title={t('defenses.intro.title')}
        message={t('defenses.intro.message')}
      >
        {answerCount === 0 ? (
          <CardList>
            <InfoRow
              icon={Check}
              iconColor="success"
              text={t('defenses.intro.length', { questionCount })}
            />
            <InfoRow icon={Check} iconColor="success" text={t('defenses.intro.unsure')} />
            <InfoRow icon={Check} iconColor="success" text={t('defenses.intro.private')} />
          </CardList>
        ) : (
          <Card>
            <Text weight="semibold">{progress}</Text>
            <ProgressBar fraction={answerCount / questionCount} accessibilityLabel={progress} />
          </Card>
        )}
        <Button
          label={t(answerCount === 0 ? 'defenses.intro.start' : 'defenses.intro.resume')}
          onPress={() => router.navigate('/questionnaire')}
        />
      </EmptyState>
    </Screen>
  );
}
