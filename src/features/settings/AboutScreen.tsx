import { CONTENT_VERIFIED_ON, CONTENT_VERSION } from '@/content/loadContent';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';

const TOPICS = ['sources', 'directory', 'translation', 'privacy'] as const;

export function AboutScreen() {
  const { t, format } = useI18n();
  return (
    <Screen title={t('settings.about.shortTitle')}>
      <Banner title={t('settings.about.warningTitle')} message={t('settings.about.warning')} />
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Heading>{t(`settings.about.${topic}.title`)}</Heading>
          <Text color="textSecondary">
            {t(`settings.about.${topic}.text`, { date: format.date(CONTENT_VERIFIED_ON) })}
          </Text>
        </Card>
      ))}
      <Text variant="secondary" color="textSecondary">
        {t('settings.about.version', { version: CONTENT_VERSION })}
      </Text>
    </Screen>
  );
}
