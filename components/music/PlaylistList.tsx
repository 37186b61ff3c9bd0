import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useStore, useStoredSetting } from '../../context/useStore';
import type { Playlist } from '../../domain/music';
import { selectFittingTracks } from '../../domain/playbackRate';
import { createSearchEntry, searchSongs } from '../../domain/songSearch';
import { FITTING_PLAYLIST_ID } from '../../services/queueService';
import { ListRow } from '../base/ListRow';
import { LibraryStatus } from './LibraryStatus';
import { SearchResults } from './SearchResults';

interface PlaylistListProps {
  query: string;
  onQueued: () => void;
}

export function PlaylistList({ query, onQueued }: PlaylistListProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { library, queueService, storage } = useServices();
  const { tracksById } = useStore(library.contents);
  const playlists = library.listPlaylists();
  const songBpms = useStore(storage.songBpms);
  const [targetBpm] = useStoredSetting('targetBpm');
  const [loadingId, setLoadingId] = useState<string | null>(null);

  const entries = useMemo(() => {
    const fittingPlaylist: Playlist = {
      id: FITTING_PLAYLIST_ID,
      title: t('picker.fitsTarget', { bpm: targetBpm }),
      trackCount: selectFittingTracks([...tracksById.values()], songBpms, targetBpm).length,
    };
    return [fittingPlaylist, ...playlists].map((playlist) =>
      createSearchEntry({ ...playlist, artist: '' }),
    );
  }, [playlists, songBpms, t, targetBpm, tracksById]);

  async function selectPlaylist(playlist: Playlist): Promise<void> {
    if (loadingId !== null) return;
    setLoadingId(playlist.id);
    const isQueued = await queueService.queuePlaylist(playlist);
    setLoadingId(null);
    if (isQueued) onQueued();
  }

  function formatSubtitle({ id, trackCount }: Playlist): string | undefined {
    if (id === FITTING_PLAYLIST_ID && trackCount === 0) return t('picker.noFittingSongs');
    return trackCount === null ? undefined : t('picker.songCount', { count: trackCount });
  }

  return (
    <SearchResults
      query={query}
      data={searchSongs(entries, query)}
      keyExtractor={(playlist) => playlist.id}
      ListHeaderComponent={LibraryStatus}
      renderItem={({ item }) => (
        <ListRow
          icon={item.id === FITTING_PLAYLIST_ID ? 'footsteps' : 'list'}
          title={item.title}
          subtitle={formatSubtitle(item)}
          trailing={item.id === loadingId ? <ActivityIndicator color={palette.text} /> : undefined}
          onPress={item.trackCount === 0 ? undefined : () => void selectPlaylist(item)}
        />
      )}
    />
  );
}
