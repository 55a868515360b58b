import { skipToken, useQuery } from '@tanstack/react-query';

import type { EvidenceCategory } from '@/content/types';
import { useServices } from '@/platform/useServices';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { useStorage } from '../startup/storageContext';
import { deleteEvidenceItem } from './deleteEvidenceItem';
import { deleteDraft, getFormDraftKey } from './draftsRepository';
import {
  countItemsByCategory,
  type EvidenceDetails,
  type EvidenceItem,
  findEvidenceItem,
  insertEvidenceItem,
  listCategoryItems,
  updateEvidenceItem,
} from './evidenceRepository';
import { readThumbnailUri } from './thumbnails';

export function useEvidenceCounts(): Record<EvidenceCategory, number> {
  return useDatabaseQuery(['evidence', 'counts'], countItemsByCategory);
}

/** Returns null for an `id` of null and for a deleted item. */
export function useEvidenceItem(id: string | null): EvidenceItem | null {
  return useDatabaseQuery(['evidence', 'item', id], (db) =>
    id === null ? null : findEvidenceItem(db, id),
  );
}

export function useCategoryItems(category: EvidenceCategory, limit: number): EvidenceItem[] {
  return useDatabaseQuery(['evidence', 'category', category, limit], (db) =>
    listCategoryItems(db, category, limit),
  );
}

/**
 * Returns a data URI, or null while it loads and when there is no readable thumbnail. A caller
 * passes null while the app is locked, which also drops the plaintext from memory.
 */
export function useThumbnailUri(item: Pick<EvidenceItem, 'thumbnailPath'> | null): string | null {
  const { files } = useStorage();
  const name = item?.thumbnailPath ?? null;
  const { data } = useQuery({
    queryKey: ['thumbnail', name],
    queryFn: name === null ? skipToken : () => readThumbnailUri(files, name),
    gcTime: 0,
  });
  return data ?? null;
}

/** Returns a function that updates `itemId`, or creates a note when it is null. */
export function useSaveEvidenceDetails(itemId: string | null) {
  const { cipher, clock } = useServices();
  return useDatabaseMutation(['evidence'], (db, details: EvidenceDetails) =>
    db.transaction((transaction) => {
      deleteDraft(transaction, getFormDraftKey(itemId));
      if (itemId === null) {
        const note = { id: cipher.createUuid(), kind: 'note', addedAt: clock.getTimeMs() } as const;
        insertEvidenceItem(transaction, { ...details, ...note });
      } else {
        updateEvidenceItem(transaction, itemId, details);
      }
    }),
  );
}

/** A rent entry can reference the item as its receipt. */
export function useDeleteEvidenceItem() {
  const storage = useStorage();
  return useDatabaseMutation(['evidence', 'rent'], (_db, item: EvidenceItem) =>
    deleteEvidenceItem(storage, item),
  );
}
