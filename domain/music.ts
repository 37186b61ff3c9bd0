import type { Subscribe } from './emitter';
import type { MusicPermission } from './permissions';

export interface Track {
  id: string;
  title: string;
  /** Empty when unknown. */
  artist: string;
  durationS: number | null;
  isDownloaded: boolean;
  /** Location of the audio file. Null for a subscription track, whose audio cannot be read. */
  uri: string | null;
}

export interface Playlist {
  id: string;
  title: string;
  /** Null when the catalog cannot count the tracks without loading them. */
  trackCount: number | null;
}

export interface TrackCatalog {
  /** `subscription` is Apple Music; `device` is the audio files stored on an Android phone. */
  kind: 'subscription' | 'device';
  getPermission: () => Promise<MusicPermission>;
  requestPermission: () => Promise<MusicPermission>;
  listTracks: () => Promise<Track[]>;
  listPlaylists: () => Promise<Playlist[]>;
  listPlaylistTrackIds: (playlistId: string) => Promise<string[]>;
}

/**
 * `ended` also covers a skip on the system player's lock screen. `paused` and `resumed` report
 * changes made by the system, never those made through TrackPlayer.
 */
export type TrackPlayerEvent = 'ended' | 'failed' | 'paused' | 'resumed';

export interface TrackPlayer {
  /**
   * Replaces the current track with `track`, paused at position 0. Rejects if it cannot be loaded.
   * The promise of a load that a later `load` or `stop` superseded need not settle.
   */
  load: (track: Track) => Promise<void>;
  /** Starts or resumes playback. The player may reset its rate to 1. */
  play: () => Promise<void>;
  pause: () => void;
  /** Stops playback and releases the track. No event follows. */
  stop: () => void;
  /** Keeps the pitch. Must be called only while playing, because it can start a paused player. */
  setRate: (rate: number) => void;
  setVolume: (volume: number) => void;
  getPositionS: () => number;
  onEvent: Subscribe<TrackPlayerEvent>;
}
