import { QueryClient } from '@tanstack/react-query';

import type { PlatformServices } from '@/platform/PlatformServices';
import { runCleanup } from '@/storage/runCleanup';

import { deleteAllAndLaunch, launchApp, type LaunchResult } from './launch';
import { deleteOrphanedFiles } from './orphanedFiles';
import type { Startup, StartupStatus } from './storageContext';

/** Orphan cleanup reads every evidence row, so it waits until the first screen is up. */
const ORPHAN_CLEANUP_DELAY_MS = 500;

export interface StartupState {
  launchCount: number;
  startup: Startup;
  queryClient: QueryClient;
}

function createQueryClient(isEnabled: () => boolean): QueryClient {
  // The default network mode pauses every query and mutation while the phone is offline.
  const sharedOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: Infinity, enabled: isEnabled },
      mutations: sharedOptions,
    },
  });
}

/** Owns the open storage. Its operations run one at a time, in the order of the calls. */
export class StartupController {
  private state: StartupState | null = null;
  /** Screens stay mounted while their storage closes, and a refetch would throw into them. */
  private isStorageClosing = false;
  private queue: Promise<unknown> = Promise.resolve();
  private orphanCleanupTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: PlatformServices,
    private readonly onStateChange: (state: StartupState) => void,
  ) {}

  restart = (): Promise<StartupStatus> =>
    this.enqueue(async () => {
      this.closeStorage();
      const result = await launchApp(this.services);
      this.setState(result);
      return result.status;
    });

  deleteAllData = (): Promise<void> =>
    this.enqueue(async () => {
      const storage = this.state?.startup.storage ?? null;
      this.setState(await deleteAllAndLaunch(this.services, storage));
    });

  stop(): Promise<void> {
    return this.enqueue(() => this.closeStorage());
  }

  private enqueue<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const result = this.queue.then(() => {
      this.isStorageClosing = true;
      clearTimeout(this.orphanCleanupTimer);
      return operation();
    });
    this.queue = Promise.allSettled([result]);
    return result;
  }

  private closeStorage(): void {
    this.state?.startup.storage?.close();
  }

  private setState(result: LaunchResult): void {
    this.isStorageClosing = false;
    this.state = {
      launchCount: (this.state?.launchCount ?? 0) + 1,
      startup: { ...result, restart: this.restart, deleteAllData: this.deleteAllData },
      queryClient: createQueryClient(() => !this.isStorageClosing),
    };
    this.onStateChange(this.state);

    const { storage } = result;
    if (!storage) return;
    this.orphanCleanupTimer = setTimeout(
      () => void runCleanup(() => deleteOrphanedFiles(storage)),
      ORPHAN_CLEANUP_DELAY_MS,
    );
  }
}
