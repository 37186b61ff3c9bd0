import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStoredSetting, useStoreSelection, useWorkoutSelection } from '../../context/useStore';
import { ControlButton } from './ControlButton';
import { StopButton } from './StopButton';

export function WorkoutControls(): ReactElement {
  const { t } = useTranslation();
  const { library, nowPlaying, workoutController } = useServices();
  const [metronomeOn, setMetronomeOn] = useStoredSetting('metronomeOn');
  const isPaused = useWorkoutSelection(({ state }) => state === 'paused');
  const hasTrack = useStoreSelection(nowPlaying, (current) => current !== null);
  return (
    <View style={styles.row}>
      <ControlButton
        role="switch"
        aria-label={t('settings.metronome.title')}
        aria-checked={metronomeOn}
        icon="pulse"
        label={t(metronomeOn ? 'workout.clickOn' : 'workout.clickOff')}
        isInverted={metronomeOn}
        onPress={() => setMetronomeOn(!metronomeOn)}
      />
      <ControlButton
        icon="play-skip-forward"
        label={t('workout.skip')}
        disabled={!hasTrack}
        onPress={library.skipToNext}
      />
      {isPaused ? (
        <ControlButton
          icon="play"
          label={t('workout.resume')}
          isInverted
          onPress={workoutController.resumeWorkout}
        />
      ) : (
        <ControlButton
          icon="pause"
          label={t('workout.pause')}
          onPress={workoutController.pauseWorkout}
        />
      )}
      <StopButton onStop={workoutController.endWorkout} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
