import type { I18n } from '@/i18n/getI18n';

import type { EvidenceItem } from '../evidence/evidenceRepository';

export function formatItemDetails({ kind, eventDate }: EvidenceItem, { t, format }: I18n): string {
  const date = eventDate === null ? t('packet.noDate') : format.date(eventDate);
  return `${t(`evidence.kinds.${kind}`)} · ${date}`;
}
