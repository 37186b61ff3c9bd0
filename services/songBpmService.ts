import type { Clock } from '../domain/clock';
import type { Track } from '../domain/music';
import { getCompatibleFirstBeatS, type BpmOrigin } from '../domain/songBpm';
import type { AppStorage } from '../storage/appStorage';

export type TrackLabel = Pick<Track, 'id' | 'title' | 'artist'>;

interface BpmAssignment {
  track: TrackLabel;
  bpm: number;
  firstBeatS?: number;
}

export interface SongBpmService {
  saveBpms: (origin: BpmOrigin, assignments: readonly BpmAssignment[]) => Promise<boolean>;
  /** Returns the track to "BPM unknown", and keeps analysis from assigning a BPM again. */
  deleteBpm: (trackId: string) => Promise<void>;
}

export function createSongBpmService(storage: AppStorage, clock: Clock): SongBpmService {
  return {
    saveBpms(origin, assignments) {
      const updatedAt = new Date(clock.getEpochMs()).toISOString();
      const entries = storage.songBpms.get();
      return storage.songBpms.putRecords(
        assignments.map(({ track, bpm, firstBeatS }) => ({
          trackId: track.id,
          title: track.title,
          artist: track.artist,
          bpm,
          origin,
          firstBeatS: firstBeatS ?? getCompatibleFirstBeatS(entries.get(track.id), bpm),
          updatedAt,
        })),
      );
    },
    async deleteBpm(trackId) {
      await Promise.all([
        storage.analysisResults.putRecords([{ trackId, outcome: 'deleted' }]),
        storage.songBpms.deleteRecord(trackId),
      ]);
    },
  };
}
