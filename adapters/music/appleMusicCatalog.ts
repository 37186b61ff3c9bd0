import type { Clock } from '../../domain/clock';
import type { TrackCatalog } from '../../domain/music';
import type { MusicPermission, PermissionStatus } from '../../domain/permissions';
import type { AppleMusicModule, Song } from '../../modules/apple-music/appleMusicModule';

/** The subscription check can wait for the network. After this long its last result is used. */
const SUBSCRIPTION_TIMEOUT_MS = 1000;

/** Playlists that take longer than this to load are left out of `listTracks`. */
const PLAYLIST_SONGS_TIMEOUT_MS = 5000;

export function createAppleMusicCatalog(appleMusic: AppleMusicModule, clock: Clock): TrackCatalog {
  // An unknown subscription allows playback, so that downloaded tracks play offline.
  let hasSubscription = true;

  /** Resolves when `task` resolves or rejects, or after `timeoutMs`. */
  function waitUntilSettled(task: Promise<void>, timeoutMs: number): Promise<void> {
    const deadlineMs = clock.getMonotonicMs() + timeoutMs;
    return new Promise((resolve) => {
      const unsubscribeTick = clock.onTick(() => {
        if (clock.getMonotonicMs() >= deadlineMs) stopWaiting();
      });
      function stopWaiting(): void {
        unsubscribeTick();
        resolve();
      }
      task.then(stopWaiting, stopWaiting);
    });
  }

  async function refreshSubscription(): Promise<void> {
    hasSubscription = await appleMusic.canPlayCatalogContent();
  }

  async function getMusicPermission(status: PermissionStatus): Promise<MusicPermission> {
    if (status !== 'granted') return status;
    await waitUntilSettled(refreshSubscription(), SUBSCRIPTION_TIMEOUT_MS);
    return hasSubscription ? 'granted' : 'no subscription';
  }

  /** A playlist can hold songs that were never added to the library's own song list. */
  async function addPlaylistSongs(songsById: Map<string, Song>): Promise<void> {
    const playlists = await appleMusic.listPlaylists();
    await Promise.allSettled(
      playlists.map(async ({ id }) => {
        for (const song of await appleMusic.listPlaylistSongs(id)) songsById.set(song.id, song);
      }),
    );
  }

  return {
    kind: 'subscription',
    getPermission: () => getMusicPermission(appleMusic.getAuthorization()),
    requestPermission: async () => getMusicPermission(await appleMusic.requestAuthorization()),
    async listTracks() {
      const songsById = new Map((await appleMusic.listSongs()).map((song) => [song.id, song]));
      const downloadedIds = new Set(await appleMusic.listDownloadedSongIds());
      await waitUntilSettled(addPlaylistSongs(songsById), PLAYLIST_SONGS_TIMEOUT_MS);
      return Array.from(songsById.values(), ({ id, title, artist, durationS }) => ({
        id,
        title,
        artist,
        durationS: durationS ?? null,
        isDownloaded: downloadedIds.has(id),
        uri: null,
      }));
    },
    async listPlaylists() {
      const playlists = await appleMusic.listPlaylists();
      return playlists.map(({ id, title }) => ({ id, title, trackCount: null }));
    },
    async listPlaylistTrackIds(playlistId) {
      const songs = await appleMusic.listPlaylistSongs(playlistId);
      return songs.map(({ id }) => id);
    },
  };
}
