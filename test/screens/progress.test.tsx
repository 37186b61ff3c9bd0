import { screen } from '@testing-library/react-native';
import { generateRuns } from '../../dev/generatedData';
import { createRunFixture } from '../support/fixtures';
import { fireAppEvent, openTab, pressButton, renderApp, selectOption } from '../support/renderApp';

const OLD_RUN = createRunFixture({ id: 'old', startedAt: '2026-12-15T12:00:00.000Z' });

async function openProgress(runs) {
  await renderApp({ prepareApp: (app) => app.services.storage.runs.putRecords(runs) });
  await openTab('Progress');
}

test('says what will appear once there is a run', async () => {
  await openProgress([]);
  expect(screen.getByText(/^Save a run to see/)).toBeOnTheScreen();
});

test('shows the four figures of a single run', async () => {
  await openProgress([createRunFixture()]);
  for (const label of [
    'Distance: 5.00 km',
    'Average cadence: 168 spm',
    'Average pace: 5:30 /km',
    'Time on beat: 82%',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('counts earlier runs in a longer range', async () => {
  await openProgress([createRunFixture(), OLD_RUN]);
  await selectOption('Month');
  expect(screen.getByText('Last 30 days · 2 runs')).toBeOnTheScreen();
});

test('says when the range has no runs', async () => {
  await openProgress([OLD_RUN]);
  expect(screen.getByText('No runs in this period')).toBeOnTheScreen();
});

test('marks the run days of an earlier month', async () => {
  await openProgress([OLD_RUN]);
  await pressButton('Previous month');
  expect(screen.getByLabelText(/^Run on December 1[56], 2026$/)).toBeOnTheScreen();
});

test.each(['Week', 'Month', 'Year', 'All'])('draws four charts for %s', async (rangeName) => {
  await openProgress(generateRuns(300, Date.UTC(2027, 0, 4)));
  await selectOption(rangeName);
  for (const container of screen.getAllByTestId('chart')) {
    await fireAppEvent(container, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
  expect(
    screen.getAllByLabelText(/^(Distance|Average cadence|Average pace|Time on beat)$/),
  ).toHaveLength(4);
});
