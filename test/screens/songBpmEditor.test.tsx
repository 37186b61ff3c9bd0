import { screen } from '@testing-library/react-native';
import {
  openSongList,
  pressButton,
  renderApp,
  runAction,
  startWorkoutWithSong,
  typeText,
} from '../support/renderApp';

const FIELD = 'Beats per minute';

const getEntry = (app) => app.services.storage.songBpms.get().get('second-wind');

async function openEditor(options = {}) {
  const app = await renderApp(options);
  await openSongList();
  await pressButton('Edit BPM of Second Wind');
  return app;
}

async function tapAtInterval(app, intervalMs) {
  for (let tapCount = 0; tapCount < 8; tapCount++) {
    await pressButton('Tap tempo');
    await runAction(() => app.clock.advance(intervalMs));
  }
}

test.each(['abc', '300', ''])('refuses "%s" with a message', async (text) => {
  const app = await openEditor();
  await typeText(FIELD, text);
  await pressButton('Save');
  expect(screen.getByText('Enter a BPM between 40 and 250')).toBeOnTheScreen();
  expect(getEntry(app)).toBeUndefined();
});

test('saves a BPM with a decimal comma', async () => {
  const app = await openEditor();
  await typeText(FIELD, ' 87,5 ');
  await pressButton('Save');
  expect(getEntry(app).bpm).toBe(87.5);
});

test('shows the rate as the runner types', async () => {
  await openEditor();
  await typeText(FIELD, '88');
  expect(screen.getByText('Plays at ×1.99 for 175 BPM')).toBeOnTheScreen();
});

test('offers the octave nearer to rate 1 in one tap', async () => {
  await openEditor();
  await typeText(FIELD, '88');
  await pressButton('Two steps per beat: 176 BPM, ×0.99');
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('176');
});

test('keeps a detected BPM detected when it is saved unchanged', async () => {
  const app = await openEditor({
    prepareApp: ({ saveBpm }) =>
      saveBpm('second-wind', 87.513, { origin: 'analysis', firstBeatS: 0.2 }),
  });
  await pressButton('Save');
  expect(getEntry(app)).toMatchObject({ bpm: 87.513, origin: 'analysis', firstBeatS: 0.2 });
});

test('returns the track to unknown on Delete', async () => {
  await openEditor({ prepareApp: (app) => app.saveBpm('second-wind', 150) });
  await pressButton('Delete');
  expect(screen.getByLabelText('Edit BPM of Second Wind')).toHaveTextContent(/^BPM unknown/);
});

test('asks before it discards a typed BPM', async () => {
  await openEditor();
  await typeText(FIELD, '150');
  await pressButton('Close');
  expect(screen.getByText('Discard this BPM?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(screen.queryByLabelText(FIELD)).toBeNull();
});

test('fills the field from taps', async () => {
  const app = await openEditor();
  await tapAtInterval(app, 400);
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('150');
});

test('saves the BPM and plays the next song without one', async () => {
  const app = await openEditor();
  await pressButton('Play song');
  await typeText(FIELD, '150');
  await pressButton('Next song without a BPM');
  expect(getEntry(app).bpm).toBe(150);
  expect(app.player.state).toMatchObject({ track: { id: 'towpath' }, isPlaying: true });
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
});

test('stops the song on closing', async () => {
  const app = await openEditor();
  await pressButton('Play song');
  await pressButton('Close');
  expect(app.listHeldResources()).toEqual([]);
});

describe('during a run at rate 1.25', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ prepareApp: ({ saveBpm }) => saveBpm('second-wind', 140) });
    await startWorkoutWithSong('Second Wind');
    await pressButton(/140 BPM/);
  });

  test('divides the tapped BPM by the rate', async () => {
    await tapAtInterval(app, 300);
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('160');
  });

  test('applies the new rate on Save, and keeps playing', async () => {
    await typeText(FIELD, '125');
    await pressButton('Save');
    expect(app.player.state).toMatchObject({ isPlaying: true, rate: 1.4 });
  });

  test('disables tapping once another song plays', async () => {
    await app.advanceSeconds(200);
    expect(screen.getByRole('button', { name: 'Tap tempo' })).toBeDisabled();
  });
});
