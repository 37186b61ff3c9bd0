import { decodeAudioData } from 'react-native-audio-api';

import { createAudioDecoder } from '../../../adapters/audio/audioDecoder';

jest.mock('react-native-audio-api', () => ({ decodeAudioData: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('decodes to sampleRate and returns each channel', async () => {
  const channels = [Float32Array.of(0.5), Float32Array.of(-0.25)];
  decodeAudioData.mockResolvedValue({
    numberOfChannels: 2,
    getChannelData: (index) => channels[index],
  });

  expect(await createAudioDecoder().decodeFile('file:///a%20b.mp3', 11_025)).toEqual(channels);
  expect(decodeAudioData).toHaveBeenCalledWith('file:///a%20b.mp3', 11_025);
});

test.each(['https://example.invalid/a.mp3', 'content://media/1'])('rejects %s', async (uri) => {
  await expect(createAudioDecoder().decodeFile(uri, 11_025)).rejects.toThrow('must be a file://');
  expect(decodeAudioData).not.toHaveBeenCalled();
});
