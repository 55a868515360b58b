import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useDeleteDraft, useDraft } from '@/data/evidence/draftHooks';
import { getFormDraftKey } from '@/data/evidence/draftsRepository';
import {
  convertToDetails,
  createEvidenceSchema,
  type EvidenceFormValues,
} from '@/data/evidence/evidenceForm';
import { useSaveEvidenceDetails } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { useSaveForm } from '@/ui/form/useSaveForm';
import { useToast } from '@/ui/Toast';

import { useDraftAutosave } from './useDraftAutosave';

/** Edits `item`, or a new note when it is null. Unsaved values survive a restart as a draft. */
export function useEvidenceForm(item: EvidenceItem | null, initialValues: EvidenceFormValues) {
  const { t } = useI18n();
  const router = useRouter();
  const showToast = useToast();
  const kind = item?.kind ?? 'note';
  const draftKey = getFormDraftKey(item?.id ?? null);
  const [restoredDraft] = useState(useDraft(draftKey));
  const hasRestoredDraft = restoredDraft !== null;
  const saveDetails = useSaveEvidenceDetails(item?.id ?? null);
  const deleteDraft = useDeleteDraft();

  const { form, saveState } = useSaveForm({
    schema: createEvidenceSchema(t, kind),
    defaultValues: restoredDraft ?? initialValues,
    hasUnsavedWork: hasRestoredDraft,
    save: async (values) => {
      await finishDraft(() => saveDetails(convertToDetails(values)));
      return values.category;
    },
    onSaved: (category) => {
      showToast(t('evidence.form.saved', { category: t(`common.categories.${category}`) }));
      router.back();
    },
    discardOptions: {
      prompt:
        kind === 'note'
          ? undefined
          : { title: t('common.discard.title'), message: t('evidence.form.discardMessage') },
      onDiscard: () => finishDraft(() => deleteDraft(draftKey)),
    },
  });

  const finishDraft = useDraftAutosave(draftKey, form, hasRestoredDraft || form.formState.isDirty);

  return { form, saveState, hasRestoredDraft };
}
