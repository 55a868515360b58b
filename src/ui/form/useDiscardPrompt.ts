import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';

interface DiscardPromptOptions {
  /** Replaces the prompt's title and message. */
  prompt?: { title: string; message: string };
  onDiscard?: () => Promise<void> | void;
}

/** Asks before the screen closes with unsaved work. The returned function turns the prompt off. */
export function useDiscardPrompt(
  hasUnsavedWork: boolean,
  { prompt, onDiscard }: DiscardPromptOptions = {},
): () => void {
  const { t } = useI18n();
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  const confirmDiscard = useAction(async (repeatNavigation: () => void) => {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      ...prompt,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    setIsLeaving(true);
    repeatNavigation();
  });

  const disablePrevention = usePreventRemove(hasUnsavedWork && !isLeaving, ({ repeat }) =>
    confirmDiscard(repeat),
  );

  return () => {
    setIsLeaving(true);
    disablePrevention();
  };
}
