import type { StateContent } from '@/content/types';

/** Takes plain strings, since a route's parameters can hold anything. */
export function findFieldLocation(
  content: StateContent | null,
  paperType: string | null,
  field: string,
) {
  const paper = content?.papers.find((description) => description.paperType === paperType);
  const location = paper?.fieldLocations.find((candidate) => candidate.field === field);
  return location && { ...location, printedTitle: paper?.printedTitle };
}
