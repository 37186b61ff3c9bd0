import { readFile } from 'node:fs/promises';
import { OfflineAudioContext } from 'node-web-audio-api';

/** Decodes the file at `path`, resamples it to `sampleRate` and returns one array per channel. */
export async function decodeAudioFile(path: string, sampleRate: number): Promise<Float32Array[]> {
  const context = new OfflineAudioContext({ length: 1, sampleRate });
  const bytes = new Uint8Array(await readFile(path));
  const buffer = await context.decodeAudioData(bytes.buffer);
  // The copies do not depend on the lifetime of the native buffer.
  return Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
    buffer.getChannelData(channel).slice(),
  );
}
