import type { Database } from '@/platform/storageServices';

import { findDraft, saveDraft } from '../evidence/draftsRepository';

export interface PacketOptions {
  includeNotes: boolean;
  includeDescriptions: boolean;
  includeRentRecord: boolean;
}

/** The tenant's choices. They are stored, so that a second printing has the same numbers. */
export interface PacketDraft extends PacketOptions {
  excludedIds: string[];
  /** Empty for the order by event date. */
  orderedIds: string[];
}

const DEFAULT_DRAFT: PacketDraft = {
  includeNotes: false,
  includeDescriptions: false,
  includeRentRecord: false,
  excludedIds: [],
  orderedIds: [],
};

export function getPacketDraft(db: Database): PacketDraft {
  return findDraft(db, 'packet') ?? DEFAULT_DRAFT;
}

export function updatePacketDraft(db: Database, changes: Partial<PacketDraft>): void {
  saveDraft(db, 'packet', { ...getPacketDraft(db), ...changes });
}
