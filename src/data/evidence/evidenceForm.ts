import type { TFunction } from 'i18next';
import { object, string } from 'yup';

import { EVIDENCE_CATEGORIES, type EvidenceCategory } from '@/content/types';

import { convertEmptyToNull, createTextSchema, MAX_NOTE_LENGTH } from '../fieldSchemas';
import type { EvidenceDetails, EvidenceKind } from './evidenceRepository';

export const MAX_TITLE_LENGTH = 100;

export interface EvidenceFormValues {
  title: string;
  category: EvidenceCategory;
  eventDate: string | null;
  description: string;
  noteText: string;
}

export function createEvidenceSchema(t: TFunction, kind: EvidenceKind) {
  const noteRequiredMessage = kind === 'note' ? t('evidence.form.noteRequired') : undefined;
  return object({
    title: createTextSchema(t, MAX_TITLE_LENGTH, t('evidence.form.titleRequired')),
    noteText: createTextSchema(t, MAX_NOTE_LENGTH, noteRequiredMessage),
    category: string().oneOf(EVIDENCE_CATEGORIES).required(),
    eventDate: string().nullable().defined(),
    description: createTextSchema(t, MAX_NOTE_LENGTH),
  });
}

export function convertToFormValues(details: EvidenceDetails): EvidenceFormValues {
  const { title, category, eventDate, description, noteText } = details;
  return { title, category, eventDate, description: description ?? '', noteText: noteText ?? '' };
}

export function convertToDetails(values: EvidenceFormValues): EvidenceDetails {
  return {
    ...values,
    description: convertEmptyToNull(values.description),
    noteText: convertEmptyToNull(values.noteText),
  };
}
