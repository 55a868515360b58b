import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { deleteDraft, type DraftKey, type DraftValues, findDraft } from './draftsRepository';

export function useDraft<Key extends DraftKey>(key: Key): DraftValues[Key] | null {
  return useDatabaseQuery(['evidence', 'draft', key], (db) => findDraft(db, key));
}

export function useDeleteDraft() {
  return useDatabaseMutation(['evidence'], deleteDraft);
}
