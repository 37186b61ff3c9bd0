import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const SONG_QUEUE = { trackIds: ['second-wind'], index: 0 };

test('a click preview is audible even while metronomeOn is false', async () => {
  const app = await launchTestApp({ settings: { metronomeOn: false } });
  app.services.playback.startPlayback('clickPreview', null);
  await app.advanceSeconds(1);
  expect(app.clickEngine.getAudibleBeatCount()).toBe(3);
});

test('the stored click sound is applied at launch', async () => {
  const app = await launchTestApp({ settings: { metronomeSound: 'beep' } });
  expect(app.clickEngine.sound).toBe('beep');
});

test('a song preview plays at rate 1 with no click', async () => {
  const app = await launchTestApp();
  await app.saveBpm('second-wind', 140);
  app.services.playback.startPlayback('songPreview', SONG_QUEUE);
  await app.advanceSeconds(1);
  expect([app.player.getAudibleRate(), app.clickEngine.getAudibleBeatCount()]).toEqual([1, 0]);
});

test('an interruption ends a preview', async () => {
  const app = await launchTestApp();
  app.services.playback.startPlayback('songPreview', SONG_QUEUE);
  await flushPromises();
  app.audioSession.events.emit('interruptionBegan');
  expect(app.listHeldResources()).toEqual([]);
});

test('a preview of a broken track ends with a notice', async () => {
  const app = await launchTestApp();
  app.player.failingTrackIds.add('second-wind');
  app.services.playback.startPlayback('songPreview', SONG_QUEUE);
  await flushPromises();
  expect(app.services.notices.get()).toEqual([{ type: 'previewFailed' }]);
  expect(app.listHeldResources()).toEqual([]);
});

test('stopping a preview does not stop the workout that replaced it', async () => {
  const app = await launchTestApp();
  app.services.playback.startPlayback('clickPreview', null);
  await app.beginWorkout();
  app.services.playback.stopPlayback('clickPreview');
  expect(app.clickEngine.bpm).toBe(175);
});
