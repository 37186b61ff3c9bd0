import { screen } from '@testing-library/react-native';
import { createRunFixture, PAIRED_WATCH } from '../support/fixtures';
import {
  holdStop,
  mountApp,
  moveSlider,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  startWorkoutWithSong,
  toggleSwitch,
  typeText,
} from '../support/renderApp';
import { swipeHorizontally } from '../support/swipeHorizontally';

test('a fresh install shows a target of 175 and no queued music', async () => {
  await renderApp({ isFreshInstall: true });

  await pressButton('Continue');

  expect(screen.getByText('175')).toBeOnTheScreen();
  expect(screen.getByText('No music queued')).toBeOnTheScreen();
});

test.each([
  [0, '120'],
  [999, '200'],
])('the slider moved towards %d stops at %s', async (value, expectedText) => {
  await renderApp();

  await moveSlider('Target BPM', value);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a track stored at 160 BPM plays at ×1.10 for a target of 176', async () => {
  const { player } = await renderApp({ prepareApp: (app) => app.saveBpm('second-wind', 160) });
  await pressButton('Increase BPM');

  await startWorkoutWithSong('Second Wind');

  expect(screen.getByText('×1.10')).toBeOnTheScreen();
  expect(player.state.rate).toBe(1.1);
});

test('a BPM entered during a workout is applied when the track plays again', async () => {
  const app = await renderApp();
  await startWorkoutWithSong('Second Wind');
  await pressButton(/BPM unknown – tap to set/);
  await typeText('Beats per minute', '150');
  await pressButton('Save');
  await holdStop();
  await pressButton('Discard');
  screen.unmount();

  const { player } = await mountApp(await app.relaunch());
  await startWorkoutWithSong('Second Wind');

  expect(screen.getByText('150 BPM · Entered')).toBeOnTheScreen();
  expect(player.state.rate).toBeCloseTo(1.1667, 4);
});

test('a track at 80 BPM counts as 160 and plays at ×1.06 for a target of 170', async () => {
  await renderApp({ prepareApp: (app) => app.saveBpm('long-way-home', 80) });
  await moveSlider('Target BPM', 170);

  await startWorkoutWithSong('Long Way Home');

  expect(screen.getByText('160 BPM · Entered')).toBeOnTheScreen();
  expect(screen.getByText('×1.06')).toBeOnTheScreen();
});

test('the badge reads Phone GPS within 5 s when there is no watch', async () => {
  const app = await renderApp();
  await pressButton('Start Workout');
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await app.advanceSeconds(5);

  expect(screen.getByText('Phone GPS')).toBeOnTheScreen();
});

test('the badge reads Watch until 5 s after the broadcast stops', async () => {
  const app = await renderApp({ settings: PAIRED_WATCH });
  app.watchClient.broadcast.isEmitting = true;
  await pressButton('Start Workout');
  await app.advanceSeconds(10);

  app.watchClient.broadcast.isEmitting = false;

  await app.advanceSeconds(4);
  expect(screen.getByText('Watch')).toBeOnTheScreen();
  await app.advanceSeconds(1);
  expect(screen.getByText('Phone GPS')).toBeOnTheScreen();
});

test('1.1 km at a 500 m interval gives two callouts, and the music dips for each', async () => {
  const app = await renderApp();
  await selectOption('500 m');
  await startWorkoutWithSong('Second Wind');
  const volumesDuringSpeech = new Set();
  const volumesOutsideSpeech = new Set();

  while (app.runner.distanceM < 1100) {
    await app.advanceSeconds(1);
    const isSpeaking = app.speechEngine.getActiveCount() > 0;
    (isSpeaking ? volumesDuringSpeech : volumesOutsideSpeech).add(app.player.state.volume);
  }

  expect(app.getSpokenTexts()).toEqual([
    'Distance 500 metres. Current pace 5 minutes 33. Average pace 5 minutes 33.',
    'Distance 1 kilometre. Current pace 5 minutes 33. Average pace 5 minutes 33.',
  ]);
  expect([[...volumesDuringSpeech], [...volumesOutsideSpeech]]).toEqual([[0.3], [1]]);
});

test('switching the metronome off during a run stops the clicks and not the music', async () => {
  const app = await renderApp();
  await startWorkoutWithSong('Second Wind');
  await app.advanceSeconds(10);
  expect(app.clickEngine.getAudibleBeatCount()).toBe(30);

  await toggleSwitch('Metronome');
  await app.advanceSeconds(10);

  expect(app.clickEngine.getAudibleBeatCount()).toBe(30);
  expect(app.player.getPositionS()).toBe(20);
});

test('with location denied and no watch there is no pace source, and sound goes on', async () => {
  const app = await renderApp({ permissions: { location: 'denied' } });

  await startWorkoutWithSong('Second Wind');
  await app.advanceSeconds(10);

  expect(screen.getByText('No pace source')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 0.00 km')).toBeOnTheScreen();
  expect([app.player.getPositionS(), app.clickEngine.getAudibleBeatCount()]).toEqual([10, 30]);
});

test('swiping the only run away leaves No runs yet', async () => {
  await renderApp({
    prepareApp: (app) => app.services.storage.runs.putRecords([createRunFixture()]),
  });
  await openTab('History');

  await swipeHorizontally(screen.getByText('5.00 km'), -250);

  expect(screen.getByText('No runs yet')).toBeOnTheScreen();
});

test('a full run with downloaded tracks calls no network API', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, {
    fetch: networkApi,
    XMLHttpRequest: networkApi,
    WebSocket: networkApi,
  });
  const app = await renderApp();

  await startWorkoutWithSong('First Light');
  await app.advanceSeconds(400);
  await holdStop();
  await pressButton('Save');

  expect(app.readStoredData('runs')).toHaveLength(1);
  expect(networkApi).not.toHaveBeenCalled();
});
