import type { Track, TrackCatalog } from '../../domain/music';
import type { MediaStoreModule, MusicRow } from '../../modules/media-store/mediaStoreModule';

/** MediaStore.UNKNOWN_STRING, the value of a tag that a file lacks. */
const UNKNOWN_TAG = '<unknown>';

interface RowGroup {
  id: string;
  title: string;
  rows: MusicRow[];
}

function parseTag(tag: string | null): string {
  return tag === UNKNOWN_TAG ? '' : (tag ?? '');
}

function getLastSegment(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

function getDirectoryUri({ uri }: MusicRow): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** A rebuilt media index reuses row ids. The duration keeps a stored BPM off a different song. */
function getTrackId({ id, durationMs }: MusicRow): string {
  return `${id}-${durationMs}`;
}

function createTrack(row: MusicRow): Track {
  return {
    id: getTrackId(row),
    title: parseTag(row.title) || getLastSegment(row.uri),
    artist: parseTag(row.artist),
    durationS: row.durationMs > 0 ? row.durationMs / 1000 : null,
    isDownloaded: true,
    uri: row.uri,
  };
}

function groupRows(
  rows: MusicRow[],
  getId: (row: MusicRow) => string,
  getTitle: (row: MusicRow) => string,
): RowGroup[] {
  const groupsById = new Map<string, RowGroup>();
  for (const row of rows) {
    const id = getId(row);
    const group = groupsById.get(id) ?? { id, title: getTitle(row), rows: [] };
    group.rows.push(row);
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}

/** Returns each album, and each directory that is not exactly one album, ordered by title. */
function createPlaylistGroups(rows: MusicRow[]): RowGroup[] {
  const getContentKey = (group: RowGroup): string => group.rows.map(({ id }) => id).join();
  const albums = groupRows(
    rows.filter((row) => parseTag(row.album) !== ''),
    (row) => `album:${row.albumId}`,
    (row) => parseTag(row.album),
  );
  const albumKeys = new Set(albums.map(getContentKey));
  const directories = groupRows(rows, getDirectoryUri, (row) =>
    getLastSegment(getDirectoryUri(row)),
  ).filter((directory) => !albumKeys.has(getContentKey(directory)));

  for (const album of albums) {
    album.rows.sort((first, second) => first.trackNumber - second.trackNumber);
  }
  const collator = new Intl.Collator();
  return [...albums, ...directories].sort((first, second) =>
    collator.compare(first.title, second.title),
  );
}

/** MediaStore's own playlists are deprecated, so albums and directories serve as playlists. */
export function createMediaStoreCatalog(mediaStore: MediaStoreModule): TrackCatalog {
  return {
    kind: 'device',
    getPermission: async () => (await mediaStore.getPermission()).status,
    requestPermission: async () => (await mediaStore.requestPermission()).status,
    listTracks: async () => (await mediaStore.queryMusic()).map(createTrack),
    async listPlaylists() {
      const groups = createPlaylistGroups(await mediaStore.queryMusic());
      return groups.map(({ id, title, rows }) => ({ id, title, trackCount: rows.length }));
    },
    async listPlaylistTrackIds(playlistId) {
      const groups = createPlaylistGroups(await mediaStore.queryMusic());
      return groups.find(({ id }) => id === playlistId)?.rows.map(getTrackId) ?? [];
    },
  };
}
