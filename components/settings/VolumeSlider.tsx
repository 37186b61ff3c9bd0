import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredSetting } from '../../context/useStore';
import { formatPercent } from '../../utils/formatting';
import { SliderRow } from '../base/RangeSlider';

interface VolumeSliderProps {
  label: string;
  setting: 'metronomeVolume' | 'duckLevel';
}

export function VolumeSlider({ label, setting }: VolumeSliderProps): ReactElement {
  const { t } = useTranslation();
  const [volume, setVolume] = useStoredSetting(setting);
  return (
    <SliderRow
      label={label}
      value={Math.round(volume * 100)}
      valueText={formatPercent(volume, t)}
      minimum={0}
      maximum={100}
      step={5}
      onChange={(percent) => setVolume(percent / 100)}
    />
  );
}
