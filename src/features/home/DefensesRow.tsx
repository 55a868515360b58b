import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';

import { useAnswers } from '@/data/answers/answersHooks';
import { countAnswers, matchDefenses } from '@/data/answers/matchDefenses';
import { useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { ListRow } from '@/ui/ListRow';

export function DefensesRow() {
  const { t } = useI18n();
  const router = useRouter();
  const content = useStateContent();
  const answers = useAnswers();
  const openDefenses = () => router.navigate('/defenses');
  const uncheckedProps = {
    icon: ShieldQuestionMark,
    title: t('home.defenses.unchecked'),
    onPress: openDefenses,
  };
  if (!content)
    return (
      <ListRow
        {...uncheckedProps}
        title={t('common.tabs.defenses')}
        subtitle={t('home.notCovered')}
      />
    );

  const questionCount = content.questions.length;
  const answerCount = countAnswers(content.questions, answers);
  if (answerCount < questionCount) {
    const key = answerCount === 0 ? 'home.defenses.notStarted' : 'defenses.progress';
    return <ListRow {...uncheckedProps} subtitle={t(key, { answerCount, questionCount })} />;
  }

  const count = matchDefenses(content, answers).flatMap(({ defenses }) => defenses).length;
  return (
    <ListRow
      icon={ShieldCheck}
      tone="success"
      title={t('home.defenses.checked')}
      subtitle={count === 0 ? t('home.defenses.noneFound') : t('home.defenses.found', { count })}
      onPress={openDefenses}
    />
  );
}
