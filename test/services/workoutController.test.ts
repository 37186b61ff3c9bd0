import { PAIRED_WATCH } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

test('starts one workout when Start is tapped twice', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  await app.beginWorkout();
  expect(app.readStoredData('checkpoints')).toHaveLength(1);
  expect(app.location.readings.getListenerCount()).toBe(1);
});

test('stores one run when Save is tapped twice', async () => {
  const app = await launchTestApp();
  const { workoutController } = app.services;
  await app.beginWorkout();
  await app.advanceSeconds(90);
  workoutController.endWorkout();
  await Promise.all([workoutController.saveRun(), workoutController.saveRun()]);
  expect(app.readStoredData('runs')).toHaveLength(1);
});

test('stores no run shorter than 60 s', async () => {
  const app = await launchTestApp();
  await app.recordRun(59);
  expect(app.services.storage.runs.get().size).toBe(0);
});

const STATES_BEFORE_STOP = {
  acquiring: async () => {},
  running: (app) => app.advanceSeconds(10),
  paused: async (app) => app.services.workoutController.pauseWorkout(),
  speaking: async (app) => void app.services.voiceCoach.speak('callout'),
  interrupted: async (app) => app.audioSession.events.emit('interruptionBegan'),
  'loading a track': async (app) => app.services.library.skipToNext(),
};

test.each(Object.keys(STATES_BEFORE_STOP))(
  'releases every resource on a stop while %s',
  async (state) => {
    const app = await launchTestApp({ settings: PAIRED_WATCH });
    await app.beginWorkout(['second-wind', 'first-light']);
    await STATES_BEFORE_STOP[state](app);
    app.services.workoutController.endWorkout();
    await flushPromises();
    expect(app.listHeldResources()).toEqual([]);
  },
);

test('keeps the screen awake during a run', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  expect(app.system.isKeptAwake).toBe(true);
});

test('ignores a change to the system clock', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  await app.advanceSeconds(30);
  app.clock.epochOffsetMs -= 3_600_000;
  await app.advanceSeconds(30);
  const { elapsedS, currentPaceSPerKm } = app.getWorkout();
  expect([elapsedS, Math.round(currentPaceSPerKm)]).toEqual([60, 333]);
});

test('ignores a broadcasting watch that is not the paired one', async () => {
  const app = await launchTestApp({ settings: { pairedWatchId: 'another-watch' } });
  app.watchClient.broadcast.isEmitting = true;
  await app.beginWorkout();
  await app.advanceSeconds(10);
  expect(app.getWorkout().source).toBe('gps');
});

test('loses the GPS source when location is revoked during the run', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  await app.advanceSeconds(10);
  app.permissions.changeStatuses({ location: 'denied' });
  await app.advanceSeconds(1);
  expect(app.getWorkout().source).toBe('none');
});

test('notices within 10 s that location services were switched off in the background', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  app.permissions.statuses = { ...app.permissions.statuses, location: 'services off' };
  await app.advanceSeconds(10);
  expect(app.services.permissions.get().location).toBe('services off');
});

test('starts tracking when location is granted during the run', async () => {
  const app = await launchTestApp({ permissions: { location: 'denied' } });
  await app.beginWorkout();
  await app.advanceSeconds(60);
  app.permissions.changeStatuses({ location: 'granted' });
  await app.advanceSeconds(101);
  expect(app.getWorkout().distanceM).toBeCloseTo(300, -1);
});

test('reports location updates that fail to start', async () => {
  const app = await launchTestApp();
  app.location.shouldFailToStart = true;
  await app.beginWorkout();
  expect(app.services.notices.get()).toEqual([{ type: 'locationFailed' }]);
});

test('retries failed location updates when the app returns to the foreground', async () => {
  const app = await launchTestApp();
  app.location.shouldFailToStart = true;
  await app.beginWorkout();
  app.location.shouldFailToStart = false;
  app.permissions.changeStatuses({});
  await app.advanceSeconds(6);
  expect(app.getWorkout().source).toBe('gps');
});

test('has no cadence when motion is denied and there is no watch', async () => {
  const app = await launchTestApp({ permissions: { motion: 'denied' } });
  await app.beginWorkout();
  await app.advanceSeconds(30);
  expect(app.getWorkout().cadenceSpm).toBeNull();
});

test('tracks again, with no new start, after location services were off', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  app.location.shouldFailToStart = true;
  app.permissions.changeStatuses({ location: 'services off' });
  await app.advanceSeconds(20);
  app.permissions.changeStatuses({ location: 'granted' });
  await app.advanceSeconds(20);
  expect(app.getWorkout().currentPaceSPerKm).toBeCloseTo(333, 0);
});
