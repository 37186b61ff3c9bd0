import { createAppleMusicCatalog } from '../../../adapters/music/appleMusicCatalog';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { advanceClock } from '../../support/advanceClock';

const LIBRARY_SONG = { id: 'i.1', title: 'Tempo', artist: 'Ada', durationS: 200 };
const PLAYLIST_SONG = { id: 'i.2', title: 'Stride', artist: 'Bo' };

const neverSettle = () => new Promise(() => {});
const rejectOffline = () => Promise.reject(new Error('offline'));

let appleMusic;
let clock;
let catalog;

beforeEach(() => {
  appleMusic = {
    getAuthorization: () => 'granted',
    requestAuthorization: jest.fn(async () => 'granted'),
    canPlayCatalogContent: jest.fn(async () => true),
    listSongs: async () => [LIBRARY_SONG],
    listDownloadedSongIds: async () => ['i.1'],
    listPlaylists: async () => [{ id: 'p.1', title: 'Long run' }],
    listPlaylistSongs: jest.fn(async () => [PLAYLIST_SONG, LIBRARY_SONG]),
  };
  clock = new FakeClock();
  catalog = createAppleMusicCatalog(appleMusic, clock);
});

describe('permission', () => {
  test.each(['undetermined', 'denied'])('is %s without a prompt or a check', async (status) => {
    appleMusic.getAuthorization = () => status;

    expect(await catalog.getPermission()).toBe(status);
    expect(appleMusic.requestAuthorization).not.toHaveBeenCalled();
    expect(appleMusic.canPlayCatalogContent).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'with a subscription', async () => true],
    ['no subscription', 'without one', async () => false],
    ['granted', 'when the check fails', rejectOffline],
  ])('is "%s" %s', async (expectedPermission, _, checkSubscription) => {
    appleMusic.canPlayCatalogContent = checkSubscription;

    expect(await catalog.requestPermission()).toBe(expectedPermission);
    expect(clock.ticks.getListenerCount()).toBe(0);
  });

  test('is granted after 1 s when the check never answers', async () => {
    appleMusic.canPlayCatalogContent = neverSettle;

    const permission = catalog.getPermission();
    await advanceClock(clock, 1000);

    expect(await permission).toBe('granted');
    expect(clock.ticks.getListenerCount()).toBe(0);
  });

  test('keeps the last answer when a later check fails', async () => {
    appleMusic.canPlayCatalogContent = async () => false;
    await catalog.getPermission();

    appleMusic.canPlayCatalogContent = rejectOffline;

    expect(await catalog.getPermission()).toBe('no subscription');
  });
});

test('lists library songs and playlist-only songs once each', async () => {
  expect(await catalog.listTracks()).toEqual([
    { id: 'i.1', title: 'Tempo', artist: 'Ada', durationS: 200, isDownloaded: true, uri: null },
    { id: 'i.2', title: 'Stride', artist: 'Bo', durationS: null, isDownloaded: false, uri: null },
  ]);
});

test.each([
  ['fails', rejectOffline],
  ['never loads', neverSettle],
])('lists the library songs when a playlist %s', async (_, listPlaylistSongs) => {
  appleMusic.listPlaylistSongs = listPlaylistSongs;

  const tracks = catalog.listTracks();
  await advanceClock(clock, 5000);

  expect(await tracks).toMatchObject([{ id: 'i.1' }]);
});

test('lists playlists without loading their songs', async () => {
  expect(await catalog.listPlaylists()).toEqual([
    { id: 'p.1', title: 'Long run', trackCount: null },
  ]);
  expect(appleMusic.listPlaylistSongs).not.toHaveBeenCalled();
});

test("lists a playlist's track ids in its order", async () => {
  expect(await catalog.listPlaylistTrackIds('p.1')).toEqual(['i.2', 'i.1']);
  expect(appleMusic.listPlaylistSongs).toHaveBeenCalledWith('p.1');
});
