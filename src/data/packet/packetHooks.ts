import { useQueryClient } from '@tanstack/react-query';

import type { Database } from '@/platform/storageServices';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { getPacketDraft } from './packetDraft';
import { countPacketItems, listSelectableItems, listSelectedIds } from './packetRepository';

/** Under `evidence`, so that a change to an item refreshes these queries too. */
const QUERY_KEY = ['evidence', 'packet'] as const;

export function usePacketDraft() {
  return useDatabaseQuery([...QUERY_KEY, 'draft'], getPacketDraft);
}

export function usePacketCounts() {
  return useDatabaseQuery([...QUERY_KEY, 'counts'], countPacketItems);
}

export function useSelectableItems(limit: number) {
  return useDatabaseQuery([...QUERY_KEY, 'selectableItems', limit], (db) =>
    listSelectableItems(db, limit),
  );
}

export function useSelectedIds() {
  return useDatabaseQuery([...QUERY_KEY, 'selectedIds'], listSelectedIds);
}

/** Returns a function that runs `write` and refreshes the packet's queries, but no other evidence. */
export function usePacketMutation<Arguments extends unknown[]>(
  write: (db: Database, ...parameters: Arguments) => void,
): (...parameters: Arguments) => Promise<void> {
  const queryClient = useQueryClient();
  const mutate = useDatabaseMutation([], (db, parameters: Arguments) => {
    write(db, ...parameters);
    return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
  return (...parameters) => mutate(parameters);
}
