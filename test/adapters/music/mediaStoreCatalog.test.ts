import { createMediaStoreCatalog } from '../../../adapters/music/mediaStoreCatalog';

const createRow = (id, path, fields = {}) => ({
  id,
  uri: `file:///storage/Music/${path}`,
  title: 'Tempo',
  artist: 'Ada',
  album: null,
  albumId: null,
  trackNumber: 0,
  durationMs: 1500,
  ...fields,
});

const createCatalog = (rows) => createMediaStoreCatalog({ queryMusic: async () => rows });

const LIBRARY_ROWS = [
  createRow('1', 'Strides/a.mp3', { album: 'Strides', albumId: '7', trackNumber: 2 }),
  createRow('2', 'Strides/b.mp3', { album: 'Strides', albumId: '7', trackNumber: 1 }),
  createRow('3', 'Long%20run/c.mp3', { album: 'hills', albumId: '8' }),
  createRow('4', 'Long%20run/d.mp3', { album: '<unknown>', albumId: '9' }),
];

test('passes on the permission status', async () => {
  const catalog = createMediaStoreCatalog({
    getPermission: async () => ({ status: 'undetermined' }),
    requestPermission: async () => ({ status: 'denied' }),
  });

  expect(await catalog.getPermission()).toBe('undetermined');
  expect(await catalog.requestPermission()).toBe('denied');
});

test('maps a row to a downloaded track with a file URI', async () => {
  expect(await createCatalog([createRow('1', 'a.mp3')]).listTracks()).toEqual([
    {
      id: '1-1500',
      title: 'Tempo',
      artist: 'Ada',
      durationS: 1.5,
      isDownloaded: true,
      uri: 'file:///storage/Music/a.mp3',
    },
  ]);
});

test('uses the file name, no artist and no duration for an untagged file', async () => {
  const row = createRow('1', '100%25%20run.wav', {
    title: null,
    artist: '<unknown>',
    durationMs: 0,
  });

  expect(await createCatalog([row]).listTracks()).toMatchObject([
    { title: '100% run.wav', artist: '', durationS: null },
  ]);
});

test('lists albums and directories by title, without a directory that equals an album', async () => {
  expect(await createCatalog(LIBRARY_ROWS).listPlaylists()).toEqual([
    { id: 'album:8', title: 'hills', trackCount: 1 },
    { id: 'file:///storage/Music/Long%20run', title: 'Long run', trackCount: 2 },
    { id: 'album:7', title: 'Strides', trackCount: 2 },
  ]);
});

test.each([
  ['an album in track order', 'album:7', ['2-1500', '1-1500']],
  ['a directory', 'file:///storage/Music/Long%20run', ['3-1500', '4-1500']],
  ['a playlist that no longer exists', 'album:404', []],
])('lists the track ids of %s', async (_, playlistId, expectedIds) => {
  expect(await createCatalog(LIBRARY_ROWS).listPlaylistTrackIds(playlistId)).toEqual(expectedIds);
});
