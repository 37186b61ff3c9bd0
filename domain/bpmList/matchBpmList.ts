import type { IncrementalTask } from '../incrementalTask';
import type { Track } from '../music';
import type { BpmListRow } from './parseBpmList';
import { createSongKeys, type SongKeys } from './songKeys';

/** Rows or tracks processed in one step. */
const STEP_ITEM_COUNT = 200;
/** Rows for one track are duplicates if their BPMs are this close, and in conflict otherwise. */
const DUPLICATE_BPM_TOLERANCE = 0.1;
/** Tracks with one title and artist are the same recording if their durations are this close. */
const DUPLICATE_DURATION_TOLERANCE_S = 2;

export interface BpmListMatches {
  /** One entry per track. A row appears once for each copy of its recording in the library. */
  matched: { row: BpmListRow; track: Track }[];
  unmatched: BpmListRow[];
  /** Rows that name several different recordings, or that another row contradicts. */
  ambiguous: { row: BpmListRow; tracks: Track[] }[];
}

interface Range {
  min: number;
  max: number;
}

/** The tracks that share a key. */
interface TrackGroup {
  tracks: Track[];
  durationRangeS: Range;
}

type TrackIndex = Record<keyof SongKeys, Map<string, TrackGroup>>;

function extendRange(range: Range | undefined, value: number): Range {
  return { min: Math.min(range?.min ?? value, value), max: Math.max(range?.max ?? value, value) };
}

function isWithinTolerance(range: Range | undefined, tolerance: number): boolean {
  return range !== undefined && range.max - range.min <= tolerance;
}

function addToGroup(groups: Map<string, TrackGroup>, key: string, track: Track): void {
  const group = groups.get(key);
  const tracks = group?.tracks ?? [];
  tracks.push(track);
  // An unknown duration makes the range NaN, which is within no tolerance.
  const durationRangeS = extendRange(group?.durationRangeS, track.durationS ?? NaN);
  groups.set(key, { tracks, durationRangeS });
}

function addToIndex(index: TrackIndex, track: Track): void {
  const keys = createSongKeys(track);
  addToGroup(index.exact, keys.exact, track);
  addToGroup(index.allArtists, keys.allArtists, track);
  addToGroup(index.leadArtist, keys.leadArtist, track);
}

/** Either side may credit the lead artist alone, but "A & B" never matches "A & C". */
function findGroup(index: TrackIndex, row: BpmListRow): TrackGroup | undefined {
  const keys = createSongKeys(row);
  return (
    index.exact.get(keys.exact) ??
    index.allArtists.get(keys.allArtists) ??
    index.leadArtist.get(keys.allArtists) ??
    index.allArtists.get(keys.leadArtist)
  );
}

function isOneRecording({ tracks, durationRangeS }: TrackGroup): boolean {
  return tracks.length === 1 || isWithinTolerance(durationRangeS, DUPLICATE_DURATION_TOLERANCE_S);
}

/** Pairs rows with tracks by title and artist. Of duplicate rows, only the first is matched. */
export function* matchBpmList(
  rows: readonly BpmListRow[],
  tracks: readonly Track[],
): IncrementalTask<BpmListMatches> {
  const totalCount = tracks.length + 2 * rows.length;
  let processedCount = 0;
  function* processInSteps<Item>(
    items: readonly Item[],
    processItem: (item: Item) => void,
  ): IncrementalTask<void> {
    for (const item of items) {
      processItem(item);
      processedCount += 1;
      if (processedCount % STEP_ITEM_COUNT === 0) yield processedCount / totalCount;
    }
  }

  const index: TrackIndex = { exact: new Map(), allArtists: new Map(), leadArtist: new Map() };
  yield* processInSteps(tracks, (track) => addToIndex(index, track));

  const candidates: { row: BpmListRow; group: TrackGroup | undefined }[] = [];
  const bpmRanges = new Map<Track, Range>();
  yield* processInSteps(rows, (row) => {
    const group = findGroup(index, row);
    candidates.push({ row, group });
    if (!group || !isOneRecording(group)) return;
    for (const track of group.tracks) {
      bpmRanges.set(track, extendRange(bpmRanges.get(track), row.bpm));
    }
  });

  const matches: BpmListMatches = { matched: [], unmatched: [], ambiguous: [] };
  const matchedTrackIds = new Set<string>();
  const hasOneBpm = (track: Track): boolean =>
    isWithinTolerance(bpmRanges.get(track), DUPLICATE_BPM_TOLERANCE);
  yield* processInSteps(candidates, ({ row, group }) => {
    if (!group) {
      matches.unmatched.push(row);
    } else if (!isOneRecording(group) || !group.tracks.every(hasOneBpm)) {
      matches.ambiguous.push({ row, tracks: group.tracks });
    } else {
      for (const track of group.tracks) {
        if (!matchedTrackIds.has(track.id)) matches.matched.push({ row, track });
        matchedTrackIds.add(track.id);
      }
    }
  });
  return matches;
}
