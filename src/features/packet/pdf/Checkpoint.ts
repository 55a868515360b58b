import { throwIfCancelled } from '@/storage/cancellation';

const MAX_BLOCKING_MS = 50;

/** Awaited between steps of work. It lets pending taps run, and rejects after a cancel. */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint(signal: AbortSignal | undefined): Checkpoint {
  let resumedAtMs = performance.now();
  return async () => {
    // A resolved promise would continue before any event, so only a timer yields the thread.
    if (performance.now() - resumedAtMs >= MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      resumedAtMs = performance.now();
    }
    throwIfCancelled(signal);
  };
}
