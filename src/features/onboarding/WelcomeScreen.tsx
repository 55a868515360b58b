import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DoorClosedLocked from 'lucide-react-native/icons/door-closed-locked';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { useAcceptDisclaimer, useCaseRow } from '@/data/case/caseHooks';
import { useUpdateSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button, LinkButton } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAction } from '@/ui/useAction';

import { DisclaimerList } from './DisclaimerList';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen() {
  const { t, language } = useI18n();
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const acceptDisclaimer = useAcceptDisclaimer();
  const [isUnderstood, setIsUnderstood] = useState(useCaseRow() !== null);
  const otherLanguage = language === 'en' ? 'es' : 'en';

  const switchLanguage = useAction(() => updateSettings({ language: otherLanguage }));
  const continueToState = useAction(async () => {
    await acceptDisclaimer();
    router.navigate('/start/state');
  });

  return (
    <Screen
      footer={
        <>
          <Checkbox
            label={t('onboarding.understand')}
            isChecked={isUnderstood}
            onChange={setIsUnderstood}
          />
          <Button
            label={t('common.continue')}
            isDisabled={!isUnderstood}
            onPress={continueToState}
          />
        </>
      }
    >
      <Column gap="xs" style={{ marginTop: -spacing.md }}>
        <Row wrap justify="space-between">
          <LinkButton
            label={t('onboarding.lockedOut')}
            icon={DoorClosedLocked}
            onPress={() => router.navigate('/locked-out')}
          />
          <LinkButton
            label={t(`common.languages.${otherLanguage}`)}
            icon={Languages}
            onPress={switchLanguage}
          />
        </Row>
        <WelcomeIllustration />
      </Column>
      <Column gap="xs">
        <Heading variant="largeTitle">{t('onboarding.title')}</Heading>
        <Text color="textSecondary">{t('onboarding.subtitle')}</Text>
      </Column>
      <Column gap="xs">
        <DisclaimerList />
        <LinkButton
          label={t('settings.restore')}
          icon={ArchiveRestore}
          onPress={() => router.navigate('/restore')}
        />
      </Column>
    </Screen>
  );
}
