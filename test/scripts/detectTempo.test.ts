import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse } from 'papaparse';
import { synthesizeDrums } from '../../dev/audioSynthesis';

const SAMPLE_RATE = 48_000;

const directory = mkdtempSync(join(tmpdir(), 'detect-tempo-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Writes mono `samples` as a 32-bit floating-point WAV file and returns its path. */
function writeWavFile(fileName, samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(3, 20); // IEEE floating point
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(4 * SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(4, 32); // Bytes per frame
  header.writeUInt16LE(32, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  const path = join(directory, fileName);
  writeFileSync(path, Buffer.concat([header, Buffer.from(samples.buffer)]));
  return path;
}

const writeSilentFile = () => writeWavFile('silence.wav', new Float32Array(12 * SAMPLE_RATE));

const runScript = (...paths) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/detectTempo.ts', ...paths], {
    encoding: 'utf8',
  });

test('prints the path, BPM and first beat of a file as CSV', () => {
  const options = { durationS: 20, sampleRate: SAMPLE_RATE, getBpm: () => 151.3, firstBeatS: 0.25 };
  const path = writeWavFile('drums, "live".wav', synthesizeDrums(options));
  const { data } = parse(runScript(path).stdout.trim(), { header: true, dynamicTyping: true });
  expect(data).toEqual([
    { file: path, bpm: expect.closeTo(151.3, 1), first_beat_s: expect.closeTo(0.25, 2) },
  ]);
});

test('leaves both values empty when the BPM is unknown', () => {
  const path = writeSilentFile();
  expect(runScript(path)).toMatchObject({
    status: 0,
    stdout: `file,bpm,first_beat_s\n${path},,\n`,
  });
});

test('names a file that cannot be decoded, and continues with the next', () => {
  const corruptPath = join(directory, 'corrupt.wav');
  writeFileSync(corruptPath, 'not audio');
  const path = writeSilentFile();
  expect(runScript(corruptPath, path)).toMatchObject({
    status: 1,
    stdout: `file,bpm,first_beat_s\n${corruptPath},,\n${path},,\n`,
    stderr: expect.stringContaining(`Cannot decode ${corruptPath}`),
  });
});

test('prints its usage when given no file', () => {
  expect(runScript()).toMatchObject({
    status: 2,
    stderr: 'Usage: npm run detect-tempo -- FILE...\n',
  });
});
