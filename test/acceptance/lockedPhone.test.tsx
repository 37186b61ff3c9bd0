import { screen } from '@testing-library/react-native';
import { PAIRED_WATCH } from '../support/fixtures';
import { mountApp, pressButton, renderApp, runAccessibilityAction } from '../support/renderApp';

async function queueTwoTracks(app) {
  await app.saveBpm('second-wind', 140);
  await app.saveBpm('long-way-home', 125);
  await app.queueTracks(['second-wind', 'long-way-home']);
}

describe('a 10 km run in which no JavaScript timer fires', () => {
  let app;
  let timerCallback;
  let setRate;
  let setOthersDucked;

  beforeAll(async () => {
    app = await renderApp({ settings: PAIRED_WATCH, prepareApp: queueTwoTracks });
    setRate = jest.spyOn(app.player, 'setRate');
    setOthersDucked = jest.spyOn(app.audioSession, 'setOthersDucked');
    timerCallback = jest.fn();
    app.speechEngine.outcome = 'neverSettles';
    app.watchClient.broadcast.isEmitting = true;

    await pressButton('Start Workout');
    setTimeout(timerCallback, 0);
    await app.advanceSeconds(600);
    app.watchClient.broadcast.isEmitting = false;
    await app.advanceSeconds(2760);
    await runAccessibilityAction('Hold to stop', 'activate');
    await pressButton('Save');
  });

  test('fires no timer', () => {
    expect(timerCallback).not.toHaveBeenCalled();
  });

  test('measures the whole distance across the fallback to GPS', () => {
    expect(app.readStoredData('runs')).toMatchObject([
      { durationS: 3360, distanceM: expect.closeTo(10_080, -1), source: 'gps' },
    ]);
  });

  test('clicks 175 times a minute for 56 minutes', () => {
    expect(app.clickEngine.getAudibleBeatCount()).toBeCloseTo(9800, -1);
  });

  test('gives each track its own rate', () => {
    expect(setRate.mock.calls.flat()).toEqual([...Array(9).fill([1.25, 1.4]).flat(), 1.25]);
  });

  test('speaks ten callouts, and restores the volume after each', () => {
    expect(app.getSpokenTexts()).toHaveLength(10);
    expect(setOthersDucked.mock.calls.flat()).toEqual(Array(10).fill([true, false]).flat());
  });
});

test.each([true, false])(
  'with location denied and metronomeOn %s, the next track gets its own rate',
  async (metronomeOn) => {
    const app = await renderApp({
      settings: { metronomeOn },
      permissions: { location: 'denied' },
      prepareApp: queueTwoTracks,
    });
    await pressButton('Start Workout');

    await app.advanceSeconds(200);

    expect(app.player.state).toMatchObject({
      track: { id: 'long-way-home' },
      isPlaying: true,
      rate: 1.4,
    });
  },
);

test('a run goes on while no screen is mounted', async () => {
  const app = await renderApp();
  await pressButton('Start Workout');

  screen.unmount();
  await app.advanceSeconds(403);
  await mountApp(app);

  expect(screen.getByLabelText('Distance: 1.20 km')).toBeOnTheScreen();
});
