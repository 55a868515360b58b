import { useCallback, useEffect, useRef, useState } from 'react';

type Task<Result> = (options: {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}) => Promise<Result>;

/**
 * Runs one long task at a time and aborts it on unmount. `fraction` is null while idle.
 * `runTask` settles as the task does, so its caller handles the cancellation error.
 */
export function useCancellableTask() {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(async <Result>(task: Task<Result>): Promise<Result> => {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    const updateFraction = (value: number | null) => {
      if (controllerRef.current === controller) setFraction(value);
    };
    updateFraction(0);
    try {
      // Whole percents limit a task of any length to 100 renders.
      return await task({
        signal: controller.signal,
        onProgress: (value) => updateFraction(Math.floor(value * 100) / 100),
      });
    } finally {
      updateFraction(null);
    }
  }, []);

  return { fraction, runTask, cancelTask };
}
