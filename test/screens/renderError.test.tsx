import { screen } from '@testing-library/react-native';
import * as formatting from '../../utils/formatting';
import { pressButton, renderApp } from '../support/renderApp';

let app;
let formatDuration;

beforeEach(async () => {
  app = await renderApp();
  await pressButton('Start Workout');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  formatDuration = jest.spyOn(formatting, 'formatDuration').mockImplementation(() => {
    throw new Error('simulated rendering error');
  });
  await app.advanceSeconds(1);
  await app.advanceSeconds(99);
});

afterEach(() => jest.restoreAllMocks());

test('shows a recovery screen', () => {
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
});

test('returns to the run, which went on meanwhile', async () => {
  formatDuration.mockRestore();
  await pressButton('Try again');
  expect(screen.getByText('1:40')).toBeOnTheScreen();
});

test('saves the run even if the error persists', async () => {
  await pressButton('Stop and save run');
  expect(app.readStoredData('runs')).toMatchObject([{ durationS: 100 }]);
});
