import { useServices } from '@/platform/useServices';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import {
  deleteRentEntry,
  findRentEntry,
  getRentTotals,
  insertRentEntry,
  listLatestRentEntries,
  type RentDetails,
  type RentKind,
  updateRentEntry,
} from './rentRepository';

export function useLatestRentEntries(limit: number, kinds?: RentKind[]) {
  return useDatabaseQuery(['rent', 'latest', limit, kinds], (db) =>
    listLatestRentEntries(db, limit, kinds),
  );
}

export function useHasRentEntries(): boolean {
  return useLatestRentEntries(1).length > 0;
}

export function useRentTotals() {
  return useDatabaseQuery(['rent', 'totals'], getRentTotals);
}

/** Returns null for an `id` of null and for a deleted entry. */
export function useRentEntry(id: string | null) {
  return useDatabaseQuery(['rent', 'entry', id], (db) =>
    id === null ? null : findRentEntry(db, id),
  );
}

/** Returns a function that updates the entry `id`, or creates one when `id` is null. */
export function useSaveRentEntry(id: string | null) {
  const { cipher, clock } = useServices();
  return useDatabaseMutation(['rent'], (db, details: RentDetails) =>
    id === null
      ? insertRentEntry(db, { ...details, id: cipher.createUuid(), addedAt: clock.getTimeMs() })
      : updateRentEntry(db, id, details),
  );
}

export function useDeleteRentEntry() {
  return useDatabaseMutation(['rent'], deleteRentEntry);
}
