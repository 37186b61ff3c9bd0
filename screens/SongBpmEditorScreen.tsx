import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { Button } from '../components/base/Button';
import { IconButton } from '../components/base/IconButton';
import { layout } from '../components/base/layout';
import { ListRow } from '../components/base/ListRow';
import { Screen, ScrollContent } from '../components/base/Screen';
import { BpmField } from '../components/music/BpmField';
import { TapTempoPad } from '../components/music/TapTempoPad';
import { useBpmDraft } from '../components/music/useBpmDraft';
import type { ScreenProps } from '../components/navigation/screenParams';
import { useServices } from '../context/ServicesContext';
import { usePreview } from '../context/usePreview';
import { useStore } from '../context/useStore';
import type { Track } from '../domain/music';
import { findNextTrackWithoutBpm, listQueuedTracksFirst } from '../domain/trackPriority';
import { formatDecimal } from '../utils/formatting';

function useNextTrackWithoutBpm(trackId: string): Track | null {
  const { library, storage } = useServices();
  const { tracksById } = useStore(library.contents);
  const queue = useStore(storage.queue);
  const entries = useStore(storage.songBpms);
  const tracks = useMemo(() => listQueuedTracksFirst(tracksById, queue), [queue, tracksById]);
  return useMemo(
    () => findNextTrackWithoutBpm(tracks, entries, trackId),
    [entries, trackId, tracks],
  );
}

export function SongBpmEditorScreen({
  navigation,
  route,
}: ScreenProps<'SongBpmEditor'>): ReactElement {
  const { track } = route.params;
  const { t } = useTranslation();
  const draft = useBpmDraft(track);
  const preview = usePreview('songPreview');
  const nextTrack = useNextTrackWithoutBpm(track.id);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.isEdited, ({ data }) => {
    if (draft.isCommitted()) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function saveAndClose(): void {
    if (draft.saveBpm()) navigation.goBack();
  }

  function deleteAndClose(): void {
    draft.deleteBpm();
    navigation.goBack();
  }

  function saveAndOpen(otherTrack: Track): void {
    if (draft.isEdited && !draft.saveBpm()) return;
    navigation.setParams({ track: otherTrack });
    if (preview.isPlaying) preview.startPreview(otherTrack.id);
  }

  // The question is inline because dismissing a Modal together with its sheet can freeze iOS.
  const footer = blockedAction ? (
    <>
      <AppText role="alert" variant="heading" isCentered>
        {t('editor.unsavedTitle')}
      </AppText>
      <View style={layout.buttonRow}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => setBlockedAction(null)}
          style={layout.grow}
        />
        <Button
          label={t('common.discard')}
          variant="destructivePrimary"
          onPress={() => navigation.dispatch(blockedAction)}
          style={layout.grow}
        />
      </View>
    </>
  ) : (
    <View style={layout.buttonRow}>
      <Button
        label={t('common.delete')}
        variant="destructive"
        isDisabled={!draft.entry}
        onPress={deleteAndClose}
        style={layout.grow}
      />
      <Button label={t('common.save')} onPress={saveAndClose} style={layout.grow} />
    </View>
  );
  const playButton = preview.isAvailable && (
    <IconButton
      icon={preview.isPlaying ? 'stop' : 'play'}
      label={t(preview.isPlaying ? 'editor.stopSong' : 'editor.playSong')}
      hasOutline
      onPress={() => preview.togglePreview(track.id)}
    />
  );

  return (
    <Screen kind="sheet" title={t('editor.title')} footer={footer}>
      <ScrollContent>
        <ListRow title={track.title} subtitle={track.artist} trailing={playButton} />
        <BpmField
          text={draft.text}
          storedEntry={draft.isEdited ? undefined : draft.entry}
          hasError={draft.hasError}
          onChangeText={draft.setText}
          onSubmit={saveAndClose}
        />
        <TapTempoPad
          key={track.id}
          trackId={track.id}
          onBpmChange={(bpm) => draft.setText(formatDecimal(bpm, t))}
        />
        {preview.isAvailable && nextTrack && (
          <Button
            label={t('editor.nextSong')}
            icon="play-skip-forward"
            variant="secondary"
            isCompact
            onPress={() => saveAndOpen(nextTrack)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
