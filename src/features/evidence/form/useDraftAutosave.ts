import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { deleteDraft, type FormDraftKey, saveDraft } from '@/data/evidence/draftsRepository';
import type { EvidenceFormValues } from '@/data/evidence/evidenceForm';
import { useStorage } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { useToast } from '@/ui/Toast';

/** Each write syncs the database to disk, which is too slow for every keystroke. */
const AUTOSAVE_INTERVAL_MS = 1000;

/**
 * Stores the form's values soon after a change, and at once when the app state changes.
 * The returned function runs `finish`, which deletes the draft, and ends the autosave unless
 * `finish` rejects. A later write would bring the draft back.
 */
export function useDraftAutosave(
  key: FormDraftKey,
  form: UseFormReturn<EvidenceFormValues>,
  hasUnsavedWork: boolean,
) {
  const { t } = useI18n();
  const { appState } = useServices();
  const { db } = useStorage();
  const showToast = useToast();
  const hasChangesRef = useRef(false);
  const isStoppedRef = useRef(false);

  const flushChanges = useEffectEvent(() => {
    if (!hasChangesRef.current || isStoppedRef.current) return;
    hasChangesRef.current = false;
    try {
      if (hasUnsavedWork) saveDraft(db, key, form.getValues());
      else deleteDraft(db, key);
    } catch {
      showToast(t('evidence.form.draftFailed'), 'error');
    }
  });

  useEffect(() => {
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => {
        hasChangesRef.current = true;
      },
    });
    const unsubscribeFromAppState = appState.subscribe(() => flushChanges());
    const interval = setInterval(() => flushChanges(), AUTOSAVE_INTERVAL_MS);
    return () => {
      unsubscribeFromForm();
      unsubscribeFromAppState();
      clearInterval(interval);
      flushChanges();
    };
  }, [form, appState]);

  return async (finish: () => Promise<void>) => {
    isStoppedRef.current = true;
    try {
      await finish();
    } catch (error) {
      isStoppedRef.current = false;
      throw error;
    }
  };
}
