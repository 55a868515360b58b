import type { ConfirmOptions, Dialogs } from '@/platform/systemServices';

export interface OpenDialog extends ConfirmOptions {
  respond: (isConfirmed: boolean) => void;
}

/** `FakeDialogHost` shows the oldest dialog that has no response yet. */
export class FakeDialogs implements Dialogs {
  private openDialogs: OpenDialog[] = [];
  private readonly listeners = new Set<() => void>();

  confirm(options: ConfirmOptions): Promise<boolean> {
    return new Promise((resolve) => {
      const dialog: OpenDialog = {
        ...options,
        respond: (isConfirmed) => {
          this.setOpenDialogs(this.openDialogs.filter((other) => other !== dialog));
          resolve(isConfirmed);
        },
      };
      this.setOpenDialogs([...this.openDialogs, dialog]);
    });
  }

  readonly getCurrentDialog = (): OpenDialog | undefined => this.openDialogs[0];

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private setOpenDialogs(openDialogs: OpenDialog[]): void {
    this.openDialogs = openDialogs;
    for (const listener of this.listeners) listener();
  }
}
