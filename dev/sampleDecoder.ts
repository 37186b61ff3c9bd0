import { decodeAudioData } from 'react-native-audio-api';
import type { AudioDecoder } from '../domain/audio';
import { synthesizeLoop } from './sampleAudio';
import { SAMPLE_TRACKS } from './sampleLibrary';

const ANALYSED_BEAT_COUNT = 128;

/** Synthesizes a sample track for the real tempo detector, and decodes any other URI. */
export const sampleDecoder: AudioDecoder = {
  async decodeFile(uri, sampleRate) {
    const track = SAMPLE_TRACKS.find((sampleTrack) => sampleTrack.uri === uri);
    if (track) return [synthesizeLoop({ ...track, beatCount: ANALYSED_BEAT_COUNT, sampleRate })];
    const buffer = await decodeAudioData(uri, sampleRate);
    return [buffer.getChannelData(0)];
  },
};
