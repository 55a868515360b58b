import type { TFunction } from 'i18next';

import type { Database } from '@/platform/storageServices';

import { MAX_TITLE_LENGTH } from './evidenceForm';
import { countItemsOfKind, type EvidenceItem } from './evidenceRepository';
import type { FileType } from './fileTypes';

/** Only a PDF has a meaningful `fileName`. The pickers give photos and videos generated ones. */
export function createDefaultTitle(
  db: Database,
  t: TFunction,
  kind: FileType['kind'],
  fileName: string | null,
): string {
  const baseName = kind === 'pdf' ? (fileName ?? '').replace(/\.pdf$/i, '') : '';
  const title = Array.from(baseName.normalize('NFC').trim()).slice(0, MAX_TITLE_LENGTH).join('');
  return title || t(`evidence.defaultTitles.${kind}`, { number: countItemsOfKind(db, kind) + 1 });
}

/** Reports whether the title is a numbered one, such as "Photo 3". */
export function hasDefaultTitle(t: TFunction, { kind, title }: EvidenceItem): boolean {
  const number = /\d+$/.exec(title)?.[0];
  return kind !== 'note' && title === t(`evidence.defaultTitles.${kind}`, { number });
}
