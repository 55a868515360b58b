import { useEffect, useEffectEvent, useState } from 'react';

import { useStorage } from '@/data/startup/storageContext';
import { useServices } from '@/platform/useServices';
import { CancelledError, type TaskOptions } from '@/storage/cancellation';
import { NotEnoughSpaceError } from '@/storage/freeSpace';
import { runCleanup } from '@/storage/runCleanup';
import { deleteTemporaryFile } from '@/storage/temporaryFiles';
import { useCancellableTask } from '@/ui/useCancellableTask';

import type { DocumentContext, GeneratedDocument } from '../documentTypes';

export type GenerateDocument = (
  context: DocumentContext,
  options: TaskOptions,
) => Promise<GeneratedDocument>;

type Outcome =
  { status: 'ready'; document: GeneratedDocument } | { status: 'failed'; isOutOfSpace: boolean };

/** Generates a document on mount. Unmounting cancels the task and deletes the plaintext. */
export function useGeneratedDocument(generate: GenerateDocument) {
  const services = useServices();
  const storage = useStorage();
  const { fraction, runTask } = useCancellableTask();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const startTask = useEffectEvent(() =>
    runTask(async (options) => {
      // Lets the progress card draw before the generator's modules load.
      await new Promise((resolve) => setTimeout(resolve, 0));
      return generate({ services, storage }, options);
    }),
  );

  useEffect(() => {
    const pendingDocument = startTask().then(
      (document) => {
        setOutcome({ status: 'ready', document });
        return document;
      },
      (error: unknown) => {
        if (error instanceof CancelledError) return;
        setOutcome({ status: 'failed', isOutOfSpace: error instanceof NotEnoughSpaceError });
      },
    );
    return () => {
      // The task can also finish after the screen has closed.
      void pendingDocument.then(async (document) => {
        for (const { uri } of document?.volumes ?? []) {
          await runCleanup(() => deleteTemporaryFile(services, uri));
        }
      });
    };
  }, [services, attemptCount]);

  function retry() {
    setOutcome(null);
    setAttemptCount(attemptCount + 1);
  }

  return { outcome, fraction: fraction ?? 0, retry };
}
