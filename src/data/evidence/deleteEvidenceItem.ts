import type { CaseStorage } from '@/storage/openCaseStorage';
import { runCleanups } from '@/storage/runCleanup';

import { deleteDraft, findDraft, getFormDraftKey } from './draftsRepository';
import { deleteEvidenceRow, type EvidenceItem } from './evidenceRepository';

/** The row goes first. A file that outlives it is an orphan, which the next launch deletes. */
export async function deleteEvidenceItem(
  { db, files }: CaseStorage,
  item: EvidenceItem,
): Promise<void> {
  db.transaction((transaction) => {
    deleteEvidenceRow(transaction, item.id);
    deleteDraft(transaction, getFormDraftKey(item.id));
    if (findDraft(transaction, 'captureNotice')?.itemId === item.id) {
      deleteDraft(transaction, 'captureNotice');
    }
  });
  const names = [item.encryptedPath, item.thumbnailPath].filter((name) => name !== null);
  await runCleanups(names.map((name) => () => files.delete(name)));
}
