import {
  createCheckpoint,
  restoreWorkout,
  workoutCheckpointSchema,
} from '../../../domain/workout/checkpoint';
import { summarizeWorkout } from '../../../domain/workout/summarizeWorkout';
import { gps, pedometer, simulateRun, watch } from './simulateRun';

const CHECKPOINT = {
  id: 'run-1',
  startedAt: '2026-05-04T06:30:00.000Z',
  targetBpm: 180,
  recording: {
    totals: [20, 80, 20, 80, 20, 0, 50, 60],
    splitSnapshots: [],
    seriesSnapshots: [[15, 56, 14, 56, 15, 0, 37.5, 45]],
    seriesIntervalS: 15,
  },
};

test('stores totals and snapshots, and nothing else', () => {
  const run = simulateRun({ sensors: [watch, gps], speedMps: 4, cadenceSpm: 150 }).advance(20);
  expect(createCheckpoint(run.workout)).toEqual(CHECKPOINT);
});

test('restores a paused workout', () => {
  expect(restoreWorkout(workoutCheckpointSchema.parse(CHECKPOINT), 7000)).toMatchObject({
    id: 'run-1',
    state: 'paused',
    elapsedS: 20,
    distanceM: 80,
    avgPaceSPerKm: 250,
  });
});

test('a restored workout has the same run and splits', () => {
  const { workout } = simulateRun({ sensors: [gps, pedometer] }).advance(800);
  const { run, detail } = summarizeWorkout(workout);
  const restored = restoreWorkout(JSON.parse(JSON.stringify(createCheckpoint(workout))), 0);
  expect(summarizeWorkout(restored)).toMatchObject({ run, detail: { splits: detail.splits } });
});

test('a resumed workout continues its split and repeats no callout', () => {
  const { workout } = simulateRun({ sensors: [watch], speedMps: 4 }).advance(400);
  const run = simulateRun({ sensors: [watch], speedMps: 4 });
  run.workout = restoreWorkout(createCheckpoint(workout), 0);
  run.dispatch({ type: 'voiceIntervalChange', voiceIntervalM: 500 }).dispatch({ type: 'resume' });

  expect(run.advance(50).workout).toMatchObject({ calloutCount: 0, nextCalloutM: 2000 });
  expect(summarizeWorkout(run.workout).detail.splits).toEqual([
    { distanceM: 1000, movingTimeS: 250, avgCadenceSpm: 180 },
    { distanceM: 800, movingTimeS: 200, avgCadenceSpm: 180 },
  ]);
});

test.each([
  ['a missing total', { totals: [20, 80] }],
  ['a negative total', { totals: [20, -80, 20, 80, 20, 0, 50, 60] }],
  ['a distance without its splits', { totals: [20, 1e15, 20, 80, 20, 0, 50, 60] }],
  ['a series interval of 0', { seriesIntervalS: 0 }],
  ['no series', { seriesSnapshots: null }],
])('rejects a checkpoint with %s', (_, changes) => {
  const checkpoint = { ...CHECKPOINT, recording: { ...CHECKPOINT.recording, ...changes } };
  expect(workoutCheckpointSchema.safeParse(checkpoint).success).toBe(false);
});
