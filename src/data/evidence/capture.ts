import type { EvidenceCategory } from '@/content/types';
import { getI18n, selectLanguage } from '@/i18n/getI18n';
import type { PickResult } from '@/platform/mediaServices';
import type { PlatformServices } from '@/platform/PlatformServices';
import { assertFreeSpace } from '@/storage/freeSpace';
import type { CaseStorage } from '@/storage/openCaseStorage';
import { runCleanup } from '@/storage/runCleanup';

import { getLocalDate } from '../calendarDate';
import { getSettings } from '../settings/settingsRepository';
import { deleteDraft, findDraft, type PendingCapture, saveDraft } from './draftsRepository';
import { type ImportContext, type ImportedFile, importEvidenceFile } from './importEvidenceFile';
import { deletePickerFiles } from './importPickedFiles';
import { MEGABYTE, RejectedFileError } from './inspectFile';

/** Room for a large photo and its encrypted copy. */
const CAPTURE_BYTES = 30 * MEGABYTE;

/** Forgets the pending capture and deletes its plaintext. */
export async function clearPendingCapture({ services, storage }: ImportContext): Promise<void> {
  deleteDraft(storage.db, 'pendingCapture');
  await deletePickerFiles(services);
}

/** Opens the camera. After `picked`, the photo is pending until `savePendingCapture` succeeds. */
export async function takePhoto(
  context: ImportContext,
  category: EvidenceCategory,
): Promise<PickResult> {
  const { services, storage } = context;
  // From here on, the only file in the picker's directory is the capture.
  await deletePickerFiles(services);
  assertFreeSpace(services.fileSystem, CAPTURE_BYTES);
  const date = getLocalDate(services.clock.getTimeMs());
  saveDraft(storage.db, 'pendingCapture', { category, date });

  let result: PickResult | undefined;
  try {
    result = await services.mediaPicker.takePhoto();
    return result;
  } finally {
    if (result?.status !== 'picked') await clearPendingCapture(context);
  }
}

function importCapture(
  context: ImportContext,
  { category, date }: PendingCapture,
): Promise<ImportedFile> {
  const { fileSystem, mediaPicker } = context.services;
  // Android creates an empty file before the camera opens.
  const uri = mediaPicker
    .listTemporaryFiles()
    .find((fileUri) => !fileUri.endsWith('/') && fileSystem.getSizeBytes(fileUri) > 0);
  if (uri === undefined) throw new RejectedFileError('empty');
  const file = { uri, name: null, durationSec: null };
  return importEvidenceFile(context, file, { category, eventDate: date }, { isCapture: true });
}

/** After a failure the photo stays pending, for another attempt or the next launch. */
export async function savePendingCapture(context: ImportContext): Promise<ImportedFile> {
  const capture = findDraft(context.storage.db, 'pendingCapture');
  if (!capture) throw new Error('savePendingCapture was called without a pendingCapture draft');
  const importedFile = await importCapture(context, capture);
  await clearPendingCapture(context);
  return importedFile;
}

/**
 * Saves the photo that was pending when the process ended, and records the outcome as the
 * `captureNotice` draft. It must run before the temporary files are deleted. It never rejects.
 */
export async function recoverInterruptedCapture(
  services: PlatformServices,
  storage: CaseStorage,
): Promise<void> {
  const { db } = storage;
  await runCleanup(async () => {
    const capture = findDraft(db, 'pendingCapture');
    if (!capture) return;
    // The failure is recorded first, so a photo that crashes the decoder cannot block every launch.
    saveDraft(db, 'captureNotice', { category: capture.category, itemId: null });
    deleteDraft(db, 'pendingCapture');

    const language = getSettings(db).language ?? selectLanguage(services.locale.getLanguageCodes());
    const { item } = await importCapture({ services, storage, t: getI18n(language).t }, capture);
    saveDraft(db, 'captureNotice', { category: item.category, itemId: item.id });
  });
}
