import { useLocalSearchParams } from 'expo-router';

import { useEvidenceItem } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';

/** Returns the item that the route's `id` names, or null when there is none. */
export function useItemParam(): EvidenceItem | null {
  return useEvidenceItem(useLocalSearchParams<{ id: string }>().id);
}
