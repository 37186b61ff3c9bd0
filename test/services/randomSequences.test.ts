import * as fc from 'fast-check';
import { restoreWorkout } from '../../domain/workout/checkpoint';
import { PAIRED_WATCH } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const TRACK_IDS = ['second-wind', 'first-light', 'out-of-range'];

const ACTIONS = {
  tap: (app, name) => app.services.workoutController[name](app.services.storage.queue.get()),
  skip: (app) => app.services.library.skipToNext(),
  changeSettings: (app, changes) => app.services.updateSettings(changes),
  wait: (app, durationS) => app.advanceSeconds(durationS),
  speak(app, outcome) {
    app.speechEngine.outcome = outcome;
    app.services.voiceCoach.speak('callout');
  },
  emitSessionEvent: (app, event) => app.audioSession.events.emit(event),
  emitPlayerEvent: (app, event) => app.player.emitSystemEvent(event),
  emitPacket: (app, sample) =>
    app.watchClient.broadcast.readings.emit({
      ...sample,
      t: app.clock.getMonotonicMs(),
      origin: 'watch',
    }),
  emitFix: (app, { ageMs, ...fix }) =>
    app.location.readings.emit({ ...fix, t: app.clock.getMonotonicMs() - ageMs, longitude: -30 }),
  setBroadcast: (app, isOn) => (app.watchClient.broadcast.isEmitting = isOn),
  setSpeed: (app, speedMps) => (app.runner.speedMps = speedMps),
  setLocation: (app, location) => app.permissions.changeStatuses({ location }),
  setWriteFailure: (app, shouldFail) => (app.keyValueStore.shouldFailWrites = shouldFail),
  breakTrack: (app, trackId) => app.player.failingTrackIds.add(trackId),
};

const generateNumber = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

/** With `isFlushed` false, the next step runs before this one's promises have settled. */
const generateStep = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), argument, isFlushed: fc.boolean() }),
});

const stepArbitrary = fc.oneof(
  generateStep(6, 'wait', fc.constantFrom(0.25, 1, 4, 6, 20)),
  generateStep(4, 'tap', fc.constantFrom('beginWorkout', 'pauseWorkout', 'resumeWorkout')),
  generateStep(1, 'tap', fc.constantFrom('endWorkout', 'saveRun', 'discardRun')),
  generateStep(1, 'skip'),
  generateStep(1, 'kill'),
  generateStep(2, 'speak', fc.constantFrom('done', 'error', 'neverSettles')),
  generateStep(
    2,
    'changeSettings',
    fc.record({
      targetBpm: fc.integer({ min: 120, max: 200 }),
      metronomeOn: fc.boolean(),
      voiceIntervalM: fc.constantFrom(500, 5000),
    }),
  ),
  generateStep(
    4,
    'emitSessionEvent',
    fc.constantFrom(
      'interruptionBegan',
      'interruptionEnded',
      'headphonesDisconnected',
      'headphonesConnected',
      'remotePause',
      'remotePlay',
      'remoteSkip',
    ),
  ),
  generateStep(2, 'emitPlayerEvent', fc.constantFrom('ended', 'failed', 'paused', 'resumed')),
  generateStep(
    2,
    'emitPacket',
    fc.record({
      speedMps: generateNumber(0, 10),
      cadenceSpm: fc.option(fc.nat(255)),
      distanceM: fc.option(fc.nat(50_000)),
    }),
  ),
  generateStep(
    2,
    'emitFix',
    fc.record({
      ageMs: fc.nat(30_000),
      latitude: generateNumber(10, 10.5),
      accuracyM: fc.option(generateNumber(-1, 50)),
      speedMps: fc.option(generateNumber(-1, 20)),
    }),
  ),
  generateStep(1, 'setBroadcast', fc.boolean()),
  generateStep(1, 'setSpeed', fc.constantFrom(0, 1.3, 3, 9)),
  generateStep(1, 'setLocation', fc.constantFrom('granted', 'denied')),
  generateStep(1, 'setWriteFailure', fc.boolean()),
  generateStep(1, 'breakTrack', fc.constantFrom(...TRACK_IDS)),
);

function expectMonotonicTotals(previous, current) {
  if (!previous || previous.id !== current?.id) return;
  for (const field of ['distanceM', 'elapsedS', 'movingTimeS']) {
    expect(current[field]).toBeGreaterThanOrEqual(previous[field]);
  }
  expect([current.currentPaceSPerKm, current.avgPaceSPerKm, current.cadenceSpm]).not.toContainEqual(
    NaN,
  );
}

function expectSilenceOutsideRunning(app) {
  const state = app.getWorkout()?.state ?? 'idle';
  if (state === 'idle' || state === 'finished') expect(app.listHeldResources()).toEqual([]);
  if (state !== 'paused') return;
  expect([
    app.player.state.isPlaying,
    app.clickEngine.bpm,
    app.speechEngine.getActiveCount(),
  ]).toEqual([false, null, 0]);
}

function expectFullVolumeOutsideSpeech(app) {
  if (app.speechEngine.getActiveCount() > 0) return;
  expect(app.audioSession.areOthersDucked).toBe(false);
  if (app.player.state.isPlaying) expect(app.player.state.volume).toBe(1);
  if (app.clickEngine.bpm !== null) expect([0, 0.8]).toContain(app.clickEngine.volume);
}

function expectSoundWhilePlaying(app) {
  if (app.services.playback.audioState.get() !== 'playing') return;
  expect(app.clickEngine.bpm).toBe(app.services.storage.settings.get().targetBpm);
  expect(app.player.state.isPlaying).toBe(app.services.nowPlaying.get() !== null);
}

async function killAndResume(app, hasWriteFailed) {
  await flushPromises();
  const workout = app.getWorkout();
  const nextApp = await app.relaunch();
  if (workout && !hasWriteFailed) {
    const checkpoint = nextApp.services.recovery.checkpoints
      .get()
      .find(({ id }) => id === workout.id);
    expect(workout.elapsedS - restoreWorkout(checkpoint, 0).elapsedS).toBeLessThanOrEqual(10);
  }
  nextApp.services.recovery.resumeRun();
  return nextApp;
}

async function runSequence(steps) {
  let app = await launchTestApp({ settings: { ...PAIRED_WATCH, analysisOn: false } });
  await app.saveBpm('first-light', 160, { origin: 'analysis', firstBeatS: 0.1 });
  await app.beginWorkout(TRACK_IDS);
  let hasWriteFailed = false;

  for (const { name, argument, isFlushed } of steps) {
    const previousWorkout = app.getWorkout();
    hasWriteFailed ||= app.keyValueStore.shouldFailWrites;
    if (name === 'kill') {
      app = await killAndResume(app, hasWriteFailed);
    } else {
      await ACTIONS[name](app, argument);
      expectMonotonicTotals(previousWorkout, app.getWorkout());
    }
    if (!isFlushed) continue;
    await flushPromises();
    expectSilenceOutsideRunning(app);
    expectFullVolumeOutsideSpeech(app);
    expectSoundWhilePlaying(app);
  }

  app.services.workoutController.endWorkout();
  await flushPromises();
  expect(app.listHeldResources()).toEqual([]);
}

test(
  'keeps its invariants under random taps, readings, interruptions, failed writes and kills',
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      seed: 175,
      numRuns: SEQUENCE_COUNT,
    });
  },
  SEQUENCE_COUNT * 500,
);
