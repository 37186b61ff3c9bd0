import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { EmptyState, LoadingState } from '../components/base/EmptyState';
import { SCREEN_PADDING } from '../components/base/layout';
import { ListRow } from '../components/base/ListRow';
import { Screen } from '../components/base/Screen';
import { SearchField } from '../components/base/TextField';
import { AnalysisStatus } from '../components/music/AnalysisStatus';
import { SearchResults } from '../components/music/SearchResults';
import type { ScreenProps } from '../components/navigation/screenParams';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import { runInTimeSlices } from '../domain/incrementalTask';
import type { SongBpm } from '../domain/songBpm';
import { createSearchIndex, searchSongs, type SearchEntry } from '../domain/songSearch';
import { formatBpm } from '../utils/formatting';

/** Returns null until the first index is built. Building it takes too long for one render. */
function useSongBpmIndex(): SearchEntry<SongBpm>[] | null {
  const { clock, storage } = useServices();
  const songBpms = useStore(storage.songBpms);
  const isLoaded = useStore(storage.songBpms.isLoaded);
  const [index, setIndex] = useState<SearchEntry<SongBpm>[] | null>(null);
  useEffect(() => {
    let isCurrent = isLoaded;
    void runInTimeSlices(createSearchIndex([...songBpms.values()]), clock).then((entries) => {
      if (isCurrent) setIndex(entries);
    });
    return () => {
      isCurrent = false;
    };
  }, [clock, isLoaded, songBpms]);
  return index;
}

export function SongBpmListScreen({ navigation }: ScreenProps<'SongBpmList'>): ReactElement {
  const { t } = useTranslation();
  const index = useSongBpmIndex();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => searchSongs(index ?? [], query), [index, query]);

  function renderEntry({ trackId, title, artist, bpm, origin }: SongBpm): ReactElement {
    const bpmText = (
      <View style={styles.bpm}>
        <AppText variant="label">{formatBpm(bpm, t)}</AppText>
        <AppText variant="badge" color="secondaryText">
          {t(`songBpm.origin.${origin}`)}
        </AppText>
      </View>
    );
    return (
      <ListRow
        title={title}
        subtitle={artist}
        trailing={bpmText}
        onPress={() =>
          navigation.navigate('SongBpmEditor', { track: { id: trackId, title, artist } })
        }
      />
    );
  }

  return (
    <Screen kind="pushed" title={t('bpmList.title')}>
      {index === null && <LoadingState />}
      {index?.length === 0 && (
        <EmptyState icon="musical-notes" title={t('bpmList.empty')} hint={t('bpmList.emptyHint')} />
      )}
      {index !== null && index.length > 0 && (
        <>
          <View style={styles.filters}>
            <SearchField value={query} onChangeText={setQuery} />
            <AnalysisStatus />
          </View>
          <SearchResults
            query={query}
            data={entries}
            keyExtractor={(entry) => entry.trackId}
            renderItem={({ item }) => renderEntry(item)}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
  bpm: { alignItems: 'flex-end', gap: 4, maxWidth: '45%' },
});
