import type { Adapters } from '../domain/adapters';
import type { Playlist, Track, TrackCatalog } from '../domain/music';
import type { MusicPermission } from '../domain/permissions';
import { searchSongs } from '../domain/songSearch';
import type { AppStorage } from '../storage/appStorage';
import type { PermissionService } from './permissionService';
import { createQueuePlayer, type QueuePlayer } from './queuePlayer';
import { createTrackIndex, type TrackIndex } from './trackIndex';

/** The runner's music, whether it comes from the platform's library or from imported files. */
export interface MusicLibrary extends TrackIndex, QueuePlayer {
  catalogKind: TrackCatalog['kind'];
  getPermission: () => MusicPermission;
  listPlaylists: () => readonly Playlist[];
  listPlaylistTracks: (playlistId: string) => Promise<Track[]>;
  listSongs: (query: string) => Track[];
}

interface Dependencies {
  adapters: Adapters;
  permissions: PermissionService;
  storage: AppStorage;
}

export function createMusicLibrary({ adapters, permissions, storage }: Dependencies): MusicLibrary {
  const trackIndex = createTrackIndex({ adapters, permissions, storage });
  const queuePlayer = createQueuePlayer({
    adapters,
    getTrack: trackIndex.getTrack,
    isShuffleOn: () => storage.settings.get().shuffleOn,
  });
  return {
    ...trackIndex,
    ...queuePlayer,
    catalogKind: adapters.catalog.kind,
    getPermission: () => permissions.get().music,
    listPlaylists: () => trackIndex.contents.get().playlists,
    async listPlaylistTracks(playlistId) {
      const trackIds = await adapters.catalog.listPlaylistTrackIds(playlistId);
      const { tracksById } = trackIndex.contents.get();
      return trackIds.flatMap((trackId) => tracksById.get(trackId) ?? []);
    },
    listSongs: (query) => searchSongs(trackIndex.contents.get().entries, query),
  };
}
