import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/platform/storageServices';
import { evidenceItems } from '@/storage/schema';

import { MAX_TITLE_LENGTH } from '../evidence/evidenceForm';
import type { EvidenceItem } from '../evidence/evidenceRepository';

/** SQLite's LIKE folds the case of ASCII letters only, so each letter becomes a GLOB class. */
function createGlobPattern(searchText: string): string {
  const literalText = searchText.replace(/[*?[]|\p{L}/gu, (character) => {
    return `[${character}${character.toLowerCase()}${character.toUpperCase()}]`;
  });
  return `*${literalText}*`;
}

/** Searches the titles. Rent evidence comes first, and within it the items closest to `date`. */
export function listLikelyReceipts(
  db: Database,
  { date, searchText, limit }: { date: string; searchText: string; limit: number },
): EvidenceItem[] {
  // SQLite rejects a very long pattern.
  const pattern = createGlobPattern(searchText.trim().slice(0, MAX_TITLE_LENGTH));
  const { title, category, eventDate, addedAt } = evidenceItems;
  const timeMs = sql`coalesce(unixepoch(${eventDate}) * 1000, ${addedAt})`;
  return db
    .select()
    .from(evidenceItems)
    .where(sql`${title} GLOB ${pattern}`)
    .orderBy(desc(eq(category, 'rent')), sql`abs(${timeMs} - ${Date.parse(date)})`)
    .limit(limit)
    .all();
}
