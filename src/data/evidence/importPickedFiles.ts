import type { EvidenceCategory } from '@/content/types';
import type { PickedFile } from '@/platform/mediaServices';
import { CancelledError, type TaskOptions } from '@/storage/cancellation';
import { assertFreeSpace, NotEnoughSpaceError } from '@/storage/freeSpace';
import { runCleanup } from '@/storage/runCleanup';

import { type ImportContext, type ImportedFile, importEvidenceFile } from './importEvidenceFile';
import { RejectedFileError, type RejectionReason } from './inspectFile';

export type ImportFailure = RejectionReason | 'not_enough_space' | 'cancelled' | 'device_error';

export type ImportResult = (ImportedFile | { status: 'failed'; failure: ImportFailure }) & {
  fileName: string | null;
};

function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof RejectedFileError) return error.reason;
  if (error instanceof NotEnoughSpaceError) return 'not_enough_space';
  return error instanceof CancelledError ? 'cancelled' : 'device_error';
}

function createFailedResult(file: PickedFile, error: unknown): ImportResult {
  return { status: 'failed', failure: getImportFailure(error), fileName: file.name };
}

/** Returns one result for each of `files`, also after a cancel. The caller deletes other copies. */
export async function importPickedFiles(
  context: ImportContext,
  files: PickedFile[],
  category: EvidenceCategory,
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportResult[]> {
  const { services } = context;
  try {
    // Android's picker truncates its copies on a full disk, and each deletion would hide that.
    assertFreeSpace(services.fileSystem, 0);
  } catch (error) {
    return files.map((file) => createFailedResult(file, error));
  }

  const results: ImportResult[] = [];
  for (const [index, file] of files.entries()) {
    const options: TaskOptions = {
      signal,
      onProgress: (fraction) => onProgress?.((index + fraction) / files.length),
    };
    try {
      const importedFile = await importEvidenceFile(context, file, { category }, options);
      results.push({ ...importedFile, fileName: file.name });
    } catch (error) {
      results.push(createFailedResult(file, error));
    }
    // Frees the space for the next file.
    await runCleanup(() => services.fileSystem.delete(file.uri));
  }
  return results;
}
