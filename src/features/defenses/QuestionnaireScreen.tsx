import { Redirect, useIsFocused, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';

import { useAnswers, useSaveAnswer } from '@/data/answers/answersHooks';
import { useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { categoryIcons } from '@/ui/categoryIcons';
import { FocusedHeading } from '@/ui/FocusedHeading';
import { Icon, IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { RadioGroup } from '@/ui/RadioGroup';
import { Screen } from '@/ui/Screen';
import { StepHeader } from '@/ui/StepHeader';
import { Text } from '@/ui/Text';
import { useConcurrentAction } from '@/ui/useAction';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';

const ANSWERS = ['yes', 'no', 'unsure'] as const;

export function QuestionnaireScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const questions = useStateContent()?.questions ?? [];
  const answers = useAnswers();
  const saveAnswer = useConcurrentAction(useSaveAnswer());
  // Resumes at the first unanswered question. A finished questionnaire starts at the first.
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      questions.findIndex(({ id }) => answers[id] === undefined),
    ),
  );
  const showPreviousQuestion = () => setIndex(index - 1);
  useAndroidBackButton(useIsFocused() && index > 0, showPreviousQuestion);

  const question = questions[index];
  if (!question) return <Redirect href="/defenses" />;

  const { id, text, hint, topic } = question;
  const isLast = index === questions.length - 1;
  return (
    <Screen
      contentKey={id}
      header={
        <StepHeader
          label={t('defenses.questionNumber', {
            number: index + 1,
            questionCount: questions.length,
          })}
          fraction={(index + 1) / questions.length}
          onBack={index === 0 ? () => router.back() : showPreviousQuestion}
          isClosable
        />
      }
      footer={
        <Button
          label={t(isLast ? 'defenses.seeResults' : 'defenses.next')}
          isDisabled={answers[id] === undefined}
          onPress={() => (isLast ? router.dismissTo('/defenses') : setIndex(index + 1))}
        />
      }
    >
      {topic === 'rights' ? (
        <IconTile icon={Scale} />
      ) : (
        <IconTile icon={categoryIcons[topic]} tone={topic} />
      )}
      <Column gap="sm">
        <FocusedHeading text={text} variant="largeTitle" />
        {hint !== undefined && <Text color="textSecondary">{hint}</Text>}
      </Column>

      <RadioGroup
        accessibilityLabel={t('defenses.yourAnswer')}
        choices={ANSWERS.map((value) => ({ value, label: t(`defenses.answers.${value}`) }))}
        value={answers[id]}
        onChange={(answer) => saveAnswer({ questionId: id, answer })}
      />
      <Row gap="sm">
        <Icon icon={Lock} size={17} />
        <Text variant="secondary" color="textSecondary">
          {t('defenses.answersSaved')}
        </Text>
      </Row>
    </Screen>
  );
}
