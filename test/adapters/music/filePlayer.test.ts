import { createAudioPlayer } from 'expo-audio';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { createFilePlayer } from '../../../adapters/music/filePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const TRACK = { id: 'a', uri: 'file:///music/a.mp3' };
const DEFAULT_STATUS = { isLoaded: true, playing: false, playbackRate: 1, error: null };

class FakeAudioPlayer extends EventEmitter {
  playing = false;
  currentTime = 0;
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();
  setPlaybackRate = jest.fn();

  /** `isPlayingNow` differs from `status.playing` when the event is delivered late. */
  emitStatus(status = {}, isPlayingNow = status.playing ?? false) {
    this.playing = isPlayingNow;
    this.emit('playbackStatusUpdate', { ...DEFAULT_STATUS, ...status });
  }
}

let player;
let nativePlayer;
let events;

async function startTrack() {
  const loading = player.load(TRACK);
  nativePlayer.emitStatus();
  await loading;
  await player.play();
  nativePlayer.emitStatus({ playing: true });
}

beforeEach(() => {
  createAudioPlayer.mockImplementation(() => (nativePlayer = new FakeAudioPlayer()));
  player = createFilePlayer();
  events = [];
  player.onEvent((event) => events.push(event));
});

test('loads paused, with pitch correction and the current volume, and keeps the session', async () => {
  player.setVolume(0.3);

  const loading = player.load(TRACK);
  nativePlayer.emitStatus();
  await loading;

  expect(createAudioPlayer).toHaveBeenLastCalledWith('file:///music/a.mp3', {
    keepAudioSessionActive: true,
  });
  expect(nativePlayer.volume).toBe(0.3);
  expect(nativePlayer.setPlaybackRate.mock.calls).toEqual([[1, 'high']]);
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test.each([
  [{ isLoaded: false, error: 'Source error' }, 'Source error'],
  [{ didJustFinish: true }, 'the file has no audio'],
])('rejects a load that reports %j, and emits nothing', async (status, expectedMessage) => {
  const loading = player.load(TRACK);

  nativePlayer.emitStatus({ isLoaded: false });
  nativePlayer.emitStatus(status);

  await expect(loading).rejects.toThrow(expectedMessage);
  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  expect(events).toEqual([]);
});

test('passes on the rate, volume and position', async () => {
  await startTrack();

  player.setRate(1.1);
  player.setVolume(0.5);
  nativePlayer.currentTime = 12.5;

  expect(nativePlayer.setPlaybackRate).toHaveBeenLastCalledWith(1.1, 'high');
  expect(nativePlayer.volume).toBe(0.5);
  expect(player.getPositionS()).toBe(12.5);
});

test.each([
  [1, [[1.1, 'high']]],
  [Math.fround(1.1), []],
])('answers a reported rate of %d with the calls %j', async (playbackRate, expectedCalls) => {
  await startTrack();
  player.setRate(1.1);
  nativePlayer.setPlaybackRate.mockClear();

  nativePlayer.emitStatus({ playing: true, playbackRate });

  expect(nativePlayer.setPlaybackRate.mock.calls).toEqual(expectedCalls);
});

test('rejects play when the native call throws', async () => {
  await startTrack();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await expect(player.play()).rejects.toThrow('Session activation failed');
});

test.each([
  ['ended', { didJustFinish: true }],
  ['failed', { error: 'Decoder failed' }],
])('emits %s once', async (expectedEvent, status) => {
  await startTrack();

  nativePlayer.emitStatus(status);
  nativePlayer.emitStatus(status);

  expect(events).toEqual([expectedEvent]);
});

test.each([
  ['stop', () => player.stop()],
  ['the next load', () => void player.load(TRACK)],
])('%s releases the native player and drops its events', async (_, replaceTrack) => {
  await startTrack();
  const previousPlayer = nativePlayer;

  replaceTrack();
  previousPlayer.emitStatus({ didJustFinish: true });

  expect(previousPlayer.pause).toHaveBeenCalledTimes(1);
  expect(previousPlayer.remove).toHaveBeenCalledTimes(1);
  expect(previousPlayer.release).toHaveBeenCalledTimes(1);
  expect(events).toEqual([]);
});

test('emits nothing for its own commands, also when their statuses arrive late', async () => {
  await startTrack();

  player.pause();
  await player.play();
  for (const playing of [true, false, true]) nativePlayer.emitStatus({ playing }, true);

  expect(events).toEqual([]);
});

test('emits nothing while buffering', async () => {
  await startTrack();

  nativePlayer.emitStatus({ playing: false, isBuffering: true });

  expect(events).toEqual([]);
});

if (Platform.OS === 'android') {
  test('reports a pause and resume from the headset', async () => {
    await startTrack();

    nativePlayer.emitStatus({ playing: false });
    nativePlayer.emitStatus({ playing: true });

    expect(events).toEqual(['paused', 'resumed']);
  });
}

if (Platform.OS === 'ios') {
  test('pauses again when expo-audio resumes a paused track after an interruption', async () => {
    await startTrack();
    player.pause();

    nativePlayer.emitStatus({ playing: true });

    expect(nativePlayer.pause).toHaveBeenCalledTimes(2);
    expect(events).toEqual([]);
  });
}
