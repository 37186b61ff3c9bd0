import { createAudioFileFixture } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const SOUNDING = { isMusicPlaying: true, clickBpm: 175 };
const SILENT = { isMusicPlaying: false, clickBpm: null };

const getSound = (app) => ({
  isMusicPlaying: app.player.state.isPlaying,
  clickBpm: app.clickEngine.bpm,
});

async function emitSessionEvents(app, ...events) {
  for (const event of events) {
    app.audioSession.events.emit(event);
    await flushPromises();
  }
}

async function launchRunningApp() {
  const app = await launchTestApp({ settings: { voiceIntervalM: 500 } });
  await app.saveBpm('second-wind', 140);
  await app.beginWorkout(['second-wind', 'long-way-home']);
  await app.advanceSeconds(10);
  return app;
}

describe.each([
  ['interruptionBegan', 'interruptionEnded'],
  ['headphonesDisconnected', 'headphonesConnected'],
  ['remotePause', 'remotePlay'],
])('after %s', (startEvent, endEvent) => {
  test('silences the music and the click', async () => {
    const app = await launchRunningApp();
    await emitSessionEvents(app, startEvent);
    expect(getSound(app)).toEqual(SILENT);
  });

  test('stops a callout in progress', async () => {
    const app = await launchRunningApp();
    app.services.voiceCoach.speak('callout');
    await emitSessionEvents(app, startEvent);
    expect(app.speechEngine.getActiveCount()).toBe(0);
  });

  test('keeps tracking', async () => {
    const app = await launchRunningApp();
    const { distanceM } = app.getWorkout();
    await emitSessionEvents(app, startEvent);
    await app.advanceSeconds(100);
    expect(app.getWorkout().distanceM - distanceM).toBeCloseTo(300, -1);
  });

  test(`brings sound back on ${endEvent}`, async () => {
    const app = await launchRunningApp();
    await emitSessionEvents(app, startEvent, endEvent);
    expect(getSound(app)).toEqual(SOUNDING);
  });

  test('brings sound back on resumePlayback', async () => {
    const app = await launchRunningApp();
    await emitSessionEvents(app, startEvent);
    app.services.playback.resumePlayback();
    await flushPromises();
    expect(getSound(app)).toEqual(SOUNDING);
  });

  test('speaks none of the callouts that fell due meanwhile', async () => {
    const app = await launchRunningApp();
    await emitSessionEvents(app, startEvent);
    await app.advanceSeconds(350);
    await emitSessionEvents(app, endEvent);
    await app.advanceSeconds(10);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  test(`keeps a paused run silent on ${endEvent}`, async () => {
    const app = await launchRunningApp();
    app.services.workoutController.pauseWorkout();
    await emitSessionEvents(app, startEvent, endEvent);
    expect(getSound(app)).toEqual(SILENT);
  });
});

test('stays silent when a call ends while the headphones are disconnected', async () => {
  const app = await launchRunningApp();
  await emitSessionEvents(app, 'interruptionBegan', 'headphonesDisconnected', 'interruptionEnded');
  expect(getSound(app)).toEqual(SILENT);
});

test('resumes after a call for which the system also paused its player', async () => {
  const app = await launchRunningApp();
  app.player.emitSystemEvent('paused');
  await emitSessionEvents(app, 'interruptionBegan', 'interruptionEnded');
  expect(getSound(app)).toEqual(SOUNDING);
});

test('stops the click when the system pauses the player', async () => {
  const app = await launchRunningApp();
  app.player.emitSystemEvent('paused');
  expect(getSound(app)).toEqual(SILENT);
});

test('restores the click and the rate when the system resumes the player', async () => {
  const app = await launchRunningApp();
  app.player.emitSystemEvent('paused');
  app.player.emitSystemEvent('resumed');
  await flushPromises();
  expect([app.player.state.rate, app.clickEngine.bpm]).toEqual([1.25, 175]);
});

test('reports an interruption when the system refuses the session', async () => {
  const app = await launchTestApp();
  jest.spyOn(app.audioSession, 'activate').mockRejectedValue(new Error('a call is active'));
  await app.beginWorkout(['second-wind']);
  expect(app.services.playback.audioState.get()).toBe('interrupted');
});

describe('lock screen', () => {
  test('shows the track that a remote skip selects', async () => {
    const app = await launchRunningApp();
    await emitSessionEvents(app, 'remoteSkip');
    expect(app.audioSession.lockScreenInfo).toEqual({
      title: 'Long Way Home',
      artist: 'Low Orbit',
      isPlaying: true,
      canSkip: true,
    });
  });

  test('keeps its controls during a pause', async () => {
    const app = await launchRunningApp();
    app.services.workoutController.pauseWorkout();
    expect(app.audioSession.lockScreenInfo).toMatchObject({ isPlaying: false });
  });

  test('shows the foreground notification with no music and location denied', async () => {
    const app = await launchTestApp({ permissions: { location: 'denied' } });
    await app.beginWorkout();
    expect(app.audioSession.lockScreenInfo).toMatchObject({
      title: 'Metronome only',
      canSkip: false,
    });
  });
});

describe('session mode', () => {
  test('mixes with other apps in metronome-only mode', async () => {
    const app = await launchTestApp();
    await app.beginWorkout();
    expect(app.audioSession.mode).toBe('metronome');
  });

  test('ducks other apps for the length of a callout', async () => {
    const app = await launchTestApp();
    const setOthersDucked = jest.spyOn(app.audioSession, 'setOthersDucked');
    await app.beginWorkout();
    await app.advanceSeconds(345);
    expect(setOthersDucked.mock.calls).toEqual([[true], [false]]);
  });

  test('follows the kind of each track in a mixed queue', async () => {
    const app = await launchTestApp();
    app.filePicker.selection = [createAudioFileFixture('a.mp3')];
    await app.services.fileImport.importAudioFiles();
    const activate = jest.spyOn(app.audioSession, 'activate');
    await app.beginWorkout(['second-wind', 'imported:hash-a.mp3']);
    await emitSessionEvents(app, 'remoteSkip');
    expect(activate.mock.calls).toEqual([['subscription'], ['files']]);
  });
});
