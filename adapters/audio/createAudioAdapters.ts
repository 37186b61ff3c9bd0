import type { Adapters } from '../../domain/adapters';
import type { Clock } from '../../domain/clock';
import { createAudioDecoder } from './audioDecoder';
import { createAudioOutput } from './audioOutput';
import { createAudioSession } from './audioSession';
import { createSpeechEngine } from './speechEngine';

/** No audio context exists, and other apps keep playing, until the session is activated. */
export function createAudioAdapters(
  clock: Clock,
): Pick<Adapters, 'audioDecoder' | 'audioSession' | 'clickEngine' | 'speechEngine'> {
  const output = createAudioOutput();
  return {
    audioDecoder: createAudioDecoder(),
    audioSession: createAudioSession(output, clock),
    clickEngine: output.clickEngine,
    speechEngine: createSpeechEngine(),
  };
}
