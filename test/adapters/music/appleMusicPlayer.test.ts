import { createAppleMusicPlayer } from '../../../adapters/music/appleMusicPlayer';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { advanceClock } from '../../support/advanceClock';
import { deferNextCall } from '../../support/deferNextCall';

const TRACK = { id: 'i.1', durationS: 200, uri: null };
const PLAYING_STATE = { status: 'playing', positionS: 1, entryIndex: 0 };

let appleMusic;
let clock;
let player;
let events;

async function reportState(state, durationMs = 250) {
  appleMusic.getPlayerState.mockResolvedValue({ ...PLAYING_STATE, ...state });
  await advanceClock(clock, durationMs);
}

async function startTrack(firstState = {}) {
  await player.load(TRACK);
  await player.play();
  await reportState(firstState);
}

beforeEach(() => {
  appleMusic = { getPositionS: () => 12.5 };
  for (const name of ['loadSong', 'play', 'pause', 'stop', 'setRate', 'getPlayerState']) {
    appleMusic[name] = jest.fn(async () => {});
  }
  clock = new FakeClock();
  player = createAppleMusicPlayer(appleMusic, clock);
  events = [];
  player.onEvent((event) => events.push(event));
});

test('does not touch MusicKit before a track is loaded', () => {
  player.pause();
  player.stop();

  expect(player.getPositionS()).toBe(0);
  expect(appleMusic.pause).not.toHaveBeenCalled();
  expect(appleMusic.stop).not.toHaveBeenCalled();
});

test('passes on the track, the rate and the position', async () => {
  await startTrack();

  player.setRate(1.1);

  expect(appleMusic.loadSong).toHaveBeenCalledWith('i.1');
  expect(appleMusic.setRate).toHaveBeenCalledWith(1.1);
  expect(player.getPositionS()).toBe(12.5);
});

test('rejects a track that MusicKit cannot prepare', async () => {
  appleMusic.loadSong.mockRejectedValue(new Error('Failed to prepare to play'));

  await expect(player.load(TRACK)).rejects.toThrow('Failed to prepare to play');
});

test('does not set the rate while paused, which would start playback', async () => {
  await startTrack();
  player.pause();

  player.setRate(1.1);

  expect(appleMusic.setRate).not.toHaveBeenCalled();
});

test('repeats a pause that arrived while MusicKit was starting', async () => {
  await player.load(TRACK);
  const resolvePlay = deferNextCall(appleMusic.play);
  const playing = player.play();
  player.pause();

  resolvePlay();
  await playing;

  expect(appleMusic.pause).toHaveBeenCalledTimes(2);
});

test.each([
  ['a lock-screen skip', 'ended', { entryIndex: 1 }],
  ['the end of the track', 'ended', { positionS: 199.6 }],
  ['a stop in the middle of the track', 'failed', { status: 'stopped', entryIndex: -1 }],
])('reports %s once as %s, and pauses', async (_, expectedEvent, state) => {
  await startTrack();

  await reportState(state, 1000);

  expect(events).toEqual([expectedEvent]);
  expect(appleMusic.pause).toHaveBeenCalledTimes(1);
});

test('reports a lock-screen pause and resume', async () => {
  await startTrack();

  await reportState({ status: 'paused' }, 1000);
  await reportState({ status: 'playing' }, 1000);

  expect(events).toEqual(['paused', 'resumed']);
});

test('reports a lock-screen play of a track that was only loaded', async () => {
  await player.load(TRACK);

  await reportState({ status: 'playing' });

  expect(events).toEqual(['resumed']);
});

test('emits nothing while MusicKit lags behind its commands', async () => {
  await startTrack({ status: 'stopped', entryIndex: -1 });
  await reportState({ status: 'paused' });
  await reportState({ status: 'playing' });

  player.pause();
  await reportState({ status: 'playing' });
  await reportState({ status: 'paused' });

  expect(events).toEqual([]);
});

test("does not take the previous track's position for the end of this one", async () => {
  await startTrack({ positionS: 310 });

  await reportState({ positionS: 0.3 });

  expect(events).toEqual([]);
});

test('fails a track that has not started 10 s after play', async () => {
  await startTrack({ status: 'paused' });

  await advanceClock(clock, 9500);
  expect(events).toEqual([]);

  await advanceClock(clock, 250);
  expect(events).toEqual(['failed']);
});

test('stop ends polling and drops a state that was already requested', async () => {
  await startTrack();
  const resolveState = deferNextCall(appleMusic.getPlayerState);
  await advanceClock(clock);

  player.stop();
  resolveState({ ...PLAYING_STATE, entryIndex: 1 });
  await advanceClock(clock);

  expect(appleMusic.stop).toHaveBeenCalledTimes(1);
  expect(clock.ticks.getListenerCount()).toBe(0);
  expect(events).toEqual([]);
});
