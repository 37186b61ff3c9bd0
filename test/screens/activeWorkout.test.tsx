import { screen } from '@testing-library/react-native';
import * as appText from '../../components/base/AppText';
import {
  holdStop,
  moveSlider,
  pressButton,
  renderApp,
  runAccessibilityAction,
  runAction,
  startWorkoutWithSong,
} from '../support/renderApp';
import { swipeHorizontally } from '../support/swipeHorizontally';

async function renderRunningApp(options = {}) {
  const app = await renderApp({
    prepareApp: ({ saveBpm }) => saveBpm('second-wind', 150),
    ...options,
  });
  await startWorkoutWithSong('Second Wind');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('shows pace, distance, average pace, cadence and time', async () => {
  const app = await renderRunningApp();
  app.runner.cadenceSpm = 180;
  await app.advanceSeconds(125);
  for (const label of [
    'Current pace: 5:33 min/km',
    'Distance: 0.37 km',
    'Avg pace: 5:33',
    'Steps/min: 180',
    'Elapsed time: 2:05',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('passes a slider change to the audio before any render or storage write', async () => {
  const app = await renderRunningApp();
  const spies = [
    jest.spyOn(app.clickEngine, 'setBpm'),
    jest.spyOn(app.player, 'setRate'),
    jest.spyOn(appText, 'AppText'),
    jest.spyOn(app.keyValueStore, 'setItem'),
  ];

  await moveSlider('Target BPM', 180);

  const [setBpm, setRate, render, write] = spies.map((spy) => spy.mock.invocationCallOrder[0]);
  expect(Math.max(setBpm, setRate)).toBeLessThan(Math.min(render, write));
});

test('renders only the readouts that changed', async () => {
  const app = await renderRunningApp();
  app.runner.cadenceSpm = 180;
  await app.advanceSeconds(62);
  const renderText = jest.spyOn(appText, 'AppText');

  await app.advanceSeconds(1);

  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual(['1:03']);
});

test.each([
  [174, 'On beat'],
  [165, 'Under'],
  [185, 'Over'],
])('describes a cadence of %d as %s', async (cadenceSpm, expectedText) => {
  const app = await renderRunningApp();
  app.runner.cadenceSpm = cadenceSpm;
  await app.advanceSeconds(30);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('sets the target from the recent cadence', async () => {
  const app = await renderRunningApp();
  app.runner.cadenceSpm = 150;
  await app.advanceSeconds(60);
  await pressButton('Match my cadence');
  expect(app.clickEngine.bpm).toBe(150);
});

test('freezes the time from Pause to Resume', async () => {
  const app = await renderRunningApp();
  await pressButton('Pause');
  await app.advanceSeconds(60);
  await pressButton('Resume');
  await app.advanceSeconds(7);
  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

test('skips to the next song', async () => {
  await renderRunningApp();
  await pressButton('Skip');
  expect(screen.getByText('Towpath · Low Orbit')).toBeOnTheScreen();
});

test('changes the click volume', async () => {
  const { clickEngine } = await renderRunningApp();
  await pressButton('Sound');
  await moveSlider('Click volume', 35);
  expect(clickEngine.volume).toBe(0.35);
});

test('warns about a streaming-only track that ignores the rate', async () => {
  const app = await renderApp({ prepareApp: ({ saveBpm }) => saveBpm('out-of-range', 160) });
  await startWorkoutWithSong('Out of Range');
  await app.advanceSeconds(5);
  expect(screen.getByText('Streaming only: tempo cannot change')).toBeOnTheScreen();
});

test('does not stop on a short press', async () => {
  const app = await renderRunningApp();
  await holdStop(900);
  await runAction(() => jest.advanceTimersByTime(1000));
  expect(app.getWorkout().state).toBe('acquiring');
});

test('stops on the accessibility action', async () => {
  await renderRunningApp();
  await runAccessibilityAction('Hold to stop', 'activate');
  expect(screen.getByText('Run Summary')).toBeOnTheScreen();
});

test.each([
  ['headphonesDisconnected', 'Headphones disconnected. Tracking continues.'],
  ['interruptionBegan', 'Sound was interrupted. Tracking continues.'],
  ['remotePause', 'Sound is paused. Tracking continues.'],
])('explains %s, and brings sound back with one tap', async (event, expectedText) => {
  const app = await renderRunningApp();
  await runAction(() => app.audioSession.events.emit(event));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  await pressButton('Resume sound');
  expect(app.player.state.isPlaying).toBe(true);
});

test.each([
  ['approximate', /^Precise location is off/, 'app'],
  ['services off', /^Location services are off/, 'location'],
])(
  'names the location status "%s" and offers its settings',
  async (location, expectedText, expectedPage) => {
    const app = await renderRunningApp({ permissions: { location } });
    await app.advanceSeconds(5);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(app.permissions.openedSettingsPages).toEqual([expectedPage]);
  },
);

describe('with the touch lock on', () => {
  let app;

  beforeEach(async () => {
    app = await renderRunningApp();
    await pressButton('Lock screen');
  });

  test('no control changes anything', async () => {
    await moveSlider('Target BPM', 120);
    for (const name of [
      'Increase BPM',
      'Match my cadence',
      'Sound',
      /150 BPM/,
      'Slide to unlock',
    ]) {
      await pressButton(name);
    }
    expect(app.clickEngine.bpm).toBe(175);
    expect(screen.getByText('Slide to unlock')).toBeOnTheScreen();
  });

  test.each([
    [80, 'Slide to unlock'],
    [200, 'Hold to stop'],
  ])('a slide of %d points leaves "%s"', async (distance, expectedText) => {
    await swipeHorizontally(screen.UNSAFE_getByProps({ name: 'lock-closed' }), distance);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the accessibility action unlocks', async () => {
    await runAccessibilityAction('Slide to unlock', 'activate');
    expect(screen.getByText('Hold to stop')).toBeOnTheScreen();
  });
});
