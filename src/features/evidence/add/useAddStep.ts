import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ImportResult } from '@/data/evidence/importPickedFiles';

export type AddFailure =
  | 'camera_denied'
  | 'library_denied'
  | 'camera_unavailable'
  | 'capture_missing'
  | 'not_enough_space'
  | 'picker_error'
  | 'save_failed';

export type AddStep =
  | { name: 'idle'; failure?: AddFailure }
  | { name: 'waiting'; operation: 'openingCamera' | 'savingCapture' | 'copyingFiles' }
  | { name: 'importing'; fileCount: number; fraction: number; cancel: () => void }
  | { name: 'finished'; results: ImportResult[] };

export const IDLE_STEP: AddStep = { name: 'idle' };

const QUERY_KEY = ['addEvidenceStep'];

export function isRunning({ name }: AddStep): boolean {
  return name === 'waiting' || name === 'importing';
}

/**
 * The step of the app's single import. It lives in the query cache so that it outlasts the sheet:
 * Android dismisses a swiped sheet natively, which `usePreventRemove` cannot stop.
 */
export function useAddStep() {
  const queryClient = useQueryClient();
  const { data: step = IDLE_STEP } = useQuery<AddStep>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return {
    step,
    /** Unlike `step`, reflects a `setStep` before the next render. */
    getStep: () => queryClient.getQueryData<AddStep>(QUERY_KEY) ?? IDLE_STEP,
    // Unlike `setQueryData`, this adds nothing to a cache that a restart has cleared.
    setStep: (nextStep: AddStep) =>
      void queryClient.setQueriesData({ queryKey: QUERY_KEY }, nextStep),
  };
}
