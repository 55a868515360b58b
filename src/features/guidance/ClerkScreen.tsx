import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { useCase, useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button, LinkButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { NumberedList } from '@/ui/NumberedList';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';
import { useColors } from '@/ui/useColors';

export function ClerkScreen() {
  const { t, locale } = useI18n();
  const router = useRouter();
  const colors = useColors();
  const { caseNumber } = useCase();
  const content = useStateContent();
  const { questions, nextSteps } =
    content?.clerkScript ?? t('guidance.clerk.general', { returnObjects: true });

  return (
    <Screen
      title={t('guidance.clerk.title')}
      footer={
        <Button
          label={t('guidance.clerk.addDate')}
          icon={CalendarPlus}
          onPress={() => router.navigate('/dates/new?source=clerk')}
        />
      }
    >
      <Column>
        <Text color="textSecondary">{t('guidance.clerk.intro')}</Text>
        {content && (
          <LinkButton
            label={t('guidance.clerk.findCourt')}
            icon={Phone}
            onPress={() => router.dismissTo('/help?section=court')}
          />
        )}
      </Column>
      <View
        accessible
        accessibilityLanguage={locale}
        style={[styles.script, { backgroundColor: colors.brand }]}
      >
        <Text variant="label" color="onBrandSecondary">
          {t('guidance.clerk.say')}
        </Text>
        <Text color="onBrand">
          {t(
            caseNumber === null ? 'guidance.clerk.openingWithoutNumber' : 'guidance.clerk.opening',
          )}
        </Text>
        {caseNumber !== null && (
          <Text variant="largeTitle" color="accent">
            {caseNumber}
          </Text>
        )}
      </View>
      <Section title={t('guidance.clerk.ask')}>
        <Card>
          <NumberedList items={questions} />
        </Card>
      </Section>
      <Section title={t('guidance.clerk.cannotSay')}>
        <Card style={{ gap: spacing.md }}>
          {nextSteps.map((nextStep) => (
            <Text key={nextStep}>{nextStep}</Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  script: { padding: 18, gap: spacing.xs, borderRadius: radius.card },
});
