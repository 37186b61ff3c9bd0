import type { SpeechEngine } from '../../domain/audio';
import type { Clock } from '../../domain/clock';

const SPEECH_DURATION_MS = 4000;

export class FakeSpeechEngine implements SpeechEngine {
  readonly utterances: { text: string; languageTag: string }[] = [];
  /** How each utterance ends after SPEECH_DURATION_MS. */
  outcome: 'done' | 'error' | 'neverSettles' = 'done';
  private readonly activeUtterances = new Set<{ stop: () => void }>();

  constructor(private readonly clock: Clock) {}

  speak(text: string, languageTag: string): Promise<void> {
    this.utterances.push({ text, languageTag });
    const endMs = this.clock.getMonotonicMs() + SPEECH_DURATION_MS;
    return new Promise((resolve, reject) => {
      const utterance = {
        stop: (): void => {
          unsubscribe();
          this.activeUtterances.delete(utterance);
          if (this.outcome === 'done') resolve();
          if (this.outcome === 'error') reject(new Error('outcome is "error"'));
        },
      };
      const unsubscribe = this.clock.onTick(() => {
        if (this.outcome !== 'neverSettles' && this.clock.getMonotonicMs() >= endMs)
          utterance.stop();
      });
      this.activeUtterances.add(utterance);
    });
  }

  stop(): void {
    this.activeUtterances.forEach((utterance) => utterance.stop());
  }

  getActiveCount(): number {
    return this.activeUtterances.size;
  }
}
