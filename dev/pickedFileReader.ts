import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { decodeAudioData } from 'react-native-audio-api';
import type { FileReader } from './fakes/fakeFiles';

/** Reads a picked file through its local URI. Tags are not read, so titles come from file names. */
export const pickedFileReader: FileReader = {
  readText: async ({ uri }) => (await fetch(uri)).text(),
  async readAudioInfo({ uri }) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    const hash = await digest(CryptoDigestAlgorithm.SHA1, new Uint8Array(bytes));
    const { duration } = await decodeAudioData(bytes);
    const contentHash = new Uint32Array(hash).join('-');
    return { contentHash, title: null, artist: null, durationS: duration, isProtected: false };
  },
};
