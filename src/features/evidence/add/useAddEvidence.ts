import { useEffect, useEffectEvent } from 'react';

import type { EvidenceCategory } from '@/content/types';
import { useDatabaseMutation } from '@/data/databaseHooks';
import {
  assertNoPendingCapture,
  deletePendingCapture,
  savePendingCapture,
  takePhoto,
} from '@/data/evidence/capture';
import { importPickedFiles } from '@/data/evidence/importPickedFiles';
import { useStorage } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import type { PickedFile, PickResult } from '@/platform/mediaServices';
import { useServices } from '@/platform/useServices';
import { NotEnoughSpaceError } from '@/storage/freeSpace';
import { deleteListedFiles } from '@/storage/temporaryFiles';

import { type AddFailure, type AddStep, IDLE_STEP, isRunning, useAddStep } from './useAddStep';

export type FileSource = 'camera' | 'library' | 'pdf';

function getStepWithoutFiles(source: FileSource, status: PickResult['status']): AddStep {
  if (status === 'permission_denied') {
    return { name: 'idle', failure: source === 'camera' ? 'camera_denied' : 'library_denied' };
  }
  return status === 'camera_unavailable' ? { name: 'idle', failure: status } : IDLE_STEP;
}

function getStepAfterError(error: unknown, failure: AddFailure): AddStep {
  const isOutOfSpace = error instanceof NotEnoughSpaceError;
  return { name: 'idle', failure: isOutOfSpace ? 'not_enough_space' : failure };
}

/** The actions of the add sheet, from opening a picker to the result of each file. */
export function useAddEvidence(category: EvidenceCategory) {
  const { t } = useI18n();
  const services = useServices();
  const storage = useStorage();
  const context = { services, storage, t };
  const { step, getStep, setStep } = useAddStep();
  const runAndRefresh = useDatabaseMutation(['evidence'], (_db, task: () => Promise<AddStep>) =>
    task(),
  );
  const deleteCapture = useDatabaseMutation(['evidence'], () => deletePendingCapture(context));

  // An outcome that the sheet has shown is not shown again.
  const clearOutcome = useEffectEvent(() => {
    if (!isRunning(getStep())) setStep(IDLE_STEP);
  });
  useEffect(() => () => clearOutcome(), []);

  function startTask(firstStep: AddStep, task: () => Promise<AddStep>) {
    if (isRunning(getStep())) return;
    setStep(firstStep);
    runAndRefresh(task).then(setStep, (error: unknown) =>
      setStep(getStepAfterError(error, 'picker_error')),
    );
  }

  async function saveCapture(): Promise<AddStep> {
    try {
      const importedFile = await savePendingCapture(context);
      if (!importedFile) return { name: 'idle', failure: 'capture_missing' };
      return { name: 'finished', results: [{ ...importedFile, fileName: null }] };
    } catch (error) {
      return getStepAfterError(error, 'save_failed');
    }
  }

  async function addCapture(): Promise<AddStep> {
    const status = await takePhoto(context, category);
    if (status !== 'picked') return getStepWithoutFiles('camera', status);
    setStep({ name: 'waiting', operation: 'savingCapture' });
    return saveCapture();
  }

  async function importFiles(files: PickedFile[]): Promise<AddStep> {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    function onProgress(exactFraction: number) {
      // Whole percents limit an import of any size to 100 renders.
      const fraction = Math.floor(exactFraction * 100) / 100;
      setStep({ name: 'importing', fileCount: files.length, fraction, cancel });
    }
    onProgress(0);
    const options = { signal: controller.signal, onProgress };
    const results = await importPickedFiles(context, files, category, options);
    return { name: 'finished', results };
  }

  async function addChosenFiles(source: 'library' | 'pdf'): Promise<AddStep> {
    const { fileSystem, mediaPicker } = services;
    assertNoPendingCapture(storage.db);
    try {
      const result = await (source === 'pdf'
        ? mediaPicker.choosePdfs()
        : mediaPicker.choosePhotosOrVideos());
      if (result.status !== 'picked') return getStepWithoutFiles(source, result.status);
      return await importFiles(result.files);
    } finally {
      await deleteListedFiles(fileSystem, mediaPicker);
    }
  }

  function addFromSource(source: FileSource) {
    if (source === 'camera') startTask({ name: 'waiting', operation: 'openingCamera' }, addCapture);
    else startTask({ name: 'waiting', operation: 'copyingFiles' }, () => addChosenFiles(source));
  }

  async function discardCapture() {
    await deleteCapture();
    setStep(IDLE_STEP);
  }

  return {
    step,
    addFromSource,
    retryCapture: () => startTask({ name: 'waiting', operation: 'savingCapture' }, saveCapture),
    discardCapture,
    clearResults: () => setStep(IDLE_STEP),
  };
}
