import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const TRACK_IDS = ['second-wind', 'long-way-home', 'first-light'];

const getPlayingTrackId = ({ player }) => (player.state.isPlaying ? player.state.track.id : null);

/** Makes each call of `methodName` take effect at once, but settle only when its callback runs. */
function delayPlayerMethod(player, methodName) {
  const callMethod = player[methodName].bind(player);
  const settleCallbacks = [];
  jest.spyOn(player, methodName).mockImplementation(async (...parameters) => {
    await callMethod(...parameters);
    await new Promise((resolve) => settleCallbacks.push(resolve));
  });
  return settleCallbacks;
}

test('plays the next track when one ends', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(TRACK_IDS);
  await app.advanceSeconds(241);
  expect(getPlayingTrackId(app)).toBe('long-way-home');
});

test('repeats the queue after its last track', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(['second-wind', 'long-way-home']);
  await app.advanceSeconds(482);
  expect(getPlayingTrackId(app)).toBe('second-wind');
});

test('starts the next run at the stored index', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(TRACK_IDS);
  app.services.library.skipToNext();
  await flushPromises();
  const nextApp = await app.relaunch();
  await nextApp.beginWorkout();
  expect(getPlayingTrackId(nextApp)).toBe('long-way-home');
});

test('plays every track once per pass when shuffleOn is true', async () => {
  const app = await launchTestApp({ settings: { shuffleOn: true } });
  const load = jest.spyOn(app.player, 'load');
  await app.beginWorkout(TRACK_IDS);
  await app.advanceSeconds(600);
  expect(load.mock.calls.map(([{ id }]) => id).sort()).toEqual([...TRACK_IDS].sort());
});

test('skips a track that fails to load, with a notice that names it', async () => {
  const app = await launchTestApp();
  app.player.failingTrackIds.add('second-wind');
  await app.beginWorkout(TRACK_IDS);
  expect(getPlayingTrackId(app)).toBe('long-way-home');
  expect(app.services.notices.get()).toEqual([{ type: 'trackSkipped', title: 'Second Wind' }]);
});

test('skips a track that is still loading after 10 s', async () => {
  const app = await launchTestApp();
  jest.spyOn(app.player, 'load').mockReturnValueOnce(new Promise(() => {}));
  await app.beginWorkout(TRACK_IDS);
  await app.advanceSeconds(10);
  expect(getPlayingTrackId(app)).toBe('long-way-home');
});

test('skips a track whose position stops advancing for 10 s', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(TRACK_IDS);
  await app.advanceSeconds(30);
  app.player.pause();
  await app.advanceSeconds(10);
  expect(getPlayingTrackId(app)).toBe('long-way-home');
});

test('keeps the track through a long pause', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(TRACK_IDS);
  app.services.workoutController.pauseWorkout();
  await app.advanceSeconds(60);
  app.services.workoutController.resumeWorkout();
  await app.advanceSeconds(1);
  expect(getPlayingTrackId(app)).toBe('second-wind');
});

test('skips a track that was removed from the library', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(['removed', 'second-wind']);
  expect(getPlayingTrackId(app)).toBe('second-wind');
});

describe('when every track fails to load', () => {
  let app;
  let load;

  beforeEach(async () => {
    app = await launchTestApp();
    load = jest.spyOn(app.player, 'load');
    TRACK_IDS.forEach((id) => app.player.failingTrackIds.add(id));
    await app.beginWorkout(TRACK_IDS);
    await app.advanceSeconds(60);
  });

  test('tries each track once', () => {
    expect(load).toHaveBeenCalledTimes(3);
  });

  test('shows one notice', () => {
    expect(app.services.notices.get()).toEqual([{ type: 'queueFailed' }]);
  });

  test('goes on in metronome-only mode', () => {
    expect([app.audioSession.mode, app.clickEngine.bpm]).toEqual(['metronome', 175]);
  });
});

test('plays one track at its own rate after five skips during loads', async () => {
  const app = await launchTestApp();
  await app.saveBpm('second-wind', 150);
  await app.saveBpm('first-light', 140);
  await app.beginWorkout(TRACK_IDS);
  const settleCallbacks = delayPlayerMethod(app.player, 'load');
  const play = jest.spyOn(app.player, 'play');

  for (let skipCount = 0; skipCount < 5; skipCount++) {
    app.services.library.skipToNext();
    await flushPromises();
  }
  settleCallbacks.reverse().forEach((settle) => settle());
  await flushPromises();

  expect(play).toHaveBeenCalledTimes(1);
  expect(app.player.state).toMatchObject({ track: { id: 'first-light' }, rate: 1.25 });
});

test('plays after a pause and a resume that both precede the start of playback', async () => {
  const app = await launchTestApp();
  const settleCallbacks = delayPlayerMethod(app.player, 'play');
  await app.beginWorkout(TRACK_IDS);

  app.services.workoutController.pauseWorkout();
  app.services.workoutController.resumeWorkout();
  await flushPromises();
  settleCallbacks.forEach((settle) => settle());
  await flushPromises();

  expect(getPlayingTrackId(app)).toBe('second-wind');
});

test('keeps the queue when one broken track is skipped twice during a pause', async () => {
  const app = await launchTestApp();
  app.player.failingTrackIds.add('first-light');
  await app.beginWorkout(['second-wind', 'first-light']);
  app.services.workoutController.pauseWorkout();
  for (let skipCount = 0; skipCount < 2; skipCount++) {
    app.services.library.skipToNext();
    await flushPromises();
  }
  app.services.workoutController.resumeWorkout();
  await flushPromises();
  expect(getPlayingTrackId(app)).toBe('second-wind');
});

test('does not store its index in a queue that replaced the playing one', async () => {
  const app = await launchTestApp();
  await app.beginWorkout(TRACK_IDS);
  await app.queueTracks(['towpath']);
  app.services.library.skipToNext();
  await flushPromises();
  expect(app.readStoredData('queue').index).toBe(0);
});
