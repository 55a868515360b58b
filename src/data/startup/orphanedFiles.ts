import type { Database } from '@/platform/storageServices';
import type { CaseStorage } from '@/storage/openCaseStorage';
import { evidenceItems } from '@/storage/schema';

function listReferencedFileNames(db: Database): string[] {
  const { encryptedPath, thumbnailPath } = evidenceItems;
  const rows = db.select({ encryptedPath, thumbnailPath }).from(evidenceItems).all();
  return rows
    .flatMap((row) => [row.encryptedPath, row.thumbnailPath])
    .filter((name) => name !== null);
}

/** A row that is inserted after the query is safe, because `files` keeps the names it wrote. */
export async function deleteOrphanedFiles({ db, files }: CaseStorage): Promise<void> {
  await files.deleteOrphans(new Set(listReferencedFileNames(db)));
}
