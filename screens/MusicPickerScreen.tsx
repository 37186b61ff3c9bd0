import { useCallback, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/base/Button';
import { EmptyState, LoadingState } from '../components/base/EmptyState';
import { IconButton } from '../components/base/IconButton';
import { SCREEN_PADDING } from '../components/base/layout';
import { Screen, ScrollContent } from '../components/base/Screen';
import { SegmentedControl } from '../components/base/SegmentedControl';
import { SearchField } from '../components/base/TextField';
import { LibraryStatus } from '../components/music/LibraryStatus';
import { PlaylistList } from '../components/music/PlaylistList';
import { SongList } from '../components/music/SongList';
import type { ScreenProps } from '../components/navigation/screenParams';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import type { Track } from '../domain/music';

const TABS = ['playlists', 'songs'] as const;

export function MusicPickerScreen({ navigation }: ScreenProps<'MusicPicker'>): ReactElement {
  const { t } = useTranslation();
  const { fileImport, library } = useServices();
  const { status, entries } = useStore(library.contents);
  const [tab, setTab] = useState<(typeof TABS)[number]>('playlists');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  useEffect(() => void library.refreshContents(), [library]);

  const returnToDashboard = useCallback(() => navigation.popTo('Dashboard'), [navigation]);
  const editBpm = useCallback(
    (track: Track) => navigation.navigate('SongBpmEditor', { track }),
    [navigation],
  );

  function importFiles(): void {
    setTab('songs');
    void fileImport.importAudioFiles();
  }

  const importButton = (
    <IconButton icon="add-circle-outline" label={t('picker.importFiles')} onPress={importFiles} />
  );

  if (entries.length === 0) {
    return (
      <Screen kind="pushed" title={t('picker.title')}>
        <ScrollContent>
          <LibraryStatus />
          {status === 'loading' ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="musical-notes"
              title={t('picker.empty')}
              hint={t(`picker.emptyHint.${library.catalogKind}`)}
            >
              <Button label={t('picker.importFiles')} icon="add" isCompact onPress={importFiles} />
            </EmptyState>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen kind="pushed" title={t('picker.title')} headerAction={importButton}>
      <View style={styles.filters}>
        <SegmentedControl
          label={t('picker.title')}
          isLabelHidden
          options={TABS}
          value={tab}
          getOptionLabel={(option) => t(`picker.${option}`)}
          onChange={setTab}
        />
        <SearchField value={searchText} onChangeText={setSearchText} />
      </View>
      {tab === 'playlists' ? (
        <PlaylistList query={query} onQueued={returnToDashboard} />
      ) : (
        <SongList query={query} onQueued={returnToDashboard} onEditBpm={editBpm} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});
