import { AudioContext } from 'react-native-audio-api';

import type { Adapters } from '../../domain/adapters';
import type { Clock } from '../../domain/clock';
import { createAudioDecoder } from './audioDecoder';
import { createAudioSession } from './audioSession';
import { createClickEngine } from './clickEngine';
import { createSpeechEngine } from './speechEngine';

/** Fixed, because the default follows the route at launch and can be 8 kHz during a call. */
const SAMPLE_RATE = 48_000;

/** The audio context stays suspended, and other apps keep playing, until the session is activated. */
export function createAudioAdapters(
  clock: Clock,
): Pick<Adapters, 'audioDecoder' | 'audioSession' | 'clickEngine' | 'speechEngine'> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  return {
    audioDecoder: createAudioDecoder(),
    audioSession: createAudioSession(context, clock),
    clickEngine: createClickEngine(context),
    speechEngine: createSpeechEngine(),
  };
}
