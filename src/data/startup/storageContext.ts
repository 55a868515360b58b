import { createContext, use } from 'react';

import type { CaseStorage } from '@/storage/openCaseStorage';
import type { StorageFailure } from '@/storage/StorageError';

import type { RemainingData } from './deleteAllData';

export type StartupStatus = 'ready' | 'deletion_incomplete' | StorageFailure;

export interface Startup {
  status: StartupStatus;
  /** Null unless `status` is `ready`. */
  storage: CaseStorage | null;
  /** What "Delete all" left. Empty unless `status` is `deletion_incomplete`. */
  remainingData: RemainingData[];
  /** Reopens the storage, remounts the app and resolves to the new `status`. */
  restart: () => Promise<StartupStatus>;
  /** Deletes everything, then restarts. A failure shows in `status`. */
  deleteAllData: () => Promise<void>;
}

export const StartupContext = createContext<Startup | null>(null);

export function useStartup(): Startup {
  const startup = use(StartupContext);
  if (!startup) throw new Error('useStartup was called outside StartupProvider');
  return startup;
}

export function useStorage(): CaseStorage {
  const { storage, status } = useStartup();
  if (!storage) throw new Error(`useStorage was called with status ${status}`);
  return storage;
}
