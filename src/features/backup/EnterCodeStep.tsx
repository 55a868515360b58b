import { useState } from 'react';

import { BackupError } from '@/data/backup/BackupError';
import type { Manifest } from '@/data/backup/manifest';
import { findCodeProblem, normalizeRecoveryCode } from '@/data/backup/recoveryCode';
import { type BackupSource, readBackupManifest } from '@/data/backup/restoreBackup';
import { useI18n } from '@/i18n/useI18n';
import type { PickedFile } from '@/platform/mediaServices';
import { useServices } from '@/platform/useServices';
import { Button, LinkButton } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { FailureBanner } from './FailureBanner';
import { FileNameCard } from './FileNameCard';
import { useFallibleAction } from './useFallibleAction';

export interface UnlockedBackup {
  source: BackupSource;
  manifest: Manifest;
}

interface EnterCodeStepProps {
  file: PickedFile;
  typedCode: string;
  onChangeCode: (typedCode: string) => void;
  onUnlocked: (backup: UnlockedBackup) => void;
  onChooseFile: () => void;
}

export function EnterCodeStep({
  file,
  typedCode,
  onChangeCode,
  onUnlocked,
  onChooseFile,
}: EnterCodeStepProps) {
  const { t } = useI18n();
  const services = useServices();
  const [codeError, setCodeError] = useState<string>();
  useAnnouncement(codeError ?? t('backup.restore.codeHeading'));

  const {
    run: submit,
    failure,
    isPending,
  } = useFallibleAction(async () => {
    const code = normalizeRecoveryCode(typedCode);
    const problem = findCodeProblem(code);
    if (problem) {
      setCodeError(t(`backup.restore.codeProblems.${problem}`, { length: code.length }));
      return;
    }

    setCodeError(undefined);
    const source = { uri: file.uri, code };
    try {
      onUnlocked({ source, manifest: await readBackupManifest(services, source) });
    } catch (error) {
      if (!(error instanceof BackupError && error.problem === 'wrong_code')) throw error;
      setCodeError(t('backup.restore.problems.wrong_code'));
    }
  });

  return (
    <Screen
      title={t('backup.restore.title')}
      footer={<Button label={t('common.continue')} isBusy={isPending} onPress={submit} />}
    >
      {failure && <FailureBanner {...failure} defaultMessage={t('backup.restore.failed')} />}
      <Column gap="xs">
        <Heading variant="title">{t('backup.restore.codeHeading')}</Heading>
        <Text color="textSecondary">{t('backup.restore.codeMessage')}</Text>
      </Column>
      <TextField
        label={t('backup.restore.codeLabel')}
        hint={t('backup.restore.codeHint')}
        error={codeError}
        value={typedCode}
        onChangeText={onChangeCode}
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
      />
      <Column>
        {file.name !== null && <FileNameCard fileName={file.name} />}
        <LinkButton label={t('backup.restore.chooseAnotherFile')} onPress={onChooseFile} />
      </Column>
    </Screen>
  );
}
