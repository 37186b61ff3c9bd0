import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { usePreview } from '../../context/usePreview';
import { useStore, useStoredSetting, useStoreSelection } from '../../context/useStore';
import { CLICK_SOUNDS } from '../../domain/audio';
import { MAX_CLICK_OFFSET_MS } from '../../domain/settings';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';
import { SliderRow } from '../base/RangeSlider';
import { Section } from '../base/Section';
import { SegmentedControl } from '../base/SegmentedControl';
import { ToggleRow } from '../base/ToggleRow';
import { VolumeSlider } from './VolumeSlider';

export function MetronomeToggle(): ReactElement {
  const { t } = useTranslation();
  const [metronomeOn, setMetronomeOn] = useStoredSetting('metronomeOn');
  const { isAvailable, isPlaying, togglePreview } = usePreview('clickPreview');
  return (
    <View style={layout.row}>
      {isAvailable && (
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'settings.metronome.stopPreview' : 'settings.metronome.preview')}
          hasOutline
          onPress={togglePreview}
        />
      )}
      <View style={layout.fill}>
        <ToggleRow
          label={t('settings.metronome.title')}
          isOn={metronomeOn}
          onChange={setMetronomeOn}
        />
      </View>
    </View>
  );
}

/** Plays the click over a song whose beats are known, so that the offset can be set by ear. */
function TimingPreviewButton(): ReactElement | null {
  const { t } = useTranslation();
  const { library, storage } = useServices();
  const songBpms = useStore(storage.songBpms);
  const tracksById = useStoreSelection(library.contents, (contents) => contents.tracksById);
  const { isAvailable, isPlaying, togglePreview } = usePreview('syncPreview');
  const entry = useMemo(
    () =>
      [...songBpms.values()].find(
        ({ trackId, firstBeatS }) => firstBeatS !== null && tracksById.has(trackId),
      ),
    [songBpms, tracksById],
  );
  if (!isAvailable || !entry) return null;
  return (
    <Button
      label={t(isPlaying ? 'settings.metronome.stopPreview' : 'settings.metronome.testTiming')}
      icon={isPlaying ? 'stop' : 'play'}
      variant="secondary"
      isCompact
      onPress={() => togglePreview(entry.trackId)}
    />
  );
}

export function MetronomeSettings(): ReactElement {
  const { t } = useTranslation();
  const [sound, setSound] = useStoredSetting('metronomeSound');
  const [offsetMs, setOffsetMs] = useStoredSetting('clickOffsetMs');
  return (
    <Section title={t('settings.metronome.title')}>
      <MetronomeToggle />
      <VolumeSlider label={t('settings.metronome.volume')} setting="metronomeVolume" />
      <SegmentedControl
        label={t('settings.metronome.sound')}
        options={CLICK_SOUNDS}
        value={sound}
        getOptionLabel={(option) => t(`settings.metronome.sounds.${option}`)}
        onChange={setSound}
      />
      <View>
        <SliderRow
          label={t('settings.metronome.timing')}
          // The slider treats a value of 0 as unset, so 0 must not lie inside its range.
          value={offsetMs + MAX_CLICK_OFFSET_MS}
          valueText={t('units.millisecondsValue', {
            value: offsetMs > 0 ? `+${offsetMs}` : offsetMs,
          })}
          minimum={0}
          maximum={2 * MAX_CLICK_OFFSET_MS}
          step={5}
          onChange={(value) => setOffsetMs(value - MAX_CLICK_OFFSET_MS)}
        />
        <AppText variant="caption" color="secondaryText">
          {t('settings.metronome.timingHint')}
        </AppText>
      </View>
      <TimingPreviewButton />
    </Section>
  );
}
