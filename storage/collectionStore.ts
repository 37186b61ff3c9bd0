import { createPersistentStore, type PersistentStore, type StoreOptions } from './persistentStore';
import type { CollectionFormat } from './storageFormat';

export interface CollectionStore<Item> extends PersistentStore<ReadonlyMap<string, Item>> {
  /** Inserts each record, or replaces the one with the same id. */
  putRecords: (records: readonly Item[]) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
}

export function createCollectionStore<Item>(
  format: CollectionFormat<Item>,
  options: StoreOptions,
): CollectionStore<Item> {
  const store = createPersistentStore(format, options);
  return {
    ...store,
    putRecords: (newRecords) =>
      store.update((records) => {
        const nextRecords = new Map(records);
        for (const record of newRecords) nextRecords.set(format.getId(record), record);
        return nextRecords;
      }),
    deleteRecord: (id) =>
      store.update((records) => {
        if (!records.has(id)) return records;
        const nextRecords = new Map(records);
        nextRecords.delete(id);
        return nextRecords;
      }),
  };
}
