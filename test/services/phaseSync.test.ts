import { simulatePhaseSync } from '../../dev/phaseSyncSimulation';
import { createSeededRandom } from '../../dev/seededRandom';
import { launchTestApp } from '../support/testApp';

const BEAT_GRIDS = {
  'first-light': { bpm: 160, firstBeatS: 0.15 },
  towpath: { bpm: 87.5, firstBeatS: 0.5 },
};

async function launchSyncedApp(settings = {}) {
  const app = await launchTestApp({ settings });
  for (const [trackId, { bpm, firstBeatS }] of Object.entries(BEAT_GRIDS)) {
    await app.saveBpm(trackId, bpm, { origin: 'analysis', firstBeatS });
  }
  await app.beginWorkout(Object.keys(BEAT_GRIDS));
  return app;
}

/** Returns how much later the nearest click is than a beat of the track. */
function measureClickDelayMs({ player, clickEngine, services }) {
  const { track, songBpm } = services.nowPlaying.get();
  const trackBeats = ((player.getPositionS() - BEAT_GRIDS[track.id].firstBeatS) * songBpm) / 60;
  const errorBeats = trackBeats - clickEngine.getBeatPhase();
  return ((errorBeats - Math.round(errorBeats)) * 60_000) / clickEngine.bpm;
}

const DISTURBANCES = {
  start: async () => {},
  'a skip': async (app) => app.services.library.skipToNext(),
  'a target change': async (app) => app.services.updateSettings({ targetBpm: 131 }),
  async 'a resume'(app) {
    app.services.workoutController.pauseWorkout();
    await app.advanceSeconds(3);
    app.services.workoutController.resumeWorkout();
  },
  async 'an interruption'(app) {
    app.audioSession.events.emit('interruptionBegan');
    await app.advanceSeconds(3);
    app.audioSession.events.emit('interruptionEnded');
  },
};

test.each(Object.keys(DISTURBANCES))('moves the beats onto the clicks after %s', async (name) => {
  const app = await launchSyncedApp();
  await app.advanceSeconds(20);
  await DISTURBANCES[name](app);
  await app.advanceSeconds(15);
  expect(Math.abs(measureClickDelayMs(app))).toBeLessThanOrEqual(12);
});

test('places the click clickOffsetMs after the beat', async () => {
  const app = await launchSyncedApp({ clickOffsetMs: 60 });
  await app.advanceSeconds(15);
  expect(measureClickDelayMs(app)).toBeCloseTo(60, 0);
});

test('never moves the click', async () => {
  const app = await launchSyncedApp();
  await app.advanceSeconds(59.75);
  expect(app.clickEngine.getBeatPhase()).toBeCloseTo(0.270833, 5);
});

test('shows the rate of the tempo match during a correction', async () => {
  const app = await launchSyncedApp();
  await app.advanceSeconds(4);
  expect(app.player.state.rate).toBeGreaterThan(1.1);
  expect(app.services.nowPlaying.get().rate).toBe(1.09375);
});

test('makes no correction to a track whose beats are unknown', async () => {
  const app = await launchTestApp();
  await app.saveBpm('second-wind', 140);
  const setRate = jest.spyOn(app.player, 'setRate');
  await app.beginWorkout(['second-wind']);
  await app.advanceSeconds(60);
  expect(setRate.mock.calls).toEqual([[1.25]]);
});

describe('with start delay, position jitter, clock error and BPM error', () => {
  const results = [];

  beforeAll(async () => {
    const getRandom = createSeededRandom(1);
    for (let index = 0; index < 40; index++) results.push(await simulatePhaseSync(getRandom));
  });

  test('keeps each track within 30 ms of the clicks for 95% of the time', () => {
    const shares = results.map(
      ({ errorsMs }) => errorsMs.filter((errorMs) => errorMs <= 30).length / errorsMs.length,
    );
    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.95);
  });

  test('changes the rate at most 4 times in any minute', () => {
    expect(Math.max(...results.map((result) => result.maxRateChangesPerMinute))).toBe(4);
  });
});
