import { useQueryClient } from '@tanstack/react-query';

import { useDatabaseMutation, useDatabaseQuery } from '@/data/databaseHooks';
import { listEvidenceItems } from '@/data/evidence/evidenceRepository';
import { useRentEntries } from '@/data/rent/rentHooks';

import {
  getPacketDraft,
  listSelectedItems,
  type PacketDraft,
  savePacketDraft,
} from './packetDraft';

const DRAFT_QUERY_KEY: ['evidence', string] = ['evidence', 'packetDraft'];

type GetDraftChanges = (draft: PacketDraft) => Partial<PacketDraft>;

/** The evidence, the tenant's choices and the exhibits that follow from both. */
export function usePacket() {
  const queryClient = useQueryClient();
  const items = useDatabaseQuery(['evidence', 'all'], listEvidenceItems);
  const draft = useDatabaseQuery(DRAFT_QUERY_KEY, getPacketDraft);
  const hasRentEntries = useRentEntries().length > 0;

  // It lists no entity, so that a tap does not read every evidence item again.
  const updateDraft = useDatabaseMutation([], async (db, getChanges: GetDraftChanges) => {
    const storedDraft = getPacketDraft(db);
    savePacketDraft(db, { ...storedDraft, ...getChanges(storedDraft) });
    await queryClient.invalidateQueries({ queryKey: DRAFT_QUERY_KEY });
  });

  return {
    items,
    draft,
    updateDraft,
    hasRentEntries,
    selectedItems: listSelectedItems(items, draft),
    hasRentExhibit: hasRentEntries && draft.includeRentRecord,
  };
}
