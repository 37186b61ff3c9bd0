import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import type { PreviewPurpose } from '../services/playbackController';
import { useServices } from './ServicesContext';
import { useStore } from './useStore';

interface Preview {
  /** False during a workout, which owns the sound. */
  isAvailable: boolean;
  isPlaying: boolean;
  startPreview: (trackId?: string) => void;
  togglePreview: (trackId?: string) => void;
}

/** Controls a preview that stops when the runner leaves the screen or the app. */
export function usePreview(purpose: PreviewPurpose): Preview {
  const { playback } = useServices();
  const currentPurpose = useStore(playback.purpose);
  const isPlaying = currentPurpose === purpose;
  const stopPreview = useCallback(() => playback.stopPlayback(purpose), [playback, purpose]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') stopPreview();
      });
      return () => {
        subscription.remove();
        stopPreview();
      };
    }, [stopPreview]),
  );

  function startPreview(trackId?: string): void {
    playback.startPlayback(purpose, trackId ? { trackIds: [trackId], index: 0 } : null);
  }

  return {
    isAvailable: currentPurpose !== 'workout',
    isPlaying,
    startPreview,
    togglePreview: isPlaying ? stopPreview : startPreview,
  };
}
