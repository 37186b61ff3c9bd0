import { TICK_INTERVAL_MS } from './clock';
import { MAX_PLAYBACK_RATE, MIN_PLAYBACK_RATE } from './playbackRate';

/** Positions read this soon after a start or a rate change still reflect buffered audio. */
const SETTLING_TIME_MS = 750;
/** The mean of 8 readings reduces ±20 ms of position jitter to a standard error of 4 ms. */
const ERROR_SAMPLE_COUNT = 8;
/** Smaller errors are inaudible and are not corrected. */
const DEAD_BAND_S = 0.012;
/** Below this error the track counts as locked, and corrections are rate-limited. */
const LOCK_RANGE_S = 0.045;
/** A correction is two rate changes, so this interval allows at most four a minute. */
const LOCKED_CORRECTION_INTERVAL_MS = 31_000;
/** 3% removes the largest error, half a beat at 120 BPM, in 8.3 s. */
const MAX_RATE_DEVIATION = 0.03;
const MIN_CORRECTION_MS = 1000;

export interface PhaseSync {
  /** The factor to apply to the playback rate. It is 1 except during a correction. */
  rateFactor: number;
  /** No measurement is taken before this time: the end of a correction or of its settling. */
  resumeT: number;
  lastCorrectionT: number;
  errorSamplesBeats: readonly number[];
}

export interface PhaseReading {
  t: number;
  positionS: number;
  firstBeatS: number;
  /** The elapsed fraction of the click's current beat. */
  clickPhase: number;
  clickOffsetMs: number;
  targetBpm: number;
  /** The playback rate without `rateFactor`. */
  rate: number;
}

export function createPhaseSync(t: number): PhaseSync {
  return {
    rateFactor: 1,
    resumeT: t + SETTLING_TIME_MS,
    lastCorrectionT: -Infinity,
    errorSamplesBeats: [],
  };
}

/** Returns by how many beats the track leads its intended position, modulo whole beats. */
function measureErrorBeats(reading: PhaseReading): number {
  const playedS = (reading.positionS - reading.firstBeatS) / reading.rate;
  const trackBeats = ((playedS - reading.clickOffsetMs / 1000) * reading.targetBpm) / 60;
  return trackBeats - reading.clickPhase;
}

/** Returns the circular mean, from -0.5 to 0.5, so that -0.49 and 0.49 do not average to 0. */
function calculateMeanPhase(phases: readonly number[]): number {
  const sineSum = phases.reduce((sum, phase) => sum + Math.sin(2 * Math.PI * phase), 0);
  const cosineSum = phases.reduce((sum, phase) => sum + Math.cos(2 * Math.PI * phase), 0);
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}

/** Aims for the nearest click, or for its neighbour when the rate is too close to a limit. */
function selectShiftBeats(errorBeats: number, rate: number): number {
  if (errorBeats < 0 && rate * (1 + MAX_RATE_DEVIATION) > MAX_PLAYBACK_RATE) return -errorBeats - 1;
  if (errorBeats > 0 && rate * (1 - MAX_RATE_DEVIATION) < MIN_PLAYBACK_RATE) return 1 - errorBeats;
  return -errorBeats;
}

function beginCorrection(errorBeats: number, { t, rate, targetBpm }: PhaseReading): PhaseSync {
  const shiftMs = (selectShiftBeats(errorBeats, rate) * 60_000) / targetBpm;
  const minDurationMs = Math.max(MIN_CORRECTION_MS, Math.abs(shiftMs) / MAX_RATE_DEVIATION);
  // A correction can end only on a tick, so it lasts a whole number of ticks.
  const durationMs = Math.ceil(minDurationMs / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
  return {
    rateFactor: 1 + shiftMs / durationMs,
    resumeT: t + durationMs - TICK_INTERVAL_MS / 2,
    lastCorrectionT: t,
    errorSamplesBeats: [],
  };
}

/** Advances the controller that moves a track's beats onto the clicks. Call it on every tick. */
export function updatePhaseSync(sync: PhaseSync, reading: PhaseReading): PhaseSync {
  const { t, targetBpm } = reading;
  if (t < sync.resumeT) return sync;
  if (sync.rateFactor !== 1) return { ...sync, rateFactor: 1, resumeT: t + SETTLING_TIME_MS };

  const errorSamplesBeats = [...sync.errorSamplesBeats, measureErrorBeats(reading)].slice(
    -ERROR_SAMPLE_COUNT,
  );
  const errorBeats = calculateMeanPhase(errorSamplesBeats);
  const absoluteErrorS = (Math.abs(errorBeats) * 60) / targetBpm;
  const isRateLimited = t - sync.lastCorrectionT < LOCKED_CORRECTION_INTERVAL_MS;
  const needsCorrection =
    errorSamplesBeats.length === ERROR_SAMPLE_COUNT &&
    absoluteErrorS > (isRateLimited ? LOCK_RANGE_S : DEAD_BAND_S);
  return needsCorrection ? beginCorrection(errorBeats, reading) : { ...sync, errorSamplesBeats };
}
