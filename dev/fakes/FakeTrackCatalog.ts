import type { Playlist, Track, TrackCatalog } from '../../domain/music';
import type { MusicPermission } from '../../domain/permissions';
import { SAMPLE_PLAYLISTS, SAMPLE_TRACKS } from '../sampleLibrary';
import type { FakePermissions } from './FakePermissions';

export class FakeTrackCatalog implements TrackCatalog {
  kind: TrackCatalog['kind'] = 'subscription';
  tracks: readonly Track[] = SAMPLE_TRACKS;
  playlists = SAMPLE_PLAYLISTS;

  constructor(private readonly permissions: FakePermissions) {}

  getPermission = (): Promise<MusicPermission> => this.permissions.getStatus('music');
  requestPermission = (): Promise<MusicPermission> => this.permissions.requestStatus('music');
  listTracks = (): Promise<Track[]> => Promise.resolve([...this.tracks]);

  listPlaylists(): Promise<Playlist[]> {
    return Promise.resolve(
      this.playlists.map(({ id, title, trackIds }) => ({ id, title, trackCount: trackIds.length })),
    );
  }

  listPlaylistTrackIds(playlistId: string): Promise<string[]> {
    return Promise.resolve(this.playlists.find(({ id }) => id === playlistId)?.trackIds ?? []);
  }
}
