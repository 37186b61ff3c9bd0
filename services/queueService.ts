import type { Playlist, Track } from '../domain/music';
import { selectFittingTracks } from '../domain/playbackRate';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { Notices } from './notices';

/** The id of the generated playlist of every song whose tempo is near the target. */
export const FITTING_PLAYLIST_ID = 'footfall:fitting';

/** Chooses the music for the next workout. */
export interface QueueService {
  /** Resolves to false, with a notice, if the playlist is empty or cannot be read. */
  queuePlaylist: (playlist: Playlist) => Promise<boolean>;
  /** Queues the songs that match `query`, starting at `firstTrackId`. */
  queueSongs: (query: string, firstTrackId: string) => void;
  clearQueue: () => void;
}

interface Dependencies {
  library: MusicLibrary;
  notices: Notices;
  storage: AppStorage;
}

export function createQueueService({ library, notices, storage }: Dependencies): QueueService {
  async function listTracks(playlistId: string): Promise<Track[]> {
    if (playlistId !== FITTING_PLAYLIST_ID) return library.listPlaylistTracks(playlistId);
    const { targetBpm } = storage.settings.get();
    return selectFittingTracks(library.listSongs(''), storage.songBpms.get(), targetBpm);
  }

  return {
    async queuePlaylist({ id, title }) {
      const tracks = await listTracks(id).catch(() => []);
      if (tracks.length === 0) {
        notices.showNotice({ type: 'playlistFailed' });
        return false;
      }
      const { shuffleOn } = storage.settings.get();
      void storage.queue.update(() => ({
        sourceType: 'playlist',
        sourceId: id,
        title,
        trackIds: tracks.map((track) => track.id),
        index: shuffleOn ? Math.floor(Math.random() * tracks.length) : 0,
      }));
      return true;
    },
    queueSongs(query, firstTrackId) {
      const tracks = library.listSongs(query);
      const trackIds = tracks.map((track) => track.id);
      const index = trackIds.indexOf(firstTrackId);
      if (index === -1) return;
      const { title } = tracks[index];
      void storage.queue.update(() => ({
        sourceType: 'songs',
        sourceId: query,
        title,
        trackIds,
        index,
      }));
    },
    clearQueue: () => void storage.queue.update(() => null),
  };
}
