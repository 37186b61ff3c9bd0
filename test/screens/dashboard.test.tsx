import { screen } from '@testing-library/react-native';
import { createAudioFileFixture, createRunFixture } from '../support/fixtures';
import {
  fireAppEvent,
  getSlider,
  moveSlider,
  openTab,
  pressButton,
  renderApp,
  runAction,
  toggleSwitch,
} from '../support/renderApp';

const getStartButton = () => screen.getByRole('button', { name: 'Start Workout' });

describe.each([
  ['denied', 'Without music access, you run with the metronome only.'],
  ['no subscription', 'A music subscription is required for playback'],
])('with the music permission "%s"', (music, expectedReason) => {
  test('disables Start Workout and says why', async () => {
    await renderApp({ permissions: { music } });
    expect(getStartButton()).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('starts with the metronome only', async () => {
    const app = await renderApp({ permissions: { music } });
    await pressButton('Start with metronome only');
    expect([app.clickEngine.bpm, app.player.state.track]).toEqual([175, null]);
  });

  test('enables Start Workout for a queue of imported files', async () => {
    const app = await renderApp({ permissions: { music } });
    app.filePicker.selection = [createAudioFileFixture('Ana - Hill Repeats.mp3')];
    await pressButton('Choose music');
    await pressButton('Import audio files');
    await pressButton(/^Hill Repeats/);
    expect(getStartButton()).toBeEnabled();
  });
});

test('enables Start Workout on returning from the system settings', async () => {
  const { permissions } = await renderApp({ permissions: { music: 'denied' } });
  await runAction(() => permissions.changeStatuses({ music: 'granted' }));
  expect(getStartButton()).toBeEnabled();
});

test('previews the click at the target as the slider moves', async () => {
  const { clickEngine } = await renderApp();
  await pressButton('Preview click');
  await moveSlider('Target BPM', 182);
  expect(clickEngine.bpm).toBe(182);
});

test('stops the preview on leaving the screen', async () => {
  const app = await renderApp();
  await pressButton('Preview click');
  await openTab('History');
  expect(app.listHeldResources()).toEqual([]);
});

test('clears the queue', async () => {
  await renderApp({ prepareApp: (app) => app.queueTracks(['towpath']) });
  await pressButton('Clear queue');
  expect(screen.getByText('No music queued')).toBeOnTheScreen();
});

test('stores the shuffle choice', async () => {
  const app = await renderApp({ prepareApp: ({ queueTracks }) => queueTracks(['towpath']) });
  await toggleSwitch('Shuffle');
  expect(app.readStoredData('settings').shuffleOn).toBe(true);
});

test.each([
  [175, 'Your recent average: 168'],
  [186, 'More than 10% above your recent average of 168'],
])('compares a target of %d with the recent cadence', async (targetBpm, expectedText) => {
  await renderApp({
    settings: { targetBpm },
    prepareApp: (app) => app.services.storage.runs.putRecords([createRunFixture()]),
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that stored data was damaged', async () => {
  await renderApp({ storedValues: { 'footfall.runs': '{"version":1,"da' } });
  expect(screen.getByText(/^Run history: some saved data was damaged/)).toBeOnTheScreen();
});

test('shows an error and keeps the value when a write fails', async () => {
  const { keyValueStore } = await renderApp();
  keyValueStore.shouldFailWrites = true;
  await pressButton('Decrease BPM');
  expect(screen.getByText(/^Settings: could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('174')).toBeOnTheScreen();
});

test('lets a screen reader adjust the slider', async () => {
  await renderApp();
  const event = { nativeEvent: { actionName: 'increment' } };
  await fireAppEvent(getSlider('Target BPM'), 'accessibilityAction', event);
  expect(getSlider('Target BPM')).toHaveAccessibilityValue({ text: '176 BPM' });
});
