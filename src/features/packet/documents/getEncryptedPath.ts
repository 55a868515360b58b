import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { UnreadableFileError } from '@/storage/EncryptedFileStore';

export function getEncryptedPath({ id, encryptedPath }: EvidenceItem): string {
  if (encryptedPath === null) throw new UnreadableFileError(`Item ${id} has no encryptedPath`);
  return encryptedPath;
}
