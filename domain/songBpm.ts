import { foldToNearestOctave } from './playbackRate';

export const MIN_SONG_BPM = 40;
export const MAX_SONG_BPM = 250;
export const BPM_ORIGINS = ['manual', 'analysis', 'list'] as const;

/** A beat grid drifts 24 ms in four minutes at this relative BPM error. */
const BEAT_GRID_TOLERANCE = 0.0001;

export type BpmOrigin = (typeof BPM_ORIGINS)[number];

export interface SongBpm {
  trackId: string;
  title: string;
  artist: string;
  bpm: number;
  origin: BpmOrigin;
  /** Position of one beat in the track. Null when only the tempo is known. */
  firstBeatS: number | null;
  updatedAt: string;
}

function isSongBpmInRange(bpm: number): boolean {
  return bpm >= MIN_SONG_BPM && bpm <= MAX_SONG_BPM;
}

/** Accepts a decimal point or comma. Returns null for other text or a value out of range. */
export function parseSongBpm(text: string): number | null {
  const trimmedText = text.trim();
  if (!/^\d+([.,]\d+)?$/.test(trimmedText)) return null;
  const bpm = Number(trimmedText.replace(',', '.'));
  return isSongBpmInRange(bpm) ? bpm : null;
}

/** Returns the double or half of `bpm` if it is valid and plays nearer to rate 1, else null. */
export function suggestOctaveBpm(bpm: number, targetBpm: number): number | null {
  const nearestBpm = foldToNearestOctave(bpm, targetBpm);
  if (nearestBpm === bpm) return null;
  const suggestedBpm = nearestBpm > bpm ? bpm * 2 : bpm / 2;
  return isSongBpmInRange(suggestedBpm) ? suggestedBpm : null;
}

/** Returns `previous.firstBeatS` if `bpm` describes the same beat grid in any octave, else null. */
export function getCompatibleFirstBeatS(previous: SongBpm | undefined, bpm: number): number | null {
  if (!previous) return null;
  const relativeError = Math.abs(foldToNearestOctave(previous.bpm, bpm) / bpm - 1);
  return relativeError <= BEAT_GRID_TOLERANCE ? previous.firstBeatS : null;
}
