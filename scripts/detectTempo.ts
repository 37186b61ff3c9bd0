import { unparse } from 'papaparse';
import { runToCompletion } from '../domain/incrementalTask';
import { ANALYSIS_SAMPLE_RATE, detectTempo } from '../domain/tempo/detectTempo';
import { decodeAudioFile } from './decodeAudioFile';

const DECIMAL_COUNT = 4;

/** A file that cannot be decoded is reported and treated as empty, so that the rest still run. */
async function readChannels(path: string): Promise<Float32Array[]> {
  try {
    return await decodeAudioFile(path, ANALYSIS_SAMPLE_RATE);
  } catch (error) {
    console.error(`Cannot decode ${path}: ${String(error)}`);
    process.exitCode = 1;
    return [];
  }
}

async function printTempos(paths: string[]): Promise<void> {
  console.log('file,bpm,first_beat_s');
  for (const path of paths) {
    const estimate = runToCompletion(detectTempo(await readChannels(path)));
    const values = [estimate?.bpm, estimate?.firstBeatS];
    console.log(unparse([[path, ...values.map((value) => value?.toFixed(DECIMAL_COUNT))]]));
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run detect-tempo -- FILE...');
  process.exitCode = 2;
} else {
  void printTempos(paths);
}
