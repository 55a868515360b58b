import { eq } from 'drizzle-orm';

import type { Database } from '@/platform/storageServices';
import { drafts } from '@/storage/schema';

const DRAFT_KEY = 'packet';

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
  const [row] = db.select().from(drafts).where(eq(drafts.key, DRAFT_KEY)).all();
  return row ? (row.value as PacketDraft) : DEFAULT_DRAFT;
}

export function updatePacketDraft(db: Database, changes: Partial<PacketDraft>): void {
  const value = { ...getPacketDraft(db), ...changes };
  db.insert(drafts)
    .values({ key: DRAFT_KEY, value })
    .onConflictDoUpdate({ target: drafts.key, set: { value } })
    .run();
}
