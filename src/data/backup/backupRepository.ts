import { sql } from 'drizzle-orm';

import type { Cipher, Database } from '@/platform/storageServices';
import { backupState, evidenceItems } from '@/storage/schema';

import { createRecoveryCode } from './recoveryCode';

export type BackupState = typeof backupState.$inferSelect;

export interface BackupStatus {
  /** Null until a backup is saved. */
  lastSavedAtMs: number | null;
  /** False until a backup is saved. */
  hasChangedSinceBackup: boolean;
  /** True when the case has evidence and no backup holds its current state. */
  shouldOfferBackup: boolean;
}

/** Covers an item's thumbnail, its row and its framing. */
const ITEM_OVERHEAD_BYTES = 64 * 1024;

export function getBackupState(db: Database): BackupState | null {
  return db.select().from(backupState).get() ?? null;
}

/** Creates the recovery code at the first call. */
export async function ensureBackupState(db: Database, cipher: Cipher): Promise<BackupState> {
  const recoveryCode = await createRecoveryCode(cipher);
  // Reads after the await, so that concurrent calls agree on one code.
  return getBackupState(db) ?? db.insert(backupState).values({ recoveryCode }).returning().get();
}

export function confirmRecoveryCode(db: Database): void {
  db.update(backupState).set({ isCodeConfirmed: true }).run();
}

/** Takes the `changeCount` from when the backup began, so a change made meanwhile still counts. */
export function markBackupSaved(db: Database, savedChangeCount: number, savedAt: number): void {
  db.update(backupState).set({ savedChangeCount, savedAt }).run();
}

/** Reads two rows, whatever the size of the case. */
export function getBackupStatus(db: Database): BackupStatus {
  const state = getBackupState(db);
  const lastSavedAtMs = state?.savedAt ?? null;
  const isUpToDate = state !== null && state.savedChangeCount === state.changeCount;
  const firstItem = db.select({ id: evidenceItems.id }).from(evidenceItems).limit(1).get();
  return {
    lastSavedAtMs,
    hasChangedSinceBackup: lastSavedAtMs !== null && !isUpToDate,
    shouldOfferBackup: firstItem !== undefined && !isUpToDate,
  };
}

export function estimateBackupBytes(db: Database): number {
  const totalBytes = sql<number>`total(${evidenceItems.sizeBytes}) + count(*) * ${ITEM_OVERHEAD_BYTES}`;
  const row = db.select({ totalBytes }).from(evidenceItems).get();
  return ITEM_OVERHEAD_BYTES + (row?.totalBytes ?? 0);
}
