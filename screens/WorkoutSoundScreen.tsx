import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../components/base/Screen';
import { MetronomeSettings } from '../components/settings/MetronomeSettings';
import { VoiceSettings } from '../components/settings/VoiceSettings';

export function WorkoutSoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="sheet" title={t('workout.sound')}>
      <ScrollContent>
        <MetronomeSettings />
        <VoiceSettings />
      </ScrollContent>
    </Screen>
  );
}
