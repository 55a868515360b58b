import type { KeyStore } from '@/platform/storageServices';

export class FakeKeyStore implements KeyStore {
  readonly items = new Map<string, string>();
  /** While set, every method rejects with it, as on a locked phone. */
  error: Error | null = null;

  getItem(name: string): Promise<string | null> {
    if (this.error) return Promise.reject(this.error);
    return Promise.resolve(this.items.get(name) ?? null);
  }

  setItem(name: string, value: string): Promise<void> {
    if (this.error) return Promise.reject(this.error);
    if (!/^[\w.-]+$/.test(name)) return Promise.reject(new Error(`Invalid item name ${name}`));
    this.items.set(name, value);
    return Promise.resolve();
  }

  deleteItem(name: string): Promise<void> {
    if (this.error) return Promise.reject(this.error);
    this.items.delete(name);
    return Promise.resolve();
  }
}
