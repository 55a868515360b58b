import { useState } from 'react';

import { checkBackupHeader } from '@/data/backup/ArchiveReader';
import type { PickedFile } from '@/platform/mediaServices';
import { useServices } from '@/platform/useServices';

import { ChooseFileStep } from './ChooseFileStep';
import { EnterCodeStep, type UnlockedBackup } from './EnterCodeStep';
import { ReviewStep } from './ReviewStep';
import { useBackupFilePicker } from './useBackupFilePicker';
import { useFallibleAction } from './useFallibleAction';

/** Needs no open storage, because the recovery screen leads here too. */
export function RestoreScreen() {
  const services = useServices();
  const pickBackupFile = useBackupFilePicker();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [typedCode, setTypedCode] = useState('');
  const [backup, setBackup] = useState<UnlockedBackup | null>(null);

  const { run: chooseFile, failure } = useFallibleAction(async () => {
    setFile(null);
    setBackup(null);
    const pickedFile = await pickBackupFile();
    if (!pickedFile) return;
    await checkBackupHeader(services, pickedFile.uri);
    setFile(pickedFile);
  });

  if (!file) return <ChooseFileStep failure={failure} onChooseFile={chooseFile} />;
  if (backup) return <ReviewStep backup={backup} onChooseFile={chooseFile} />;
  return (
    <EnterCodeStep
      file={file}
      typedCode={typedCode}
      onChangeCode={setTypedCode}
      onUnlocked={setBackup}
      onChooseFile={chooseFile}
    />
  );
}
