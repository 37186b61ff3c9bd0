import { screen } from '@testing-library/react-native';
import { holdStop, mountApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { launchTestApp } from '../support/testApp';

async function finishRun(durationS, speedMps = 3) {
  const app = await renderApp();
  app.runner.speedMps = speedMps;
  await pressButton('Start Workout');
  await app.advanceSeconds(durationS);
  await holdStop();
  return app;
}

test('shows the figures of the run', async () => {
  await finishRun(403);
  for (const label of [
    'Distance: 1.20 km',
    'Duration: 6:43',
    'Average pace: 5:33 /km',
    'Average cadence: 174 spm',
    'Target BPM: 175',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('Phone GPS')).toBeOnTheScreen();
});

test('lists each kilometre and the remainder', async () => {
  await finishRun(403);
  expect(screen.getAllByLabelText(/^km /).map(({ props }) => props['aria-label'])).toEqual([
    'km 1, Pace 5:33, Cadence 174',
    'km 1.20, Pace 5:33, Cadence 174',
  ]);
});

test.each([
  [59, 3],
  [90, 1],
])('offers only Discard after %d s at %d m/s', async (durationS, speedMps) => {
  await finishRun(durationS, speedMps);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await pressButton('Discard');
  expect(screen.getByText('No music queued')).toBeOnTheScreen();
});

test('asks before it discards a run that could be saved', async () => {
  await finishRun(90);
  await pressButton('Discard');
  expect(screen.getByText('Discard this run?')).toBeOnTheScreen();
});

test('lists a saved run in the history', async () => {
  await finishRun(403);
  await pressButton('Save');
  await openTab('History');
  expect(screen.getByText('1.20 km')).toBeOnTheScreen();
});

describe('at the launch after a kill', () => {
  let app;

  beforeEach(async () => {
    const killedApp = await launchTestApp();
    await killedApp.beginWorkout();
    await killedApp.advanceSeconds(100);
    app = await mountApp(await killedApp.relaunch());
  });

  test('Resume returns to the run', async () => {
    await pressButton('Resume');
    expect(screen.getByLabelText('Elapsed time: 1:40')).toBeOnTheScreen();
  });

  test('Save stores the run', async () => {
    await pressButton('Save');
    expect(app.readStoredData('runs')).toMatchObject([{ durationS: 100 }]);
  });

  test('Discard asks for confirmation', async () => {
    await pressButton('Discard');
    expect(screen.getByText('Discard this run?')).toBeOnTheScreen();
  });
});
