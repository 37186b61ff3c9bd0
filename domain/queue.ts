import { z } from 'zod';
import { isImportedTrackId } from './importedTrack';
import type { MusicPermission } from './permissions';

export const queueSchema = z
  .object({
    sourceType: z.enum(['playlist', 'songs']),
    /** The playlist's id, or the search query that listed the songs. */
    sourceId: z.string(),
    title: z.string(),
    trackIds: z.array(z.string()),
    index: z.int().nonnegative(),
  })
  .refine(({ index, trackIds }) => index < trackIds.length);

export type Queue = z.infer<typeof queueSchema>;

/** Imported files play without the music permission or a subscription. */
export function canStartWithMusic(permission: MusicPermission, queue: Queue | null): boolean {
  return permission === 'granted' || (queue?.trackIds.some(isImportedTrackId) ?? false);
}

/** Returns each index below `trackCount` once: ascending, or shuffled by Fisher-Yates. */
export function createPlayOrder(trackCount: number, isShuffled: boolean): number[] {
  const order = Array.from({ length: trackCount }, (_, index) => index);
  if (!isShuffled) return order;
  for (let index = trackCount - 1; index > 0; index--) {
    const otherIndex = Math.floor(Math.random() * (index + 1));
    [order[index], order[otherIndex]] = [order[otherIndex], order[index]];
  }
  return order;
}

/** Keeps `index` on the same track, or on its successor. Returns null if no track remains. */
export function removeTrackFromQueue(queue: Queue, trackId: string): Queue | null {
  const trackIds = queue.trackIds.filter((id) => id !== trackId);
  if (trackIds.length === 0) return null;
  const precedingCount = queue.trackIds.slice(0, queue.index).filter((id) => id !== trackId).length;
  return { ...queue, trackIds, index: precedingCount % trackIds.length };
}
