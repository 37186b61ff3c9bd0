import type { Adapters } from '../domain/adapters';
import type { ImportedTrack } from '../domain/importedTrack';
import { runInTimeSlices } from '../domain/incrementalTask';
import type { Playlist, Track } from '../domain/music';
import { createObservable, subscribeToSelection, type Observable } from '../domain/observable';
import { createOperationQueue } from '../domain/operationQueue';
import {
  compareSearchEntries,
  createSearchIndex,
  createSearchEntry,
  type SearchEntry,
} from '../domain/songSearch';
import type { AppStorage } from '../storage/appStorage';
import type { PermissionService } from './permissionService';

interface LibraryContents {
  status: 'loading' | 'ready' | 'failed';
  /** The catalog's tracks and the imported files, sorted by title. */
  entries: readonly SearchEntry<Track>[];
  tracksById: ReadonlyMap<string, Track>;
  playlists: readonly Playlist[];
}

/** An in-memory copy of the library, so that search and queue changes make no native call. */
export interface TrackIndex {
  contents: Observable<LibraryContents>;
  refreshContents: () => Promise<void>;
  /** Waits for a refresh in progress before it reports a track as missing. */
  getTrack: (trackId: string) => Promise<Track | null>;
}

type CatalogContents = Omit<LibraryContents, 'tracksById'>;

interface Dependencies {
  adapters: Adapters;
  permissions: PermissionService;
  storage: AppStorage;
}

export function createTrackIndex({ adapters, permissions, storage }: Dependencies): TrackIndex {
  const { catalog, clock, fileStore } = adapters;
  const importedEntryCache = new WeakMap<ImportedTrack, SearchEntry<Track>>();
  const enqueueOperation = createOperationQueue();
  let catalogContents: CatalogContents = { status: 'loading', entries: [], playlists: [] };
  let latestRefresh: Promise<void> | null = null;
  const contents = createObservable<LibraryContents>({ ...catalogContents, tracksById: new Map() });

  /** Cached, because an import publishes after each file and a URI costs a native call. */
  function getImportedEntry(record: ImportedTrack): SearchEntry<Track> {
    const { fileName, ...track } = record;
    const entry =
      importedEntryCache.get(record) ??
      createSearchEntry({ ...track, isDownloaded: true, uri: fileStore.getFileUri(fileName) });
    importedEntryCache.set(record, entry);
    return entry;
  }

  function publishContents(): void {
    const importedEntries = Array.from(storage.importedTracks.get().values(), getImportedEntry);
    const entries = catalogContents.entries.concat(importedEntries).sort(compareSearchEntries);
    const tracksById = new Map<string, Track>();
    for (const { song } of entries) tracksById.set(song.id, song);
    contents.set({ ...catalogContents, entries, tracksById });
  }

  async function readCatalog(): Promise<CatalogContents> {
    if (permissions.get().music !== 'granted') {
      return { status: 'ready', entries: [], playlists: [] };
    }
    try {
      const [tracks, playlists] = await Promise.all([
        catalog.listTracks(),
        catalog.listPlaylists(),
      ]);
      const entries = await runInTimeSlices(createSearchIndex(tracks), clock);
      return { status: 'ready', entries, playlists };
    } catch {
      return { ...catalogContents, status: 'failed' };
    }
  }

  /** Refreshes run in sequence, so an earlier result never replaces a later one. */
  function refreshContents(): Promise<void> {
    latestRefresh = enqueueOperation(async () => {
      await storage.importedTracks.load();
      catalogContents = await readCatalog();
      publishContents();
    });
    return latestRefresh;
  }

  storage.importedTracks.subscribe(publishContents);
  subscribeToSelection(
    permissions,
    ({ music }) => music === 'granted',
    () => {
      if (latestRefresh) void refreshContents();
    },
  );

  return {
    contents,
    refreshContents,
    async getTrack(trackId) {
      if (!contents.get().tracksById.has(trackId)) await (latestRefresh ?? refreshContents());
      return contents.get().tracksById.get(trackId) ?? null;
    },
  };
}
