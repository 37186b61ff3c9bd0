import { screen } from '@testing-library/react-native';
import { createAudioFileFixture, createTrackFixture } from '../support/fixtures';
import { openSongList, pressButton, renderApp, typeText } from '../support/renderApp';

const renderWithCatalog = (changes, settings = {}) =>
  renderApp({ settings, configureFakes: ({ catalog }) => Object.assign(catalog, changes) });

test('queues a playlist and returns to the Dashboard', async () => {
  await renderApp();
  await pressButton('Choose music');
  await pressButton(/Tempo Tuesday/);
  expect(screen.getByRole('button', { name: 'Clear queue' })).toBeOnTheScreen();
  expect(screen.getByText('Tempo Tuesday')).toBeOnTheScreen();
  expect(screen.getByText('3 songs')).toBeOnTheScreen();
});

test('queues the search results, starting at the tapped song', async () => {
  const app = await renderApp();
  await openSongList();
  await typeText('Search', ' low ORBIT');
  await pressButton(/^Towpath/);
  expect(app.readStoredData('queue')).toMatchObject({
    trackIds: ['long-way-home', 'towpath'],
    index: 1,
  });
});

test('queues the songs within 8% of the target as the first playlist', async () => {
  const app = await renderApp({
    async prepareApp({ saveBpm }) {
      await saveBpm('first-light', 160);
      await saveBpm('negative-split', 172);
      await saveBpm('towpath', 87.5, { origin: 'list' });
    },
  });
  await pressButton('Choose music');
  await pressButton(/Fits 175 BPM/);
  expect(app.readStoredData('queue').trackIds).toEqual(['negative-split', 'towpath']);
});

test('keeps the queue when a playlist has no playable songs', async () => {
  const app = await renderWithCatalog({
    playlists: [{ id: 'a', title: 'Old', trackIds: ['removed'] }],
  });
  await pressButton('Choose music');
  await pressButton(/^Old/);
  expect(screen.getByText(/no songs that can be played/)).toBeOnTheScreen();
  expect(app.readStoredData('queue')).toBeUndefined();
});

test('shows the BPM, its origin and the rate in a row', async () => {
  await renderApp({ prepareApp: (app) => app.saveBpm('second-wind', 160) });
  await openSongList();
  expect(screen.getByLabelText('Edit BPM of Second Wind')).toHaveTextContent(
    '160 BPMEntered · ×1.09',
  );
});

test('marks the downloaded songs', async () => {
  await renderWithCatalog({
    tracks: [createTrackFixture('a'), createTrackFixture('b', { isDownloaded: false })],
  });
  await openSongList();
  expect(screen.getAllByLabelText('Downloaded')).toHaveLength(1);
});

test('shows why a long track was not analysed', async () => {
  await renderWithCatalog({ tracks: [createTrackFixture('mix', { uri: 'mix', durationS: 3600 })] });
  await openSongList();
  expect(screen.getByText('Over 20 minutes')).toBeOnTheScreen();
});

test('resumes a stopped analysis', async () => {
  const app = await renderWithCatalog({}, { analysisOn: false });
  await pressButton('Choose music');
  expect(screen.getByText('3 songs not analysed yet')).toBeOnTheScreen();
  await pressButton('Resume analysis');
  expect(app.audioDecoder.decodedUris).toHaveLength(3);
});

test.each([
  ['subscription', /Add songs in Apple Music/],
  ['device', /Your library is the music stored on this phone/],
])('explains an empty %s library', async (kind, expectedHint) => {
  await renderWithCatalog({ kind, tracks: [], playlists: [] });
  await pressButton('Choose music');
  expect(screen.getByText('No items in your library')).toBeOnTheScreen();
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('offers metronome-only mode without a subscription', async () => {
  await renderApp({ permissions: { music: 'no subscription' } });
  await pressButton('Choose music');
  expect(screen.getByText('A music subscription is required for playback')).toBeOnTheScreen();
  await pressButton('Start with metronome only');
  expect(screen.getByText('Metronome only')).toBeOnTheScreen();
});

test('reads the library again after a failure', async () => {
  const listTracks = jest.fn().mockRejectedValue(new Error('the media service is unavailable'));
  await renderWithCatalog({ listTracks });
  await pressButton('Choose music');
  listTracks.mockResolvedValue([createTrackFixture('a')]);
  await pressButton('Try again');
  expect(screen.getByText('Tempo Tuesday')).toBeOnTheScreen();
});

test('shows a file name as plain text in the message about it', async () => {
  const app = await renderApp();
  app.filePicker.selection = [{ name: '<b>{{count}} $t(appName).mp3', uri: 'a', sizeBytes: 9 }];
  await pressButton('Choose music');
  await pressButton('Import audio files');
  expect(
    screen.getByText('<b>{{count}} $t(appName).mp3 is damaged and cannot be played.'),
  ).toBeOnTheScreen();
});

test('removes an imported song after confirmation', async () => {
  const app = await renderApp();
  app.filePicker.selection = [createAudioFileFixture('Hill Repeats.flac')];
  await pressButton('Choose music');
  await pressButton('Import audio files');
  await pressButton('Remove Hill Repeats');
  await pressButton('Remove');
  expect(screen.queryByText('Hill Repeats')).toBeNull();
});
