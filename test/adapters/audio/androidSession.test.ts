import { Platform } from 'react-native';

import { createSessionFixture, TRACK_INFO } from './createSessionFixture';
import { advanceClock } from '../../support/advanceClock';

const MODE_NORMAL = 0;
const MODE_RINGTONE = 1;
const MODE_IN_CALL = 2;
const TYPE_SPEAKER = 2;
const FOCUS_LOSS = { type: 'began', shouldResume: false };
const FOCUS_GAIN = { type: 'ended', shouldResume: true };

let fixture;
let session;

async function changeState(state) {
  Object.assign(fixture.androidState, state);
  await advanceClock(fixture.clock);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  fixture = createSessionFixture();
  session = fixture.session;
});

describe('audio focus', () => {
  test.each([
    ['files', 'gain'],
    ['metronome', false],
  ])('in %s mode is %s', async (mode, expectedFocus) => {
    const calls = await fixture.recordCalls(() => session.activate(mode));

    expect(calls.slice(-2)).toEqual([['observeAudioInterruptions', expectedFocus], ['open']]);
  });

  test.each([
    ['metronome', ['gainTransientMayDuck', false]],
    ['files', []],
  ])('for a callout in %s mode is set to %j', async (mode, expectedFocusTypes) => {
    await session.activate(mode);

    const calls = await fixture.recordCalls(() => {
      session.setOthersDucked(true);
      session.setOthersDucked(false);
    });

    expect(calls).toEqual(expectedFocusTypes.map((type) => ['observeAudioInterruptions', type]));
  });

  test.each([
    ['files', ['interruptionBegan', 'interruptionEnded']],
    ['metronome', []],
  ])('that is lost and regained in %s mode emits %j', async (mode, expectedEvents) => {
    await session.activate(mode);

    fixture.emitNativeEvent('interruption', FOCUS_LOSS);
    fixture.emitNativeEvent('interruption', FOCUS_GAIN);

    expect(fixture.events).toEqual(expectedEvents);
  });
});

describe('a phone call', () => {
  test('interrupts metronome mode, which holds no focus', async () => {
    await session.activate('metronome');

    await changeState({ audioMode: MODE_RINGTONE });
    await changeState({ audioMode: MODE_IN_CALL });
    await changeState({ audioMode: MODE_NORMAL });

    expect(fixture.events).toEqual(['interruptionBegan', 'interruptionEnded']);
  });

  test('rejects activation, and its end is still reported', async () => {
    await changeState({ audioMode: MODE_IN_CALL });
    await expect(session.activate('files')).rejects.toThrow('during a phone call');

    await changeState({ audioMode: MODE_NORMAL });

    expect(fixture.events).toEqual(['interruptionEnded']);
  });

  test('ends only when both focus and the normal audio mode are back', async () => {
    await session.activate('files');
    fixture.emitNativeEvent('interruption', FOCUS_LOSS);
    await changeState({ audioMode: MODE_IN_CALL });

    fixture.emitNativeEvent('interruption', FOCUS_GAIN);
    expect(fixture.events).not.toContain('interruptionEnded');

    await changeState({ audioMode: MODE_NORMAL });
    expect(fixture.events.at(-1)).toBe('interruptionEnded');
  });

  test('does not end an interruption by another app', async () => {
    await session.activate('files');
    fixture.emitNativeEvent('interruption', FOCUS_LOSS);

    await changeState({ audioMode: MODE_IN_CALL });
    await changeState({ audioMode: MODE_NORMAL });

    expect(fixture.events).not.toContain('interruptionEnded');
  });
});

describe('headphones', () => {
  test.each([
    ['wired', 4, ['headphonesDisconnected', 'headphonesConnected']],
    ['Bluetooth A2DP', 8, ['headphonesDisconnected', 'headphonesConnected']],
    ['USB', 22, ['headphonesDisconnected', 'headphonesConnected']],
    ['LE Audio', 26, ['headphonesDisconnected', 'headphonesConnected']],
    ['Bluetooth SCO', 7, []],
  ])('reconnecting a %s output (type %i) emits %j', async (_, deviceType, expectedEvents) => {
    await changeState({ outputDeviceTypes: [TYPE_SPEAKER, deviceType] });
    await session.activate('files');

    await changeState({ outputDeviceTypes: [TYPE_SPEAKER] });
    await changeState({ outputDeviceTypes: [TYPE_SPEAKER, deviceType] });

    expect(fixture.events).toEqual(expectedEvents);
  });

  test('a disconnection is reported before the next tick', async () => {
    await session.activate('files');

    fixture.emitNativeEvent('onBecomingNoisy');

    expect(fixture.events).toEqual(['headphonesDisconnected']);
  });
});

describe('the notification', () => {
  test('is shown in metronome mode, which starts the foreground service', async () => {
    await session.activate('metronome');

    const calls = await fixture.recordCalls(() => session.showLockScreenInfo(TRACK_INFO));

    expect(calls[0][0]).toBe('show');
  });

  test('is shown after a rejected activation', async () => {
    await changeState({ audioMode: MODE_IN_CALL });
    await expect(session.activate('files')).rejects.toThrow('during a phone call');

    const calls = await fixture.recordCalls(() => session.showLockScreenInfo(TRACK_INFO));

    expect(calls[0][0]).toBe('show');
  });

  test('reports the key codes of its buttons and ignores others', async () => {
    await session.activate('files');

    for (const keyCode of [127, 126, 87, 88]) {
      fixture.emitNativeEvent('onNotificationButton', { keyCode });
    }

    expect(fixture.events).toEqual(['remotePause', 'remotePlay', 'remoteSkip']);
  });

  test('is removed on release, along with rendering and focus', async () => {
    await session.activate('files');
    session.showLockScreenInfo(TRACK_INFO);

    expect(await fixture.recordCalls(session.release)).toEqual([
      ['hide'],
      ['close'],
      ['observeAudioInterruptions', false],
    ]);
  });
});
