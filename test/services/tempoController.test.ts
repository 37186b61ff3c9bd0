import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

async function launchPlayingApp(trackId, bpm, origin = 'manual') {
  const app = await launchTestApp();
  await app.saveBpm(trackId, bpm, { origin });
  await app.beginWorkout([trackId, 'first-light']);
  return app;
}

test('plays a track of unknown BPM at rate 1, with the click at the target', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(['second-wind']);
  expect([app.player.state.rate, app.clickEngine.bpm]).toEqual([1, 175]);
});

test('retunes the music and the click before any storage write', async () => {
  const app = await launchPlayingApp('second-wind', 150);
  const setItem = jest.spyOn(app.keyValueStore, 'setItem');
  app.services.updateSettings({ targetBpm: 180 });
  expect([app.player.state.rate, app.clickEngine.bpm]).toEqual([1.2, 180]);
  expect(setItem).not.toHaveBeenCalled();
});

test('applies the rate again after a resume resets it', async () => {
  const app = await launchPlayingApp('second-wind', 140);
  app.services.workoutController.pauseWorkout();
  app.services.workoutController.resumeWorkout();
  await flushPromises();
  expect(app.player.state.rate).toBe(1.25);
});

test('applies the rate of each new track', async () => {
  const app = await launchPlayingApp('second-wind', 140);
  await app.saveBpm('first-light', 125);
  app.services.library.skipToNext();
  await flushPromises();
  expect(app.player.state.rate).toBe(1.4);
});

test('starts nothing when the target changes during a pause', async () => {
  const app = await launchPlayingApp('second-wind', 150);
  app.services.workoutController.pauseWorkout();
  app.services.updateSettings({ targetBpm: 180 });
  await app.advanceSeconds(1);
  expect([app.player.state.isPlaying, app.clickEngine.bpm]).toEqual([false, null]);
});

test('resumes at a target that changed during the pause', async () => {
  const app = await launchPlayingApp('second-wind', 150);
  app.services.workoutController.pauseWorkout();
  app.services.updateSettings({ targetBpm: 180 });
  app.services.workoutController.resumeWorkout();
  await flushPromises();
  expect([app.player.state.rate, app.clickEngine.bpm]).toEqual([1.2, 180]);
});

test('returns to rate 1 when the BPM of the current track is deleted', async () => {
  const app = await launchPlayingApp('second-wind', 140);
  await app.services.songBpmService.deleteBpm('second-wind');
  expect(app.player.state.rate).toBe(1);
});

test('never changes the octave of an entered BPM whose rate is supported', async () => {
  const app = await launchPlayingApp('second-wind', 100);
  expect(app.player.state.rate).toBe(1.75);
});

test('plays a listed BPM in the octave nearest to the target', async () => {
  const app = await launchPlayingApp('second-wind', 100, 'list');
  expect(app.player.state.rate).toBe(0.875);
});

test('keeps the chosen octave when the target changes during the track', async () => {
  const app = await launchPlayingApp('second-wind', 100, 'list');
  app.services.updateSettings({ targetBpm: 120 });
  expect(app.player.state.rate).toBe(0.6);
});

test('reports a track that accepts the rate but plays at rate 1', async () => {
  const app = await launchPlayingApp('out-of-range', 160);
  await app.advanceSeconds(5);
  expect(app.services.nowPlaying.get().isRateIgnored).toBe(true);
});

test('does not report a track that honours the rate', async () => {
  const app = await launchPlayingApp('second-wind', 160);
  await app.advanceSeconds(60);
  expect(app.services.nowPlaying.get().isRateIgnored).toBe(false);
});

test('withdraws the report when the BPM is deleted', async () => {
  const app = await launchPlayingApp('out-of-range', 160);
  await app.advanceSeconds(5);
  await app.services.songBpmService.deleteBpm('out-of-range');
  expect(app.services.nowPlaying.get().isRateIgnored).toBe(false);
});
