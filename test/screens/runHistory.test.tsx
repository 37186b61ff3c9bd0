import { screen } from '@testing-library/react-native';
import { generateRuns } from '../../dev/generatedData';
import { createRunFixture } from '../support/fixtures';
import {
  openTab,
  pressButton,
  renderApp,
  runAccessibilityAction,
  runAction,
} from '../support/renderApp';

async function openHistory(runs = [createRunFixture()]) {
  await renderApp({ prepareApp: (app) => app.services.storage.runs.putRecords(runs) });
  await openTab('History');
}

test('lists the date, distance and pace of each run, newest first', async () => {
  await openHistory([
    createRunFixture(),
    createRunFixture({ id: 'b', startedAt: '2027-02-01T12:00:00.000Z', distanceM: 800 }),
  ]);
  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /\/km/ });
  expect(firstRow).toHaveTextContent(/^0\.80 kmFeb \d, 2027.*5:30 \/km$/);
  expect(secondRow).toHaveTextContent(/^5\.00 km/);
});

test('mounts only the first rows of 5,000', async () => {
  await openHistory(generateRuns(5000, Date.UTC(2027, 0, 4)));
  expect(screen.getAllByText(/\/km$/)).toHaveLength(10);
});

test('restores a deleted run on Undo', async () => {
  await openHistory();
  await runAccessibilityAction(/5\.00 km/, 'delete');
  await pressButton('Undo');
  expect(screen.getByText('5.00 km')).toBeOnTheScreen();
});

test('withdraws Undo after 8 s', async () => {
  await openHistory();
  await runAccessibilityAction(/5\.00 km/, 'delete');
  await runAction(() => jest.advanceTimersByTime(8000));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('opens a saved run with its splits and charts', async () => {
  await renderApp({ prepareApp: (app) => app.recordRun(403) });
  await openTab('History');
  await pressButton(/1\.20 km/);
  expect(screen.getByLabelText('km 1, Pace 5:33, Cadence 174')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pace: min/km')).toBeOnTheScreen();
});

test('opens a run that has no detail', async () => {
  await openHistory();
  await pressButton(/5\.00 km/);
  expect(screen.getByText('82%')).toBeOnTheScreen();
  expect(screen.getByText('This run has no splits or charts.')).toBeOnTheScreen();
});

test('shows dashes for a run with no cadence and no pace', async () => {
  await openHistory([
    createRunFixture({ avgCadenceSpm: null, avgPaceSPerKm: null, cadenceInRangeRatio: null }),
  ]);
  await pressButton(/5\.00 km/);
  expect(screen.getByLabelText('Average cadence: -- spm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average pace: --:-- /km')).toBeOnTheScreen();
});
