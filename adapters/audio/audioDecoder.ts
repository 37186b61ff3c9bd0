import { decodeAudioData } from 'react-native-audio-api';

import type { AudioDecoder } from '../../domain/audio';

export function createAudioDecoder(): AudioDecoder {
  return {
    async decodeFile(uri, sampleRate) {
      // decodeAudioData would request an http(s) URI from the network.
      if (!uri.startsWith('file://')) throw new Error(`uri must be a file:// URI, received ${uri}`);
      const buffer = await decodeAudioData(uri, sampleRate);
      return Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
        buffer.getChannelData(channelIndex),
      );
    },
  };
}
