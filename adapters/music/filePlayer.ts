import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { createEmitter } from '../../domain/emitter';
import type { TrackPlayer, TrackPlayerEvent } from '../../domain/music';
import { createPlayStateTracker } from './playStateTracker';

/** Selects the spectral time-stretch on iOS, which is intended for music. Android ignores it. */
const PITCH_CORRECTION_QUALITY = 'high';

/** The native players store the rate as a 32-bit float. */
const RATE_TOLERANCE = 1e-6;

/** Plays audio files. Each track gets its own native player, so a late event cannot be misattributed. */
export function createFilePlayer(): TrackPlayer {
  const events = createEmitter<TrackPlayerEvent>();
  const playState = createPlayStateTracker(events.emit);
  let player: AudioPlayer | null = null;
  let rate = 1;
  let volume = 1;

  function releasePlayer(): void {
    if (player === null) return;
    playState.recordCommand(false);
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    // `remove` drops the module's reference to the player, and `release` frees it.
    player.remove();
    player.release();
    player = null;
  }

  function setRate(nextRate: number): void {
    rate = nextRate;
    player?.setPlaybackRate(rate, PITCH_CORRECTION_QUALITY);
  }

  function handlePlayState(isPlaying: boolean): void {
    if (Platform.OS === 'android') {
      // Headset buttons can reach the native player directly, through its own media session.
      playState.recordState(isPlaying);
    } else if (isPlaying && !playState.isPlayingExpected()) {
      // expo-audio resumes after an interruption even if it was paused meanwhile. On iOS every
      // other change by the system is reported by AudioSession.
      player?.pause();
    }
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error || status.didJustFinish) {
      releasePlayer();
      events.emit(status.error ? 'failed' : 'ended');
      return;
    }
    const isStale = status.playing !== player?.playing;
    if (isStale || status.isBuffering) return;
    // iOS drops a rate that is set while playback is starting, and resumes by itself at rate 1.
    if (status.playing && Math.abs(status.playbackRate - rate) > RATE_TOLERANCE) setRate(rate);
    handlePlayState(status.playing);
  }

  return {
    load: ({ uri }) =>
      new Promise((resolve, reject) => {
        releasePlayer();
        player = createAudioPlayer(uri, { keepAudioSessionActive: true });
        player.volume = volume;
        setRate(1);
        let isLoaded = false;
        player.addListener('playbackStatusUpdate', (status) => {
          if (isLoaded) {
            handleStatus(status);
          } else if (status.error || status.didJustFinish) {
            releasePlayer();
            reject(new Error(`Cannot load ${uri}: ${status.error ?? 'the file has no audio'}`));
          } else if (status.isLoaded) {
            isLoaded = true;
            playState.recordState(false);
            resolve();
          }
        });
      }),
    // The executor turns an exception, thrown when iOS refuses the session, into a rejection.
    play: () =>
      new Promise((resolve) => {
        player?.play();
        playState.recordCommand(player !== null);
        resolve();
      }),
    pause() {
      playState.recordCommand(false);
      player?.pause();
    },
    stop: releasePlayer,
    setRate,
    setVolume(nextVolume) {
      volume = nextVolume;
      if (player !== null) player.volume = volume;
    },
    getPositionS: () => player?.currentTime ?? 0,
    onEvent: events.subscribe,
  };
}
