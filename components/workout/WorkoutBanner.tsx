import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStore, useWorkoutSelection } from '../../context/useStore';
import { getSourceStatus } from '../../domain/workout/workout';
import { Banner } from '../base/Banner';
import { PermissionBanner } from '../PermissionBanner';

const SILENCE_MESSAGE_KEYS = {
  stopped: null,
  playing: null,
  paused: null,
  interrupted: 'workout.silence.interrupted',
  headphonesDisconnected: 'workout.silence.headphonesDisconnected',
  remotePaused: 'workout.silence.paused',
  playerPaused: 'workout.silence.paused',
} as const;

/** Explains why there is no sound or, failing that, why there is no pace. */
export function WorkoutBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { playback } = useServices();
  const messageKey = SILENCE_MESSAGE_KEYS[useStore(playback.audioState)];
  const hasNoSource = useWorkoutSelection(getSourceStatus) === 'none';
  if (!messageKey) return hasNoSource ? <PermissionBanner name="location" /> : null;
  return (
    <Banner
      message={t(messageKey)}
      action={{ label: t('workout.resumeSound'), onPress: playback.resumePlayback }}
    />
  );
}
