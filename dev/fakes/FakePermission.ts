import type { PermissionStatus } from '@/platform/reminderServices';

/** A system permission, which prompts only while it is `undetermined`. */
export class FakePermission {
  /** The tenant's answer to the prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;

  /** Assign `permission` to simulate a change in the phone's settings. */
  constructor(public permission: PermissionStatus) {}

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return Promise.resolve(this.permission);
  }
}
