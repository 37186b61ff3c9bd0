import type { AnalysisResult } from '../domain/analysisResult';
import type { ImportedTrack } from '../domain/importedTrack';
import type { Queue } from '../domain/queue';
import type { Run } from '../domain/run';
import type { RunDetail } from '../domain/runDetail';
import type { Settings } from '../domain/settings';
import type { SongBpm } from '../domain/songBpm';
import type { WorkoutCheckpoint } from '../domain/workout/checkpoint';
import { createCollectionStore, type CollectionStore } from './collectionStore';
import * as formats from './formats';
import {
  createPersistentStore,
  type PersistentStore,
  type StorageError,
  type StoreOptions,
} from './persistentStore';
import type { StorageAdapters } from './storedValue';

const KEY_PREFIX = 'footfall.';

interface Stores {
  settings: PersistentStore<Settings>;
  queue: PersistentStore<Queue | null>;
  songBpms: CollectionStore<SongBpm>;
  runs: CollectionStore<Run>;
  checkpoints: CollectionStore<WorkoutCheckpoint>;
  importedTracks: CollectionStore<ImportedTrack>;
  analysisResults: CollectionStore<AnalysisResult>;
}

export type StoreName = keyof Stores | 'runDetail';

export interface AppStorage extends Stores {
  getRunDetailStore: (runId: string) => PersistentStore<RunDetail | null>;
  retryFailedWrites: () => Promise<void>;
  /** Removes every key that the app has written, backups included. */
  clearAll: () => Promise<void>;
}

export function createAppStorage(
  adapters: StorageAdapters,
  reportError: (storeName: StoreName, error: StorageError) => void,
): AppStorage {
  const getOptions = (storeName: StoreName, keySuffix = ''): StoreOptions => ({
    adapters,
    key: `${KEY_PREFIX}${storeName}${keySuffix}`,
    onError(error, isRepeated) {
      // Checkpoints are written every few seconds, so a series of failures is reported once.
      if (!isRepeated || storeName !== 'checkpoints') reportError(storeName, error);
    },
  });

  const stores = {
    settings: createPersistentStore(formats.settingsFormat, getOptions('settings')),
    queue: createPersistentStore(formats.queueFormat, getOptions('queue')),
    songBpms: createCollectionStore(formats.songBpmsFormat, getOptions('songBpms')),
    runs: createCollectionStore(formats.runsFormat, getOptions('runs')),
    checkpoints: createCollectionStore(formats.checkpointsFormat, getOptions('checkpoints')),
    importedTracks: createCollectionStore(
      formats.importedTracksFormat,
      getOptions('importedTracks'),
    ),
    analysisResults: createCollectionStore(
      formats.analysisResultsFormat,
      getOptions('analysisResults'),
    ),
  } satisfies Stores;
  const runDetailStores = new Map<string, PersistentStore<RunDetail | null>>();

  const listStores = (): Pick<PersistentStore<unknown>, 'clear' | 'retryWrite'>[] => [
    ...Object.values(stores),
    ...runDetailStores.values(),
  ];

  return {
    ...stores,
    getRunDetailStore(runId) {
      const store =
        runDetailStores.get(runId) ??
        createPersistentStore(formats.runDetailFormat, getOptions('runDetail', `.${runId}`));
      runDetailStores.set(runId, store);
      return store;
    },
    async retryFailedWrites() {
      await Promise.all(listStores().map((store) => store.retryWrite()));
    },
    async clearAll() {
      await Promise.all(listStores().map((store) => store.clear()));
      const keys = await adapters.keyValueStore.getAllKeys();
      const remainingKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
      if (remainingKeys.length > 0) await adapters.keyValueStore.multiRemove(remainingKeys);
    },
  };
}
