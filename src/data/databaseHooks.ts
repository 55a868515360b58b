import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Database } from '@/platform/storageServices';

import { useStorage } from './startup/storageContext';

/** The first element of a query key. A mutation lists the entities that it changes. */
export type Entity =
  'settings' | 'case' | 'keyDates' | 'evidence' | 'answers' | 'completedSteps' | 'rent' | 'backup';

/** Reads synchronously on the first render, so that a screen has no loading state. */
export function useDatabaseQuery<Data extends object | string | number | boolean | null>(
  queryKey: [Entity, ...unknown[]],
  read: (db: Database) => Data,
): Data {
  const { db } = useStorage();
  const { data } = useQuery<{ value: Data }>({
    queryKey,
    queryFn: () => ({ value: read(db) }),
    initialData: () => ({ value: read(db) }),
    // A query without observers is not refetched, so a form would open with outdated values.
    gcTime: 0,
    throwOnError: true,
  });
  return data.value;
}

/**
 * Returns a function that runs `write` and then refreshes the queries of `entities`. Writes that
 * share a `queueName` run one at a time.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  entities: Entity[],
  write: (db: Database, input: Input) => Result | Promise<Result>,
  { queueName }: { queueName?: string } = {},
): (input: Input) => Promise<Result> {
  const { db } = useStorage();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: async (input: Input) => write(db, input),
    // Any write can change whether the last backup is current.
    onSettled: () =>
      Promise.all(
        [...entities, 'backup'].map((entity) =>
          queryClient.invalidateQueries({ queryKey: [entity] }),
        ),
      ),
    scope: queueName === undefined ? undefined : { id: queueName },
    gcTime: 0,
  });
  return mutateAsync;
}
