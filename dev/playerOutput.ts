import type { AudioBuffer, AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';
import { isImportedTrackId } from '../domain/importedTrack';
import type { Track } from '../domain/music';
import type { FakeTrackPlayer } from './fakes/FakeTrackPlayer';
import { BEATS_PER_LOOP, synthesizeLoop } from './sampleAudio';
import { SAMPLE_TRACKS } from './sampleLibrary';

/** Synthesizing a loop takes several milliseconds, so changes within this time are merged. */
const UPDATE_DELAY_MS = 40;

/**
 * Makes the stand-in player audible. A sample track is synthesized at the requested tempo, which
 * keeps its pitch. An imported file is resampled, which does not.
 */
export function connectPlayerOutput(player: FakeTrackPlayer, context: AudioContext): void {
  const output = context.createGain();
  output.connect(context.destination);
  let source: AudioBufferSourceNode | null = null;
  let decodedFile: { track: Track; buffer: AudioBuffer | null } | null = null;
  let audible: { track: Track | null; rate: number } = { track: null, rate: 0 };
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function startSource(buffer: AudioBuffer, playbackRate: number, offsetS: number): void {
    source = context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    source.playbackRate.value = playbackRate;
    source.connect(output);
    source.start(context.currentTime, offsetS % buffer.duration);
  }

  async function decodeFile(track: Track, uri: string): Promise<void> {
    decodedFile = { track, buffer: null };
    const buffer = await context.decodeAudioData(uri).catch(() => null);
    if (decodedFile.track !== track) return;
    decodedFile = buffer && { track, buffer };
    if (buffer) restartSource();
    else if (player.state.track === track) player.emitSystemEvent('failed');
  }

  function restartSource(): void {
    source?.stop();
    source = null;
    const { track, rate } = audible;
    if (!track || rate === 0) return;

    if (!isImportedTrackId(track.id)) {
      const sampleTrack = SAMPLE_TRACKS.find(({ id }) => id === track.id) ?? SAMPLE_TRACKS[0];
      const { sampleRate } = context;
      const bpm = sampleTrack.bpm * rate;
      const samples = synthesizeLoop({
        ...sampleTrack,
        bpm,
        beatCount: BEATS_PER_LOOP,
        sampleRate,
      });
      const buffer = context.createBuffer(1, samples.length, sampleRate);
      buffer.copyToChannel(samples, 0);
      startSource(buffer, 1, player.getPositionS() / rate);
    } else if (decodedFile?.track !== track) {
      void decodeFile(track, track.uri ?? '');
    } else if (decodedFile.buffer) {
      startSource(decodedFile.buffer, rate, player.getPositionS());
    }
  }

  player.stateChanges.subscribe(() => {
    const { track, volume } = player.state;
    const rate = player.getAudibleRate();
    output.gain.value = volume;
    if (track === audible.track && rate === audible.rate) return;
    audible = { track, rate };
    clearTimeout(updateTimer);
    updateTimer = setTimeout(restartSource, UPDATE_DELAY_MS);
  });
}
