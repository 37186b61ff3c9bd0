import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelection } from '../../context/useStore';
import type { Track } from '../../domain/music';
import { searchSongs } from '../../domain/songSearch';
import { ConfirmDialog } from '../base/ConfirmDialog';
import { LibraryStatus } from './LibraryStatus';
import { SearchResults } from './SearchResults';
import { SongRow } from './SongRow';

interface SongListProps {
  query: string;
  onQueued: () => void;
  onEditBpm: (track: Track) => void;
}

export const SongList = memo(function SongList({
  query,
  onQueued,
  onEditBpm,
}: SongListProps): ReactElement {
  const { t } = useTranslation();
  const { fileImport, library, queueService } = useServices();
  const entries = useStoreSelection(library.contents, (contents) => contents.entries);
  const tracks = useMemo(() => searchSongs(entries, query), [entries, query]);
  const [trackToRemove, setTrackToRemove] = useState<Track | null>(null);

  const selectTrack = useCallback(
    (track: Track) => {
      queueService.queueSongs(query, track.id);
      onQueued();
    },
    [onQueued, query, queueService],
  );

  return (
    <>
      <SearchResults
        query={query}
        data={tracks}
        keyExtractor={(track) => track.id}
        ListHeaderComponent={LibraryStatus}
        renderItem={({ item }) => (
          <SongRow
            track={item}
            onSelect={selectTrack}
            onEditBpm={onEditBpm}
            onRemove={setTrackToRemove}
          />
        )}
      />
      {trackToRemove && (
        <ConfirmDialog
          title={t('picker.removeTitle')}
          message={t('picker.removeMessage', { title: trackToRemove.title })}
          confirmLabel={t('picker.remove')}
          onConfirm={() => void fileImport.removeImportedTrack(trackToRemove.id)}
          onClose={() => setTrackToRemove(null)}
        />
      )}
    </>
  );
});
