import { z } from 'zod';
import { runSchema } from '../run';
import { DEFAULT_SETTINGS } from '../settings';
import { hasAllSnapshots, type Recording } from './recording';
import { reduceWorkout } from './reduceWorkout';
import { createTotals, type Totals } from './totals';
import { initializeWorkout, type Workout } from './workout';

/** Totals are stored as an array in this order. Changing it changes the storage format. */
const STORED_KEYS = [
  'elapsedS',
  'distanceM',
  'movingTimeS',
  'watchDistanceM',
  'cadenceTimeS',
  'cadenceInRangeTimeS',
  'stepCount',
  'beatCount',
] as const;

const storedTotalsSchema = z.array(z.number().nonnegative()).length(STORED_KEYS.length);

const storedRecordingSchema = z.object({
  totals: storedTotalsSchema,
  splitSnapshots: z.array(storedTotalsSchema),
  seriesSnapshots: z.array(storedTotalsSchema),
  seriesIntervalS: z.int().positive(),
});

export const workoutCheckpointSchema = runSchema
  .pick({ id: true, startedAt: true, targetBpm: true })
  .extend({
    recording: storedRecordingSchema.refine(
      (stored) => hasAllSnapshots(deserializeRecording(stored)),
      'splitSnapshots and seriesSnapshots must cover the distance and elapsed time in totals',
    ),
  });

export type WorkoutCheckpoint = z.infer<typeof workoutCheckpointSchema>;

/** Snapshots never change, so each is serialized once and not at every checkpoint. */
const serializedSnapshots = new WeakMap<Totals, number[]>();

/** Rounds down to two decimals, so that a snapshot never exceeds the exact totals. */
function serializeSnapshot(snapshot: Totals): number[] {
  const cachedValues = serializedSnapshots.get(snapshot);
  if (cachedValues) return cachedValues;
  const values = STORED_KEYS.map((key) => Math.floor(snapshot[key] * 100) / 100);
  serializedSnapshots.set(snapshot, values);
  return values;
}

function deserializeTotals(values: number[]): Totals {
  return createTotals((key) => values[STORED_KEYS.indexOf(key)]);
}

function deserializeRecording(stored: z.infer<typeof storedRecordingSchema>): Recording {
  return {
    totals: deserializeTotals(stored.totals),
    splitSnapshots: stored.splitSnapshots.map(deserializeTotals),
    seriesSnapshots: stored.seriesSnapshots.map(deserializeTotals),
    seriesIntervalS: stored.seriesIntervalS,
  };
}

export function createCheckpoint(workout: Workout): WorkoutCheckpoint {
  const { id, startedAt, targetBpm, recording } = workout;
  return {
    id,
    startedAt,
    targetBpm,
    recording: {
      totals: STORED_KEYS.map((key) => recording.totals[key]),
      splitSnapshots: recording.splitSnapshots.map(serializeSnapshot),
      seriesSnapshots: recording.seriesSnapshots.map(serializeSnapshot),
      seriesIntervalS: recording.seriesIntervalS,
    },
  };
}

/**
 * Returns a paused workout at monotonic time `t`. It has the default voice interval and no
 * location until change events supply the current values.
 */
export function restoreWorkout(checkpoint: WorkoutCheckpoint, t: number): Workout {
  const { id, startedAt, targetBpm, recording } = checkpoint;
  const { voiceIntervalM } = DEFAULT_SETTINGS;
  const workout = initializeWorkout(
    { id, startedAt, t, targetBpm, voiceIntervalM, isLocationAvailable: false },
    deserializeRecording(recording),
  );
  return reduceWorkout(workout, { type: 'pause', t });
}
