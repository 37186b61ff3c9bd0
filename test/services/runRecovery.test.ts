import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const getRuns = (app) => [...app.services.storage.runs.get().values()];
const getOfferCount = (app) => app.services.recovery.checkpoints.get().length;

async function launchAfterKill(durationS) {
  const app = await launchTestApp();
  await app.beginWorkout(['second-wind']);
  await app.advanceSeconds(durationS);
  return app.relaunch();
}

test('saves a run that was killed after 50 minutes, with under 5 s lost', async () => {
  const app = await launchAfterKill(3004);
  await app.services.recovery.saveRun();
  expect(getRuns(app)).toMatchObject([{ durationS: 3000, distanceM: expect.closeTo(9000, -2) }]);
});

test('resumes a killed run from its distance and time', async () => {
  const app = await launchAfterKill(100);
  app.services.recovery.resumeRun();
  await app.advanceSeconds(100);
  expect(app.getWorkout()).toMatchObject({ elapsedS: 200, distanceM: expect.closeTo(595, -1) });
});

test('resumes the music with a killed run', async () => {
  const app = await launchAfterKill(100);
  app.services.recovery.resumeRun();
  await flushPromises();
  expect(app.player.state).toMatchObject({ track: { id: 'second-wind' }, isPlaying: true });
});

test.each(['saveRun', 'discardRun'])('offers nothing at the launch after %s', async (action) => {
  const app = await launchAfterKill(100);
  await app.services.recovery[action]();
  expect(getOfferCount(await app.relaunch())).toBe(0);
});

test('offers a run that was killed on the summary screen', async () => {
  const app = await launchTestApp();
  await app.beginWorkout();
  await app.advanceSeconds(103);
  app.services.workoutController.endWorkout();
  await flushPromises();
  const nextApp = await app.relaunch();
  await nextApp.services.recovery.saveRun();
  expect(getRuns(nextApp)).toMatchObject([{ durationS: 103 }]);
});

describe('after Save fails to write', () => {
  let app;

  beforeEach(async () => {
    app = await launchTestApp();
    await app.beginWorkout();
    await app.advanceSeconds(100);
    app.services.workoutController.endWorkout();
    await flushPromises();
    app.keyValueStore.shouldFailWrites = true;
    await app.services.workoutController.saveRun();
    app.keyValueStore.shouldFailWrites = false;
  });

  test('offers the run at the next launch', async () => {
    expect(getOfferCount(await app.relaunch())).toBe(1);
  });

  test('keeps its checkpoint when another workout starts', async () => {
    await app.beginWorkout();
    expect(getOfferCount(await app.relaunch())).toBe(2);
  });

  test('stores the run with the next run', async () => {
    await app.recordRun(70);
    const nextApp = await app.relaunch();
    expect([getRuns(nextApp).length, getOfferCount(nextApp)]).toEqual([2, 0]);
  });

  test('stores the run when the app returns to the foreground', async () => {
    app.permissions.changeStatuses({});
    await flushPromises();
    expect(app.readStoredData('runs')).toHaveLength(1);
  });
});
