import type { HelpEntry } from '@/content/types';

function getRank(entry: HelpEntry, county: string | null): number {
  if (county !== null && entry.counties.includes(county)) return 0;
  return entry.statewide ? 1 : 2;
}

/** Orders local entries first, then statewide ones, then the rest. It omits none. */
export function sortHelpEntries(entries: HelpEntry[], county: string | null): HelpEntry[] {
  return [...entries].sort((first, second) => getRank(first, county) - getRank(second, county));
}
