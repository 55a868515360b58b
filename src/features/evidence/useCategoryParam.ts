import { useLocalSearchParams } from 'expo-router';

import { EVIDENCE_CATEGORIES, type EvidenceCategory } from '@/content/types';

/** Returns the route's `category`, or the first category when it is missing or unknown. */
export function useCategoryParam(): EvidenceCategory {
  const { category } = useLocalSearchParams();
  return EVIDENCE_CATEGORIES.find((candidate) => candidate === category) ?? EVIDENCE_CATEGORIES[0];
}
