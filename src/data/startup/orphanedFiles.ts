import type { Database } from '@/platform/storageServices';
import type { CaseStorage } from '@/storage/openCaseStorage';
import { evidenceItems } from '@/storage/schema';

export function listReferencedFileNames(db: Database): string[] {
  const { encryptedPath, thumbnailPath } = evidenceItems;
  const rows = db.select({ encryptedPath, thumbnailPath }).from(evidenceItems).all();
  return rows
    .flatMap((row) => [row.encryptedPath, row.thumbnailPath])
    .filter((name) => name !== null);
}

/** Synchronous, so no write can fall between the query and the deletions. */
export function deleteOrphanedFiles({ db, files }: CaseStorage): void {
  files.deleteOrphans(new Set(listReferencedFileNames(db)));
}
