import { addLocationFix } from '../gps/gpsTracker';
import type { LocationFix, SensorSample, StepReading } from '../sensors';
import { advanceClock } from './advanceClock';
import { updateCadenceCue, updateCallout } from './announcements';
import { closeRange, consumeRanges, openRange, reassignRanges } from './pendingRanges';
import { addToRecording } from './recording';
import { MIN_MOVING_SPEED_MPS } from './segments';
import {
  getCurrentCadence,
  getCurrentSpeed,
  getDistanceSource,
  getEarliestSwitchT,
  resetStaleTrackers,
  selectSource,
  type DistanceSource,
} from './sensorState';
import { addStepReading } from './stepTracker';
import { addWatchSample } from './watchTracker';
import { calculateNextCalloutM, getTotalReadouts, type Workout } from './workout';

/** `t` is the monotonic time of delivery, in milliseconds. */
export type WorkoutEvent = { t: number } & (
  | { type: 'tick' }
  | { type: 'watchSample'; sample: SensorSample }
  | { type: 'locationFix'; fix: LocationFix }
  | { type: 'stepReading'; reading: StepReading }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'finish' }
  | { type: 'targetBpmChange'; targetBpm: number }
  | { type: 'voiceIntervalChange'; voiceIntervalM: number }
  | { type: 'locationAvailabilityChange'; isLocationAvailable: boolean }
);

/**
 * Passes `reading` to `addReading` unless it is from before the start. A time in the future is
 * replaced by the present, since it would make every later reading appear out of order.
 */
function trackReading<Tracker, Reading extends { t: number }>(
  { startT, t }: Workout,
  addReading: (tracker: Tracker, reading: Reading) => Tracker,
  tracker: Tracker,
  reading: Reading,
): Tracker {
  if (Number.isNaN(reading.t) || reading.t < startT) return tracker;
  return addReading(tracker, reading.t > t ? { ...reading, t } : reading);
}

function recordMovement(workout: Workout, source: DistanceSource): Workout {
  const { distanceM, movingTimeS, pendingRanges } = consumeRanges(
    workout.pendingRanges,
    source,
    workout[source].segments,
  );
  const watchDistanceM = source === 'watch' ? distanceM : 0;
  const recording = addToRecording(workout.recording, { distanceM, movingTimeS, watchDistanceM });
  return { ...workout, pendingRanges, recording };
}

function pauseWorkout(workout: Workout): Workout {
  return {
    ...workout,
    ...getTotalReadouts(workout.recording),
    state: 'paused',
    currentPaceSPerKm: null,
    cadenceSpm: null,
    pendingRanges: closeRange(workout.pendingRanges, workout.t),
    offTargetSinceT: null,
  };
}

function resumeWorkout(workout: Workout): Workout {
  return {
    ...workout,
    ...resetStaleTrackers(workout),
    state: 'running',
    pendingRanges: openRange(workout.pendingRanges, getDistanceSource(workout), workout.t),
  };
}

function changeVoiceInterval(workout: Workout, voiceIntervalM: number): Workout {
  if (voiceIntervalM === workout.voiceIntervalM) return workout;
  const nextCalloutM = calculateNextCalloutM(workout.distanceM, voiceIntervalM);
  return { ...workout, voiceIntervalM, nextCalloutM };
}

function applyEvent(workout: Workout, event: WorkoutEvent): Workout {
  switch (event.type) {
    case 'tick':
      return workout;
    case 'watchSample': {
      const watch = trackReading(workout, addWatchSample, workout.watch, event.sample);
      return recordMovement({ ...workout, watch }, 'watch');
    }
    case 'locationFix': {
      if (!workout.isLocationAvailable) return workout;
      const gps = trackReading(workout, addLocationFix, workout.gps, event.fix);
      return recordMovement({ ...workout, gps }, 'gps');
    }
    case 'stepReading': {
      const steps = trackReading(workout, addStepReading, workout.steps, event.reading);
      return { ...workout, steps };
    }
    case 'pause':
      return workout.state === 'paused' ? workout : pauseWorkout(workout);
    case 'resume':
      return workout.state === 'paused' ? resumeWorkout(workout) : workout;
    case 'finish':
      return { ...pauseWorkout(workout), state: 'finished' };
    case 'targetBpmChange':
      if (event.targetBpm === workout.targetBpm) return workout;
      return { ...workout, targetBpm: event.targetBpm, offTargetSinceT: null };
    case 'voiceIntervalChange':
      return changeVoiceInterval(workout, event.voiceIntervalM);
    case 'locationAvailabilityChange':
      return { ...workout, isLocationAvailable: event.isLocationAvailable };
  }
}

function updateSource(workout: Workout): Workout {
  const next = { ...workout, ...selectSource(workout) };
  const source = getDistanceSource(next);
  if (source === getDistanceSource(workout)) return next;
  const pendingRanges = reassignRanges(next.pendingRanges, source, getEarliestSwitchT(next));
  return recordMovement({ ...next, pendingRanges }, source);
}

function updateReadouts(workout: Workout): Workout {
  const speedMps = getCurrentSpeed(workout) ?? 0;
  return {
    ...workout,
    ...getTotalReadouts(workout.recording),
    state: workout.isSearching ? 'acquiring' : 'running',
    currentPaceSPerKm: speedMps >= MIN_MOVING_SPEED_MPS ? 1000 / speedMps : null,
    cadenceSpm: getCurrentCadence(workout),
  };
}

/**
 * Returns the workout after `event`. A pause freezes the readouts while the sensors stay tracked:
 * movement from before the pause that is reported during it appears on resume or finish.
 */
export function reduceWorkout(workout: Workout, event: WorkoutEvent): Workout {
  if (workout.state === 'finished') return workout;
  const applied = applyEvent(advanceClock(workout, event.t), event);
  if (applied.state === 'finished') return applied;
  if (applied.state === 'paused') return updateSource(applied);
  const updated = updateReadouts(updateSource(applied));
  // Announcements fall due on ticks only, so that a batch of late fixes gives one callout.
  return event.type === 'tick' ? updateCadenceCue(updateCallout(updated)) : updated;
}
