export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed share of the task, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class CancelledError extends Error {
  override readonly name = 'CancelledError';

  constructor() {
    super('The task was cancelled by its AbortSignal');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}
