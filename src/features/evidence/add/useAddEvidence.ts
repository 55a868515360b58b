import { useState } from 'react';

import type { EvidenceCategory } from '@/content/types';
import { useDatabaseMutation } from '@/data/databaseHooks';
import { clearPendingCapture, savePendingCapture, takePhoto } from '@/data/evidence/capture';
import { useDraft } from '@/data/evidence/draftHooks';
import {
  deletePickerFiles,
  importPickedFiles,
  type ImportResult,
} from '@/data/evidence/importPickedFiles';
import { RejectedFileError } from '@/data/evidence/inspectFile';
import { useStorage } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import type { PickResult } from '@/platform/mediaServices';
import { useServices } from '@/platform/useServices';
import { NotEnoughSpaceError } from '@/storage/freeSpace';
import { useAction } from '@/ui/useAction';
import { useCancellableTask } from '@/ui/useCancellableTask';
import { useConfirm } from '@/ui/useConfirm';

export type FileSource = 'camera' | 'library' | 'pdf';

export type PickFailure =
  | 'camera_denied'
  | 'library_denied'
  | 'camera_unavailable'
  | 'capture_missing'
  | 'not_enough_space'
  | 'picker_error';

export type AddStep =
  | { name: 'choosing'; failure?: PickFailure }
  | { name: 'importing'; fileCount: number }
  | { name: 'savingCapture' }
  | { name: 'captureUnsaved'; isOutOfSpace: boolean }
  | { name: 'finished'; results: ImportResult[] };

function getPickFailure(source: FileSource, { status }: PickResult): PickFailure | undefined {
  if (status === 'permission_denied')
    return source === 'camera' ? 'camera_denied' : 'library_denied';
  return status === 'camera_unavailable' ? status : undefined;
}

/** The steps of the add sheet, from opening a picker to the result of each file. */
export function useAddEvidence(category: EvidenceCategory) {
  const { t } = useI18n();
  const services = useServices();
  const context = { services, storage: useStorage(), t };
  const confirm = useConfirm();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const hasPendingCapture = useDraft('pendingCapture') !== null;
  const [step, setStep] = useState<AddStep>(
    hasPendingCapture ? { name: 'captureUnsaved', isOutOfSpace: false } : { name: 'choosing' },
  );
  // A sheet that was closed while it saved the capture has finished.
  if (step.name === 'captureUnsaved' && !hasPendingCapture) setStep({ name: 'choosing' });

  // The queue keeps the cleanup of a closed sheet from deleting the files of the next pick.
  const enqueueTask = useDatabaseMutation(
    ['evidence'],
    (_db, task: () => Promise<AddStep>) => task(),
    {
      queueName: 'evidenceImport',
    },
  );
  const runStep = useAction(async (task: () => Promise<AddStep>) => {
    try {
      setStep(await enqueueTask(task));
    } catch (error) {
      const failure = error instanceof NotEnoughSpaceError ? 'not_enough_space' : 'picker_error';
      setStep({ name: 'choosing', failure });
    }
  });

  async function saveCapture(): Promise<AddStep> {
    setStep({ name: 'savingCapture' });
    try {
      const importedFile = await savePendingCapture(context);
      return { name: 'finished', results: [{ ...importedFile, fileName: null }] };
    } catch (error) {
      if (!(error instanceof RejectedFileError)) {
        return { name: 'captureUnsaved', isOutOfSpace: error instanceof NotEnoughSpaceError };
      }
      await clearPendingCapture(context);
      return { name: 'choosing', failure: 'capture_missing' };
    }
  }

  async function discardCapture(): Promise<AddStep> {
    const isConfirmed = await confirm({
      title: t('evidence.capture.discardTitle'),
      message: t('evidence.capture.discardMessage'),
      confirmLabel: t('evidence.capture.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return step;
    await clearPendingCapture(context);
    return { name: 'choosing' };
  }

  async function addCapture(): Promise<AddStep> {
    const result = await takePhoto(context, category);
    if (result.status === 'picked') return saveCapture();
    return { name: 'choosing', failure: getPickFailure('camera', result) };
  }

  async function addChosenFiles(source: 'library' | 'pdf'): Promise<AddStep> {
    const { mediaPicker } = services;
    try {
      const result = await (source === 'pdf'
        ? mediaPicker.choosePdfs()
        : mediaPicker.choosePhotosOrVideos());
      if (result.status !== 'picked')
        return { name: 'choosing', failure: getPickFailure(source, result) };
      setStep({ name: 'importing', fileCount: result.files.length });
      const results = await runTask((options) =>
        importPickedFiles(context, result.files, category, options),
      );
      return { name: 'finished', results };
    } finally {
      await deletePickerFiles(services);
    }
  }

  return {
    step,
    fraction: fraction ?? 1,
    cancelImport: cancelTask,
    addFrom: (source: FileSource) =>
      runStep(() => (source === 'camera' ? addCapture() : addChosenFiles(source))),
    retryCapture: () => runStep(saveCapture),
    discardCapture: () => runStep(discardCapture),
    chooseAgain: () => setStep({ name: 'choosing' }),
  };
}
