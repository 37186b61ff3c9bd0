import type { KeyValueStore } from '../../domain/adapters';

export class FakeKeyValueStore implements KeyValueStore {
  shouldFailWrites = false;
  readonly unreadableKeys = new Set<string>();

  constructor(readonly values = new Map<string, string>()) {}

  getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key))
      return Promise.reject(new Error(`${key} is in unreadableKeys`));
    return Promise.resolve(this.values.get(key) ?? null);
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.applyWrite(() => this.values.set(key, value));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.applyWrite(() => keys.forEach((key) => this.values.delete(key)));
  }

  private applyWrite(write: () => void): Promise<void> {
    if (this.shouldFailWrites) return Promise.reject(new Error('shouldFailWrites is true'));
    write();
    return Promise.resolve();
  }
}
