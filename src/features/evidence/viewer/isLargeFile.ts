import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { MEGABYTE } from '@/data/evidence/inspectFile';

const MIN_LARGE_FILE_BYTES = 5 * MEGABYTE;

/** A smaller file decrypts so quickly that a progress bar would only flash. */
export function isLargeFile({ sizeBytes }: EvidenceItem): boolean {
  return (sizeBytes ?? 0) >= MIN_LARGE_FILE_BYTES;
}
