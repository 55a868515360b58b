import { useRouter } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  useBackupState,
  useConfirmRecoveryCode,
  useCreateRecoveryCode,
} from '@/data/backup/backupHooks';
import { useSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { ErrorBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { Checkbox } from '@/ui/Checkbox';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useAction } from '@/ui/useAction';

import { RecoveryCodeGrid } from './RecoveryCodeGrid';
import { useFallibleAction } from './useFallibleAction';

function HiddenCode({ onAuthenticated }: { onAuthenticated: () => void }) {
  const { t } = useI18n();
  const { authenticator } = useServices();
  const showToast = useToast();
  const failureMessage = t('backup.code.unlockFailed');

  const authenticate = useAction(async () => {
    // With the passcode removed, nothing can authenticate the tenant, who must not lose access.
    const result = await authenticator.authenticate(t('backup.code.prompt'));
    if (result === 'failure') showToast(failureMessage, 'error');
    else onAuthenticated();
  }, failureMessage);

  return (
    <Screen
      title={t('backup.code.title')}
      footer={<Button label={t('backup.code.unlock')} onPress={authenticate} />}
    >
      <EmptyState
        icon={LockKeyhole}
        title={t('backup.code.hiddenTitle')}
        message={t('backup.code.hiddenMessage')}
      />
    </Screen>
  );
}

function ConfirmationFooter() {
  const { t } = useI18n();
  const router = useRouter();
  const confirmRecoveryCode = useConfirmRecoveryCode();
  const [isChecked, setIsChecked] = useState(false);
  const confirm = useAction(async () => {
    await confirmRecoveryCode();
    router.back();
  });
  return (
    <>
      <Checkbox label={t('backup.code.confirm')} isChecked={isChecked} onChange={setIsChecked} />
      <Button label={t('common.continue')} isDisabled={!isChecked} onPress={confirm} />
    </>
  );
}

function VisibleCode() {
  const { t } = useI18n();
  const router = useRouter();
  const backupState = useBackupState();
  const createRecoveryCode = useCreateRecoveryCode();
  const { run: createCode, failure } = useFallibleAction(async () => {
    await createRecoveryCode();
  });
  const createCodeOnMount = useEffectEvent(createCode);
  useEffect(() => createCodeOnMount(), []);

  if (!backupState) {
    const retryAction = { label: t('common.tryAgain'), onPress: createCode };
    return (
      <Screen title={t('backup.code.title')}>
        {failure && <ErrorBanner message={t('common.saveFailed')} action={retryAction} />}
      </Screen>
    );
  }

  const footer = backupState.isCodeConfirmed ? (
    <Button label={t('common.done')} onPress={() => router.back()} />
  ) : (
    <ConfirmationFooter />
  );
  return (
    <Screen title={t('backup.code.title')} footer={footer}>
      <Column gap="xs">
        <Heading variant="title">{t('backup.code.heading')}</Heading>
        <Text color="textSecondary">{t('backup.code.message')}</Text>
      </Column>
      <RecoveryCodeGrid code={backupState.recoveryCode} />
      <CardList>
        <InfoRow icon={KeyRound} text={t('backup.code.noReset')} />
        <InfoRow icon={NotebookPen} text={t('backup.code.keepApart')} />
        <InfoRow icon={EyeOff} text={t('backup.code.keepPrivate')} />
      </CardList>
    </Screen>
  );
}

export function RecoveryCodeScreen() {
  const { appLock } = useSettings();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  if (appLock && !isAuthenticated) {
    return <HiddenCode onAuthenticated={() => setIsAuthenticated(true)} />;
  }
  return <VisibleCode />;
}
