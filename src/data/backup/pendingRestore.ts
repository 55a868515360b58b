import type { DatabaseService } from '@/platform/storageServices';
import { decodeUtf8, encodeUtf8 } from '@/storage/bytes';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import type { CaseStorage } from '@/storage/openCaseStorage';

import { findCase } from '../case/caseRepository';
import type { Manifest } from './manifest';
import { replaceCase } from './replaceCase';

/** No row references this name, so orphan cleanup deletes the file once a storage opens. */
const PENDING_RESTORE_NAME = 'pending-restore';

export interface PendingRestore {
  /** Its rows reference files that are already stored. */
  manifest: Manifest;
  code: string;
}

/**
 * Replaces a database that does not open. The rows are stored before it is deleted, so a kill at
 * any step leaves either that database or a restore that the next launch completes.
 */
export async function commitPendingRestore(
  database: DatabaseService,
  files: EncryptedFileStore,
  pendingRestore: PendingRestore,
): Promise<void> {
  files.delete(PENDING_RESTORE_NAME);
  await files.writeBytes(PENDING_RESTORE_NAME, encodeUtf8(JSON.stringify(pendingRestore)));
  try {
    database.delete();
  } catch (error) {
    files.delete(PENDING_RESTORE_NAME);
    throw error;
  }
}

/** Applies only to a database without a case, so it never replaces rows or runs twice. */
export async function applyPendingRestore({ db, files }: CaseStorage): Promise<void> {
  if (!files.exists(PENDING_RESTORE_NAME) || findCase(db)) return;
  const json = decodeUtf8(await files.readBytes(PENDING_RESTORE_NAME));
  const { manifest, code } = JSON.parse(json) as PendingRestore;
  replaceCase(db, manifest, code);
}
