import { Platform } from 'react-native';

import { createSessionFixture, TRACK_INFO } from './createSessionFixture';

const getNames = (calls) => calls.map(([name]) => name);

test('makes no native call and holds no listener before activation', async () => {
  const { session, recordCalls, getListenerCount } = createSessionFixture();

  const calls = await recordCalls(() => {
    session.setOthersDucked(true);
    session.showLockScreenInfo(TRACK_INFO);
    session.release();
  });

  expect(calls).toEqual([]);
  expect(getListenerCount()).toBe(0);
});

test('configures expo-audio once, before the first activation that plays music', async () => {
  const { session, recordCalls } = createSessionFixture();

  const metronomeCalls = await recordCalls(() => session.activate('metronome'));
  const firstCalls = await recordCalls(() => session.activate('files'));
  const secondCalls = await recordCalls(() => session.activate('files'));

  expect(firstCalls[0]).toEqual([
    'setAudioModeAsync',
    { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' },
  ]);
  expect(getNames([...metronomeCalls, ...secondCalls])).not.toContain('setAudioModeAsync');
});

test('rejects when the context cannot render, and can be activated afterwards', async () => {
  const { session, output } = createSessionFixture();
  output.open.mockRejectedValueOnce(new Error('Failed to resume audio context.'));

  await expect(session.activate('files')).rejects.toThrow('Failed to resume');
  await expect(session.activate('files')).resolves.toBeUndefined();
});

test('completes a release before the activation that follows it', async () => {
  const { session, recordCalls } = createSessionFixture();

  const calls = await recordCalls(() => {
    session.activate('metronome');
    session.release();
    session.activate('files');
  });

  const outputCalls = getNames(calls).filter((name) => ['open', 'close'].includes(name));
  expect(outputCalls).toEqual(['open', 'close', 'open']);
});

test('removes every listener on release, also after repeated activation', async () => {
  const { session, getListenerCount } = createSessionFixture();
  await session.activate('files');
  await session.activate('metronome');

  session.release();

  expect(getListenerCount()).toBe(0);
});

test('gives up the session or focus even if closing the output fails', async () => {
  const { session, output, recordCalls } = createSessionFixture();
  await session.activate('files');
  output.close.mockRejectedValueOnce(new Error('Failed to close audio context.'));

  expect(await recordCalls(session.release)).toContainEqual([
    Platform.select({ ios: 'setAudioSessionActivity', android: 'observeAudioInterruptions' }),
    false,
  ]);
});

describe('lock screen', () => {
  test('shows the track with only play, pause and skip', async () => {
    const { session, recordCalls } = createSessionFixture();
    await session.activate('files');

    expect(await recordCalls(() => session.showLockScreenInfo(TRACK_INFO))).toEqual([
      ['show', { title: 'Tempo', artist: 'Ada', state: 'playing', speed: 1 }],
      ['enableControl', 'nextTrack', true],
      ['enableControl', 'play', true],
      ['enableControl', 'pause', true],
      ['enableControl', 'previousTrack', false],
      ['enableControl', 'skipForward', false],
      ['enableControl', 'skipBackward', false],
      ['enableControl', 'seekTo', false],
    ]);
  });

  test('shows info that was given before activation', async () => {
    const { session, recordCalls } = createSessionFixture();
    session.showLockScreenInfo(TRACK_INFO);

    expect(getNames(await recordCalls(() => session.activate('files')))).toContain('show');
  });

  test('does not show the info of a released session again', async () => {
    const { session, recordCalls } = createSessionFixture();
    session.showLockScreenInfo(TRACK_INFO);
    await session.activate('files');
    session.release();

    expect(getNames(await recordCalls(() => session.activate('files')))).not.toContain('show');
  });

  test('stays visible while paused', async () => {
    const { session, recordCalls } = createSessionFixture();
    await session.activate('files');
    session.showLockScreenInfo(TRACK_INFO);

    const pausedInfo = { ...TRACK_INFO, isPlaying: false };

    expect(await recordCalls(() => session.showLockScreenInfo(pausedInfo))).toEqual([
      ['show', { title: 'Tempo', artist: 'Ada', state: 'paused', speed: 0 }],
    ]);
  });

  test('removes skip when canSkip becomes false', async () => {
    const { session, recordCalls } = createSessionFixture();
    await session.activate('files');
    session.showLockScreenInfo(TRACK_INFO);

    const calls = await recordCalls(() =>
      session.showLockScreenInfo({ ...TRACK_INFO, canSkip: false }),
    );

    expect(calls.at(-1)).toEqual(['enableControl', 'nextTrack', false]);
  });

  test.each([
    ['playbackNotificationPlay', 'remotePlay'],
    ['playbackNotificationPause', 'remotePause'],
    ['playbackNotificationNextTrack', 'remoteSkip'],
  ])('maps %s to %s', async (nativeEventName, expectedEvent) => {
    const { session, emitNativeEvent, events } = createSessionFixture();
    await session.activate('files');

    emitNativeEvent(nativeEventName);

    expect(events).toEqual([expectedEvent]);
  });
});
