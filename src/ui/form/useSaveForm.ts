import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, useForm } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { AnyObjectSchema } from 'yup';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import { useDiscardPrompt } from './useDiscardPrompt';

interface SaveFormOptions<Values extends FieldValues, Result> {
  schema: AnyObjectSchema;
  defaultValues: Values;
  save: (values: Values) => Promise<Result>;
  /** Leaves the screen. */
  onSaved: (result: Result) => Promise<void> | void;
  /** Names the cause of a failed save. Undefined selects the generic message. */
  getFailureMessage?: (error: unknown) => string | undefined;
  /** Set when closing loses work even though no field changed. */
  hasUnsavedWork?: boolean;
  discardOptions?: Parameters<typeof useDiscardPrompt>[1];
}

export interface SaveState {
  submit: () => void;
  isSaving: boolean;
  failureMessage: string | undefined;
}

/** A validated form that saves once, keeps its values after a failure and asks before discarding. */
export function useSaveForm<Values extends FieldValues, Result>(
  options: SaveFormOptions<Values, Result>,
) {
  const { t } = useI18n();
  const { haptics } = useServices();
  const form = useForm<Values>({
    defaultValues: options.defaultValues as DefaultValues<Values>,
    resolver: yupResolver(options.schema) as Resolver<Values>,
  });
  const { isDirty, isSubmitting } = form.formState;
  const [failureMessage, setFailureMessage] = useState<string>();
  const isSubmitBlockedRef = useRef(false);
  const allowLeaving = useDiscardPrompt(
    isDirty || options.hasUnsavedWork === true,
    options.discardOptions,
  );

  async function saveValues(values: Values) {
    const result = await options.save(values);
    allowLeaving();
    await options.onSaved(result);
  }

  /** Resolves once the keyboard, which could hide the error, has closed. */
  function prepareRetry() {
    isSubmitBlockedRef.current = false;
    haptics.play('error');
    return KeyboardController.dismiss();
  }

  function submit() {
    if (isSubmitBlockedRef.current) return;
    isSubmitBlockedRef.current = true;
    setFailureMessage(undefined);
    form
      .handleSubmit(saveValues, prepareRetry)()
      .catch((error: unknown) => {
        setFailureMessage(options.getFailureMessage?.(error) ?? t('common.saveFailed'));
        return prepareRetry();
      });
  }

  const saveState: SaveState = { submit, isSaving: isSubmitting, failureMessage };
  return { form, saveState, allowLeaving };
}
