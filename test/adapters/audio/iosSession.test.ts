import { AppState, Platform } from 'react-native';

import { createSessionFixture, TRACK_INFO } from './createSessionFixture';

const createOptionsCall = (iosOptions) => [
  'setAudioSessionOptions',
  { iosCategory: 'playback', iosMode: 'default', iosOptions },
];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
});

test.each([
  ['files', []],
  ['subscription', ['mixWithOthers']],
  ['metronome', ['mixWithOthers']],
])('activates %s mode with options %j, then starts rendering', async (mode, expectedOptions) => {
  const { session, recordCalls } = createSessionFixture();

  const calls = await recordCalls(() => session.activate(mode));

  expect(calls.slice(-4)).toEqual([
    createOptionsCall(expectedOptions),
    ['observeAudioInterruptions', true],
    ['setAudioSessionActivity', true],
    ['open'],
  ]);
});

test.each([
  ['subscription', ['mixWithOthers']],
  ['files', []],
])('keeps the options of %s mode for a file in the background', async (mode, expectedOptions) => {
  const { session, recordCalls } = createSessionFixture();
  await session.activate(mode);
  AppState.currentState = 'background';

  const calls = await recordCalls(() => session.activate('files'));

  expect(calls[0]).toEqual(createOptionsCall(expectedOptions));
});

test('ducks other audio and restores it without deactivating', async () => {
  const { session, recordCalls } = createSessionFixture();
  await session.activate('subscription');

  expect(await recordCalls(() => session.setOthersDucked(true))).toEqual([
    createOptionsCall(['mixWithOthers', 'duckOthers']),
    ['setAudioSessionActivity', true],
    ['setIsAudioActiveAsync', true],
  ]);
  expect(await recordCalls(() => session.setOthersDucked(false))).toEqual([
    createOptionsCall(['mixWithOthers']),
  ]);
});

test('leaves an exclusive session unchanged for a callout', async () => {
  const { session, recordCalls } = createSessionFixture();
  await session.activate('files');

  expect(await recordCalls(() => session.setOthersDucked(true))).toEqual([]);
});

test('leaves the lock screen to the other player while mixing', async () => {
  const { session, recordCalls } = createSessionFixture();
  await session.activate('files');
  session.showLockScreenInfo(TRACK_INFO);

  const calls = await recordCalls(() => {
    session.activate('subscription');
    session.showLockScreenInfo(TRACK_INFO);
  });

  expect(calls.at(-1)).toEqual(['hide']);
});

test('treats the Pause button as Play while paused', async () => {
  const { session, recordCalls, emitNativeEvent, events } = createSessionFixture();
  await session.activate('files');
  await recordCalls(() => session.showLockScreenInfo({ ...TRACK_INFO, isPlaying: false }));

  emitNativeEvent('playbackNotificationPause');

  expect(events).toEqual(['remotePlay']);
});

test.each([
  ['interruption', { type: 'began', shouldResume: false }, ['interruptionBegan']],
  ['interruption', { type: 'ended', shouldResume: true }, ['interruptionEnded']],
  ['interruption', { type: 'ended', shouldResume: false }, []],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, ['headphonesDisconnected']],
  ['routeChange', { reason: 'NewDeviceAvailable' }, ['headphonesConnected']],
  ['routeChange', { reason: 'CategoryChange' }, []],
])('maps %s %j to %j', async (eventName, payload, expectedEvents) => {
  const { session, emitNativeEvent, events } = createSessionFixture();
  await session.activate('metronome');

  emitNativeEvent(eventName, payload);

  expect(events).toEqual(expectedEvents);
});

test.each([
  [0, 'interruptionEnded'],
  [5000, 'headphonesConnected'],
])('a disconnection %d ms into an interruption ends with %s', async (delayMs, expectedEvent) => {
  const { session, clock, emitNativeEvent, events } = createSessionFixture();
  await session.activate('files');

  emitNativeEvent('interruption', { type: 'began' });
  clock.advance(delayMs);
  emitNativeEvent('routeChange', { reason: 'OldDeviceUnavailable' });
  emitNativeEvent('routeChange', { reason: 'NewDeviceAvailable' });

  expect(events.at(-1)).toBe(expectedEvent);
});

test('stops rendering before it deactivates, and leaves a mixing category', async () => {
  const { session, recordCalls } = createSessionFixture();
  await session.activate('files');
  session.showLockScreenInfo(TRACK_INFO);

  expect(await recordCalls(session.release)).toEqual([
    ['hide'],
    ['close'],
    ['setAudioSessionActivity', false],
    createOptionsCall(['mixWithOthers']),
  ]);
});
