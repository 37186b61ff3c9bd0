import type { i18n } from 'i18next';
import type { Adapters } from '../domain/adapters';
import type { Unsubscribe } from '../domain/emitter';
import type { Ducker } from './ducker';
import type { Notices } from './notices';
import type { PlaybackController } from './playbackController';

/** Speech engines can fail without reporting it. No callout takes this long to speak. */
const SPEECH_TIMEOUT_MS = 15_000;

export interface VoiceCoach {
  /**
   * Speaks `text` after any earlier text, and resolves when that speech ends for any reason. Text
   * that arrives while sound is off is dropped, so no backlog builds up during a call.
   */
  speak: (text: string) => Promise<void>;
  isSpeaking: () => boolean;
}

interface Utterance {
  text: string;
  resolve: () => void;
}

interface Dependencies {
  adapters: Adapters;
  ducker: Ducker;
  notices: Notices;
  playback: PlaybackController;
  localization: i18n;
}

export function createVoiceCoach(dependencies: Dependencies): VoiceCoach {
  const { ducker, localization, notices, playback } = dependencies;
  const { clock, speechEngine } = dependencies.adapters;
  /** The first utterance is the one being spoken. */
  const utterances: Utterance[] = [];
  let cancelTimeout: Unsubscribe | null = null;
  let hasReportedFailure = false;

  /** The usual cause, a missing voice, makes every callout fail, so it is reported once. */
  function reportFailure(utterance: Utterance): void {
    const wasStopped = utterances[0] !== utterance;
    if (wasStopped || hasReportedFailure) return;
    hasReportedFailure = true;
    notices.showNotice({ type: 'speechFailed' });
  }

  function startUtterance(utterance: Utterance): void {
    const deadlineMs = clock.getMonotonicMs() + SPEECH_TIMEOUT_MS;
    const handleEnd = (): void => finishUtterance(utterance);
    cancelTimeout = clock.onTick(() => {
      if (clock.getMonotonicMs() < deadlineMs) return;
      speechEngine.stop();
      handleEnd();
    });
    void speechEngine
      .speak(utterance.text, localization.language)
      .catch(() => reportFailure(utterance))
      .finally(handleEnd);
  }

  function finishUtterance(utterance: Utterance): void {
    if (utterances[0] !== utterance) return;
    cancelTimeout?.();
    utterances.shift();
    utterance.resolve();
    if (utterances.length > 0) startUtterance(utterances[0]);
    else ducker.restore();
  }

  playback.audioState.subscribe(() => {
    if (playback.audioState.get() === 'playing' || utterances.length === 0) return;
    utterances.splice(1).forEach(({ resolve }) => resolve());
    speechEngine.stop();
    finishUtterance(utterances[0]);
  });

  return {
    speak: (text) =>
      new Promise((resolve) => {
        if (playback.audioState.get() !== 'playing') return resolve();
        utterances.push({ text, resolve });
        if (utterances.length > 1) return;
        ducker.duck();
        startUtterance(utterances[0]);
      }),
    isSpeaking: () => utterances.length > 0,
  };
}
