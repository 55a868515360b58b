import { Duration } from 'luxon';

import { getLocalDate } from '@/i18n/localDateTime';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { MEGABYTE } from '@/data/evidence/inspectFile';
import type { I18n } from '@/i18n/getI18n';

const KILOBYTE = 1024;
/** Fills a tile, so that neither the text layout nor a screen reader gets a whole note. */
const NOTE_EXCERPT_LENGTH = 120;

export function formatDuration(durationSec: number): string {
  return Duration.fromObject({ seconds: durationSec }).toFormat('m:ss');
}

export function getNoteExcerpt(noteText: string): string {
  return noteText.slice(0, NOTE_EXCERPT_LENGTH);
}

function formatSize({ t }: I18n, sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) {
    return t('evidence.viewer.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  }
  return t('evidence.viewer.megabytes', { size: Math.round((10 * sizeBytes) / MEGABYTE) / 10 });
}

/** An undated item shows the day on which it was added, labelled as such. */
export function formatItemDate({ t, format }: I18n, item: EvidenceItem): string {
  if (item.eventDate !== null) return format.date(item.eventDate);
  return t('evidence.addedOn', { date: format.date(getLocalDate(item.addedAt)) });
}

export function formatFileDetails(i18n: I18n, { addedAt, sizeBytes }: EvidenceItem): string {
  const date = i18n.format.date(getLocalDate(addedAt));
  if (sizeBytes === null) return i18n.t('evidence.addedOn', { date });
  return i18n.t('evidence.viewer.fileDetails', { date, size: formatSize(i18n, sizeBytes) });
}
