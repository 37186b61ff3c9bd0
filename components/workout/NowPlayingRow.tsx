import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStore, useStoredSetting } from '../../context/useStore';
import type { Track } from '../../domain/music';
import { calculateEffectiveBpm } from '../../domain/playbackRate';
import { formatBpm, formatRate } from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { ListRow, useRowStyle } from '../base/ListRow';
import { Touchable } from '../base/Touchable';

export function NowPlayingRow({ onEditBpm }: { onEditBpm: (track: Track) => void }): ReactElement {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const nowPlaying = useStore(useServices().nowPlaying);
  const [targetBpm] = useStoredSetting('targetBpm');
  if (!nowPlaying) return <ListRow icon="pulse" title={t('workout.metronomeOnly')} />;

  const { track, entry, songBpm, rate, isRateIgnored } = nowPlaying;
  const bpmText =
    entry && songBpm !== null
      ? `${formatBpm(calculateEffectiveBpm({ targetBpm, songBpm }), t)} · ${t(`songBpm.origin.${entry.origin}`)}`
      : t('songBpm.unknownTapToSet');
  return (
    <Touchable
      accessibilityHint={t('picker.editBpm', { title: track.title })}
      onPress={() => onEditBpm(track)}
      style={[rowStyle, styles.card]}
    >
      <View style={layout.row}>
        <Icon name="musical-notes" />
        <View style={layout.fill}>
          <AppText variant="strong" numberOfLines={1}>
            {track.title}
            {track.artist !== '' && <AppText color="secondaryText"> · {track.artist}</AppText>}
          </AppText>
          <AppText variant="caption" style={styles.bpm}>
            {bpmText}
          </AppText>
        </View>
        {entry && <AppText variant="figure">{formatRate(rate, t)}</AppText>}
      </View>
      {isRateIgnored && (
        <Badge
          icon="warning"
          label={t(track.isDownloaded ? 'workout.rateIgnored' : 'workout.rateIgnoredStreaming')}
          isWarning
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingVertical: 8 },
  bpm: { textDecorationLine: 'underline' },
});
