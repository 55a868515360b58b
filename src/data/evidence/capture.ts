import type { EvidenceCategory } from '@/content/types';
import { getI18n, selectLanguage } from '@/i18n/getI18n';
import { getLocalDate } from '@/i18n/localDateTime';
import type { PickResult } from '@/platform/mediaServices';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Database } from '@/platform/storageServices';
import { assertFreeSpace } from '@/storage/freeSpace';
import type { CaseStorage } from '@/storage/openCaseStorage';
import { runCleanup } from '@/storage/runCleanup';
import { deleteListedFiles } from '@/storage/temporaryFiles';

import { getSettings } from '../settings/settingsRepository';
import { deleteDraft, findDraft, saveDraft } from './draftsRepository';
import { readFileType } from './fileTypes';
import { type ImportContext, type ImportedFile, importEvidenceFile } from './importEvidenceFile';
import { MEGABYTE, readFileWith } from './inspectFile';

/** Enough for a large photo and its encrypted copy. */
const CAPTURE_BYTES = 30 * MEGABYTE;

/** Precedes every pick, because a pick's cleanup deletes the only copy of a pending capture. */
export function assertNoPendingCapture(db: Database): void {
  if (findDraft(db, 'pendingCapture')) {
    throw new Error('A picker was requested while a pendingCapture draft exists');
  }
}

/** Deletes the `pendingCapture` draft and its plaintext. */
export async function deletePendingCapture({ services, storage }: ImportContext): Promise<void> {
  deleteDraft(storage.db, 'pendingCapture');
  await deleteListedFiles(services.fileSystem, services.mediaPicker);
}

/** Skips the empty file that Android creates for the camera, and the rest of tmp/ on iOS. */
async function findCaptureUri({ fileSystem, mediaPicker }: PlatformServices) {
  for (const uri of mediaPicker.listTemporaryFiles()) {
    if (uri.endsWith('/')) continue;
    const fileType = await readFileWith(fileSystem, uri, readFileType);
    if (fileType?.kind === 'photo') return uri;
  }
  return null;
}

/** Opens the camera. After `picked`, the photo is pending until `savePendingCapture` resolves. */
export async function takePhoto(
  context: ImportContext,
  category: EvidenceCategory,
): Promise<PickResult['status']> {
  const { services, storage } = context;
  assertNoPendingCapture(storage.db);
  // From here on, the only photo among the picker's files is the capture.
  await deleteListedFiles(services.fileSystem, services.mediaPicker);
  assertFreeSpace(services.fileSystem, CAPTURE_BYTES);
  const date = getLocalDate(services.clock.getTimeMs());
  saveDraft(storage.db, 'pendingCapture', { category, date });

  try {
    const { status } = await services.mediaPicker.takePhoto();
    if (status !== 'picked') await deletePendingCapture(context);
    return status;
  } catch (error) {
    // The picker can fail while it reads the metadata of a photo that the camera has written.
    if ((await findCaptureUri(services)) !== null) return 'picked';
    await deletePendingCapture(context);
    throw error;
  }
}

/** Resolves to null when there is no photo. After a rejection the photo stays pending. */
export async function savePendingCapture(context: ImportContext): Promise<ImportedFile | null> {
  const capture = findDraft(context.storage.db, 'pendingCapture');
  if (!capture) throw new Error('savePendingCapture was called without a pendingCapture draft');

  const uri = await findCaptureUri(context.services);
  let importedFile: ImportedFile | null = null;
  if (uri !== null) {
    const file = { uri, name: null, durationSec: null };
    const details = { category: capture.category, eventDate: capture.date };
    importedFile = await importEvidenceFile(context, file, details, { isCapture: true });
  }
  await deletePendingCapture(context);
  return importedFile;
}

/**
 * Saves the photo that was pending when the process ended, and records the outcome as the
 * `captureNotice` draft. Resolves to false when the photo is still pending, in which case the
 * caller must keep the picker's files. It never rejects.
 */
export function recoverInterruptedCapture(
  services: PlatformServices,
  storage: CaseStorage,
): Promise<boolean> {
  const { db } = storage;
  return runCleanup(async () => {
    const capture = findDraft(db, 'pendingCapture');
    if (!capture) {
      // The notice of a saved photo lasts one launch. That of a lost one lasts until dismissed.
      if (findDraft(db, 'captureNotice')?.itemId) deleteDraft(db, 'captureNotice');
      return;
    }
    const language = getSettings(db).language ?? selectLanguage(services.locale.getLanguageCodes());
    const importedFile = await savePendingCapture({ services, storage, t: getI18n(language).t });
    const { category } = importedFile?.item ?? capture;
    saveDraft(db, 'captureNotice', { category, itemId: importedFile?.item.id ?? null });
  });
}
