import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createFilePicker } from '../../../adapters/files/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const picker = createFilePicker();

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('requests several MP3, M4A, FLAC or WAV files, and a cache copy only on iOS', async () => {
  await picker.pickAudioFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: expect.arrayContaining(['audio/mpeg', 'audio/x-m4a', 'audio/flac', 'audio/x-wav']),
    multiple: true,
    copyToCacheDirectory: Platform.select({ ios: true, android: false }),
    base64: false,
  });
});

test('requests one text file, including CSV that is typed as Excel', async () => {
  await picker.pickTextFile();

  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({
    type: expect.arrayContaining(['text/*', 'application/vnd.ms-excel']),
    multiple: false,
  });
});

test('returns each audio file, with size 0 when the provider reports none', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [
      { name: 'a.mp3', uri: 'file:///cache/1.mp3', size: 4096, mimeType: 'audio/mpeg' },
      { name: 'b.flac', uri: 'content://documents/2', size: null },
    ],
  });

  expect(await picker.pickAudioFiles()).toEqual([
    { name: 'a.mp3', uri: 'file:///cache/1.mp3', sizeBytes: 4096 },
    { name: 'b.flac', uri: 'content://documents/2', sizeBytes: 0 },
  ]);
});

test('returns the text file', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'bpm.csv', uri: 'file:///cache/3.csv', size: 80 }],
  });

  expect(await picker.pickTextFile()).toEqual({
    name: 'bpm.csv',
    uri: 'file:///cache/3.csv',
    sizeBytes: 80,
  });
});

test('returns no file when the picker is cancelled', async () => {
  expect(await picker.pickAudioFiles()).toEqual([]);
  expect(await picker.pickTextFile()).toBeNull();
});
