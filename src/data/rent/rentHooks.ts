import { useServices } from '@/platform/useServices';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import {
  deleteRentEntry,
  findRentEntry,
  insertRentEntry,
  listRentEntries,
  type RentDetails,
  updateRentEntry,
} from './rentRepository';

export function useRentEntries() {
  return useDatabaseQuery(['rent', 'list'], listRentEntries);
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
