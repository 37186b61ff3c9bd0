import { createObservable, type Observable } from '../domain/observable';
import { createOperationQueue } from '../domain/operationQueue';
import type { StorageFormat } from './storageFormat';
import {
  readStoredValue,
  writeStoredValue,
  type ReadError,
  type StorageAdapters,
  type WriteError,
} from './storedValue';

export type StorageError = ReadError | WriteError;

export interface StoreOptions {
  adapters: StorageAdapters;
  key: string;
  /** `isRepeated` is true when the previous write to this key failed too. */
  onError: (error: StorageError, isRepeated: boolean) => void;
}

export interface PersistentStore<Value> extends Observable<Value> {
  isLoaded: Observable<boolean>;
  /** Reads the key once. Until then, `get` returns the format's default value. */
  load: () => Promise<void>;
  /**
   * Changes the value in memory, synchronously if the store is loaded, and writes it afterwards.
   * Resolves to false if the write failed; the value then stays in memory.
   */
  update: (getNextValue: (value: Value) => Value) => Promise<boolean>;
  /** Writes the value if an earlier write failed. A failure is not reported again. */
  retryWrite: () => Promise<boolean>;
  /** Removes the key and restores the default value. Rejects if the key cannot be removed. */
  clear: () => Promise<void>;
}

export function createPersistentStore<Value>(
  format: StorageFormat<Value>,
  { adapters, key, onError }: StoreOptions,
): PersistentStore<Value> {
  const value = createObservable(format.defaultValue);
  const isLoaded = createObservable(false);
  const enqueueOperation = createOperationQueue();
  let loadPromise: Promise<void> | null = null;
  let blockingReadError: ReadError | null = null;
  let hasUnsavedChanges = false;
  let didLastWriteFail = false;

  async function readValue(): Promise<void> {
    const { value: storedValue, error } = await readStoredValue(adapters, key, format);
    // Replacing the invalid value keeps later launches from backing it up and reporting it again.
    if (error === 'invalid') await writeStoredValue(adapters, key, format, storedValue);
    else blockingReadError = error;
    value.set(storedValue);
    isLoaded.set(true);
    if (error) onError(error, false);
  }

  /** Writes the latest value, so updates queued behind a slow write are coalesced into one. */
  async function writeChanges(shouldReportError: boolean): Promise<boolean> {
    if (!hasUnsavedChanges) return true;
    hasUnsavedChanges = false;
    const error = blockingReadError ?? (await writeStoredValue(adapters, key, format, value.get()));
    if (error) hasUnsavedChanges = true;
    if (error && shouldReportError) onError(error, didLastWriteFail);
    didLastWriteFail = error !== null;
    return error === null;
  }

  const load = (): Promise<void> => (loadPromise ??= enqueueOperation(readValue));

  return {
    get: value.get,
    subscribe: value.subscribe,
    isLoaded,
    load,
    async update(getNextValue) {
      if (!isLoaded.get()) await load();
      const nextValue = getNextValue(value.get());
      if (nextValue !== value.get()) hasUnsavedChanges = true;
      value.set(nextValue);
      return enqueueOperation(() => writeChanges(true));
    },
    retryWrite: () => enqueueOperation(() => writeChanges(false)),
    clear: () =>
      enqueueOperation(async () => {
        await adapters.keyValueStore.multiRemove([key]);
        blockingReadError = null;
        hasUnsavedChanges = false;
        value.set(format.defaultValue);
      }),
  };
}
