import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/useStore';
import { addTap, calculateTappedBpm } from '../../domain/tapTempo';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { roundToDecimals } from '../../domain/numbers';

interface TapTempoPadProps {
  trackId: string;
  onBpmChange: (bpm: number) => void;
}

export function TapTempoPad({ trackId, onBpmChange }: TapTempoPadProps): ReactElement {
  const { t } = useTranslation();
  const { secondaryFeatureCard, outline } = usePalette();
  const services = useServices();
  const nowPlaying = useStore(services.nowPlaying);
  const tapTimesMs = useRef<number[]>([]);

  function recordTap(): void {
    tapTimesMs.current = addTap(tapTimesMs.current, services.clock.getMonotonicMs());
    const audibleRate = nowPlaying && !nowPlaying.isRateIgnored ? nowPlaying.rate : 1;
    const bpm = calculateTappedBpm(tapTimesMs.current, audibleRate);
    if (bpm !== null) onBpmChange(roundToDecimals(bpm, 1));
  }

  return (
    <Touchable
      aria-label={t('editor.tapTempo')}
      // Once the queue has moved on, taps would measure a different song.
      disabled={nowPlaying !== null && nowPlaying.track.id !== trackId}
      onPress={recordTap}
      style={[styles.pad, { backgroundColor: secondaryFeatureCard, borderColor: outline }]}
    >
      <Icon name="hand-left" size={28} />
      <AppText variant="heading" isCentered>
        {t('editor.tapTempo')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 96,
    padding: 12,
    borderRadius: 20,
    borderWidth: 1,
  },
});
