import type { i18n } from 'i18next';
import type { AudioSession, LockScreenInfo } from '../domain/audio';
import { subscribeToSelection, type Observable } from '../domain/observable';
import type { PlaybackController } from './playbackController';
import type { NowPlaying } from './tempoController';

interface Dependencies {
  audioSession: AudioSession;
  localization: i18n;
  nowPlaying: Observable<NowPlaying | null>;
  playback: PlaybackController;
}

/** Keeps the lock-screen controls in step with the track and the sound during a workout. */
export function connectLockScreen(dependencies: Dependencies): void {
  const { audioSession, localization, nowPlaying, playback } = dependencies;

  function getInfo(): LockScreenInfo {
    const track = nowPlaying.get()?.track;
    return {
      title: track?.title ?? localization.t('workout.metronomeOnly'),
      artist: track?.artist ?? localization.t('appName'),
      isPlaying: playback.audioState.get() === 'playing',
      canSkip: track !== undefined,
    };
  }

  function updateInfo(): void {
    if (playback.purpose.get() === 'workout' && playback.audioState.get() !== 'stopped') {
      audioSession.showLockScreenInfo(getInfo());
    }
  }

  playback.audioState.subscribe(updateInfo);
  subscribeToSelection(nowPlaying, (current) => current?.track, updateInfo);
}
