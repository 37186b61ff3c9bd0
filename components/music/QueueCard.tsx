import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useStore, useStoredSetting } from '../../context/useStore';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';

export function QueueCard({ onChooseMusic }: { onChooseMusic: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { queueService, storage } = useServices();
  const queue = useStore(storage.queue);
  const [shuffleOn, setShuffleOn] = useStoredSetting('shuffleOn');
  return (
    <Card style={[styles.card, { backgroundColor: palette.secondaryFeatureCard }]}>
      <View style={layout.row}>
        <Icon name="musical-notes" />
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {queue?.title ?? t('dashboard.noMusic')}
          </AppText>
          {queue && (
            <AppText variant="caption">
              {t('picker.songCount', { count: queue.trackIds.length })}
            </AppText>
          )}
        </View>
      </View>
      <View style={layout.row}>
        <Button
          label={t('dashboard.chooseMusic')}
          variant="secondary"
          isCompact
          onPress={onChooseMusic}
          style={[layout.fill, { backgroundColor: palette.background }]}
        />
        {queue && (
          <>
            <IconButton
              icon="shuffle"
              label={t('dashboard.shuffle')}
              hasOutline
              isOn={shuffleOn}
              onPress={() => setShuffleOn(!shuffleOn)}
            />
            <IconButton
              icon="close"
              label={t('dashboard.clearQueue')}
              hasOutline
              onPress={queueService.clearQueue}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: 20 },
});
