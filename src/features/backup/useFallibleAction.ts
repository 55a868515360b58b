import { useState } from 'react';

import { CancelledError } from '@/storage/cancellation';
import { useAction } from '@/ui/useAction';

/** Like `useAction`, but keeps the error for the screen to show. A cancellation is no error. */
export function useFallibleAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<void>,
) {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [isPending, setIsPending] = useState(false);
  const run = useAction(async (...parameters: Arguments) => {
    setFailure(null);
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (!(error instanceof CancelledError)) setFailure({ error });
    }
    setIsPending(false);
  });
  return { run, failure, isPending };
}
