import type { Track } from './music';
import type { Queue } from './queue';
import type { SongBpm } from './songBpm';

/** Lists each track once: the queue from its current track on, and then the rest of the library. */
export function listQueuedTracksFirst(
  tracksById: ReadonlyMap<string, Track>,
  queue: Queue | null,
): Track[] {
  const libraryTracks = Array.from(tracksById.values());
  if (!queue) return libraryTracks;
  const { trackIds, index } = queue;
  const queuedIds = trackIds.slice(index).concat(trackIds.slice(0, index));
  const queuedTracks = queuedIds
    .map((id) => tracksById.get(id))
    .filter((track) => track !== undefined);
  return Array.from(new Set(queuedTracks.concat(libraryTracks)));
}

/** Searches `tracks` from the one after `trackId`, wrapping around at the end. */
export function findNextTrackWithoutBpm(
  tracks: readonly Track[],
  entries: ReadonlyMap<string, SongBpm>,
  trackId: string,
): Track | null {
  const isCandidate = ({ id }: Track): boolean => id !== trackId && !entries.has(id);
  const laterTracks = tracks.slice(tracks.findIndex(({ id }) => id === trackId) + 1);
  return laterTracks.find(isCandidate) ?? tracks.find(isCandidate) ?? null;
}
