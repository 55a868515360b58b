import { eq } from 'drizzle-orm';

import type { EvidenceCategory } from '@/content/types';
import type { Database } from '@/platform/storageServices';
import { drafts } from '@/storage/schema';

import type { PacketDraft } from '../packet/packetDraft';
import type { EvidenceFormValues } from './evidenceForm';

/** Exists from the moment that the camera opens until the photo is saved or discarded. */
export interface PendingCapture {
  category: EvidenceCategory;
  /** The day on which the camera opened. */
  date: string;
}

/** What a launch did with a `PendingCapture`. `itemId` is null when the photo was not saved. */
export interface CaptureNotice {
  category: EvidenceCategory;
  itemId: string | null;
}

export type FormDraftKey = `evidenceForm:${string}`;

export type DraftValues = Record<FormDraftKey, EvidenceFormValues> & {
  pendingCapture: PendingCapture;
  captureNotice: CaptureNotice;
  packet: PacketDraft;
};

export type DraftKey = keyof DraftValues;

/** An `itemId` of null stands for a note that has not been saved yet. */
export function getFormDraftKey(itemId: string | null): FormDraftKey {
  return `evidenceForm:${itemId ?? 'newNote'}`;
}

export function findDraft<Key extends DraftKey>(db: Database, key: Key): DraftValues[Key] | null {
  const [row] = db.select().from(drafts).where(eq(drafts.key, key)).all();
  return row ? (row.value as DraftValues[Key]) : null;
}

export function saveDraft<Key extends DraftKey>(
  db: Database,
  key: Key,
  value: DraftValues[Key],
): void {
  db.insert(drafts)
    .values({ key, value })
    .onConflictDoUpdate({ target: drafts.key, set: { value } })
    .run();
}

export function deleteDraft(db: Database, key: DraftKey): void {
  db.delete(drafts).where(eq(drafts.key, key)).run();
}
