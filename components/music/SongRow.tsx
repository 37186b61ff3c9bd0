import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStoredSetting, useStoreSelection } from '../../context/useStore';
import { isImportedTrackId } from '../../domain/importedTrack';
import type { Track } from '../../domain/music';
import { calculateInitialRate } from '../../domain/playbackRate';
import { formatBpm, formatRate } from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';
import { useRowStyle } from '../base/ListRow';
import { Touchable } from '../base/Touchable';

interface SongRowProps {
  track: Track;
  onSelect: (track: Track) => void;
  onEditBpm: (track: Track) => void;
  onRemove: (track: Track) => void;
}

function BpmButton({ track, onEditBpm }: Pick<SongRowProps, 'track' | 'onEditBpm'>): ReactElement {
  const { t } = useTranslation();
  const { songBpms, analysisResults } = useServices().storage;
  const [targetBpm] = useStoredSetting('targetBpm');
  const entry = useStoreSelection(songBpms, (entries) => entries.get(track.id));
  const outcome = useStoreSelection(analysisResults, (results) => results.get(track.id)?.outcome);
  const bpmText = entry ? formatBpm(entry.bpm, t) : t('songBpm.unknown');
  const detailText = entry
    ? `${t(`songBpm.origin.${entry.origin}`)} · ${formatRate(calculateInitialRate(entry, targetBpm), t)}`
    : outcome && t(`songBpm.outcome.${outcome}`);
  return (
    <Touchable
      aria-label={t('picker.editBpm', { title: track.title })}
      aria-valuetext={`${bpmText} ${detailText ?? ''}`}
      onPress={() => onEditBpm(track)}
      style={styles.bpm}
    >
      <AppText variant="label" style={styles.bpmText}>
        {bpmText}
      </AppText>
      {detailText && (
        <AppText variant="badge" color="secondaryText" style={styles.detailText}>
          {detailText}
        </AppText>
      )}
    </Touchable>
  );
}

export const SongRow = memo(function SongRow({
  track,
  onSelect,
  onEditBpm,
  onRemove,
}: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  return (
    <View style={[rowStyle, styles.row]}>
      <Touchable onPress={() => onSelect(track)} style={styles.song}>
        <AppText variant="strong" numberOfLines={2}>
          {track.title}
        </AppText>
        <View style={styles.artist}>
          {track.isDownloaded && (
            <Icon
              name="arrow-down-circle"
              size={16}
              color="secondaryText"
              label={t('picker.downloaded')}
            />
          )}
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={layout.shrink}>
            {track.artist || t('picker.unknownArtist')}
          </AppText>
        </View>
      </Touchable>
      <BpmButton track={track} onEditBpm={onEditBpm} />
      {isImportedTrackId(track.id) && (
        <View style={styles.remove}>
          <IconButton
            icon="trash-outline"
            label={t('picker.removeFile', { title: track.title })}
            onPress={() => onRemove(track)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, padding: 0, paddingRight: 16 },
  song: { flex: 1, gap: 2, padding: 16, paddingRight: 8 },
  artist: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bpm: { alignSelf: 'stretch', gap: 4, maxWidth: '42%' },
  bpmText: { textAlign: 'right', textDecorationLine: 'underline' },
  detailText: { textAlign: 'right' },
  remove: { marginRight: -16 },
});
