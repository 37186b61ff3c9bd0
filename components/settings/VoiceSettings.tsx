import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredSetting } from '../../context/useStore';
import { VOICE_INTERVALS_M } from '../../domain/settings';
import { formatVoiceInterval } from '../../utils/formatting';
import { Section } from '../base/Section';
import { SegmentedControl } from '../base/SegmentedControl';
import { ToggleRow } from '../base/ToggleRow';
import { VolumeSlider } from './VolumeSlider';

export function VoiceIntervalSelector(): ReactElement {
  const { t } = useTranslation();
  const [voiceIntervalM, setVoiceIntervalM] = useStoredSetting('voiceIntervalM');
  return (
    <SegmentedControl
      label={t('settings.voice.interval')}
      options={VOICE_INTERVALS_M}
      value={voiceIntervalM}
      getOptionLabel={(intervalM) => formatVoiceInterval(intervalM, t)}
      onChange={setVoiceIntervalM}
    />
  );
}

export function VoiceSettings(): ReactElement {
  const { t } = useTranslation();
  const [voiceOn, setVoiceOn] = useStoredSetting('voiceOn');
  const [cadenceCueOn, setCadenceCueOn] = useStoredSetting('cadenceCueOn');
  return (
    <Section title={t('settings.voice.title')}>
      <ToggleRow label={t('settings.voice.callouts')} isOn={voiceOn} onChange={setVoiceOn} />
      <VoiceIntervalSelector />
      <ToggleRow
        label={t('settings.voice.cadenceCue')}
        hint={t('settings.voice.cadenceCueHint')}
        isOn={cadenceCueOn}
        onChange={setCadenceCueOn}
      />
      <VolumeSlider label={t('settings.voice.duckLevel')} setting="duckLevel" />
    </Section>
  );
}
