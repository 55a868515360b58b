import type {
  Notifications,
  PermissionStatus,
  ScheduledNotification,
} from '@/platform/reminderServices';

import { FakePermission } from './FakePermission';

export class FakeNotifications extends FakePermission implements Notifications {
  scheduled: ScheduledNotification[] = [];
  delivered: ScheduledNotification[] = [];

  private readonly tapListeners = new Set<() => void>();
  private hasLaunchTap = false;

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  listScheduled(): Promise<ScheduledNotification[]> {
    return Promise.resolve([...this.scheduled]);
  }

  schedule(notification: ScheduledNotification): Promise<void> {
    this.scheduled = [...this.scheduled.filter(({ id }) => id !== notification.id), notification];
    return Promise.resolve();
  }

  cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
    return Promise.resolve();
  }

  deleteAll(): Promise<void> {
    this.scheduled = [];
    this.delivered = [];
    return Promise.resolve();
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    if (this.hasLaunchTap) {
      this.hasLaunchTap = false;
      listener();
    }
    return () => this.tapListeners.delete(listener);
  }

  /** Without a subscriber, this is the tap that launches the app. */
  emitTap(): void {
    this.hasLaunchTap = this.tapListeners.size === 0;
    for (const listener of [...this.tapListeners]) listener();
  }

  /** Moves the notifications that are due at `nowMs` from `scheduled` to `delivered`. */
  deliverDueNotifications(nowMs: number): void {
    this.delivered.push(...this.scheduled.filter(({ fireAtMs }) => fireAtMs <= nowMs));
    this.scheduled = this.scheduled.filter(({ fireAtMs }) => fireAtMs > nowMs);
  }
}
