import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { DisclaimerList } from './DisclaimerList';
import { WelcomeIllustration } from './WelcomeIllustration';

export function DisclaimerScreen() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <Screen
      title={t('settings.disclaimer')}
      footer={
        <Button
          label={t('defenses.talkToLegalAid')}
          icon={Phone}
          onPress={() => router.dismissTo('/help')}
        />
      }
    >
      <WelcomeIllustration />
      <DisclaimerList />
      <Text color="textSecondary">{t('onboarding.disclaimer.advice')}</Text>
    </Screen>
  );
}
