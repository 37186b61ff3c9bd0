import { AudioContext } from 'react-native-audio-api';

import type { ClickEngine, ClickSound } from '../../domain/audio';
import { createClickEngine } from './clickEngine';

/** Fixed, because the default follows the current route and can be 8 kHz during a call. */
const SAMPLE_RATE = 48_000;

/** Calls to `open` and `close` must not overlap. */
export interface AudioOutput {
  /** Stops when its context is closed or replaced, and keeps its volume and sound. */
  clickEngine: ClickEngine;
  /** Starts rendering in a new context, unless the current one is still rendering. */
  open: () => Promise<void>;
  close: () => Promise<void>;
}

/**
 * A context that has stopped rendering is never resumed. On Android it owns one output stream, which
 * can miss a route change while idle. It then plays on the previous device or fails on every resume.
 */
export function createAudioOutput(): AudioOutput {
  let context: AudioContext | null = null;
  let engine: ClickEngine | null = null;
  let sound: ClickSound = 'click';
  let volume = 1;

  async function closeContext(): Promise<void> {
    const previousContext = context;
    context = null;
    engine = null;
    await previousContext?.close();
  }

  return {
    clickEngine: {
      start: (bpm) => engine?.start(bpm),
      setBpm: (bpm) => engine?.setBpm(bpm),
      setVolume(nextVolume) {
        volume = nextVolume;
        engine?.setVolume(volume);
      },
      setSound(nextSound) {
        sound = nextSound;
        engine?.setSound(sound);
      },
      stop: () => engine?.stop(),
      getBeatPhase: () => engine?.getBeatPhase() ?? null,
    },
    async open() {
      if (context?.state === 'running') return;
      await closeContext();
      context = new AudioContext({ sampleRate: SAMPLE_RATE });
      engine = createClickEngine(context);
      engine.setSound(sound);
      engine.setVolume(volume);
      await context.resume();
    },
    close: closeContext,
  };
}
