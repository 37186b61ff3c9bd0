import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFileStore } from '../../../adapters/files/fileStore';
import { loadAudioFilesModule } from '../../../modules/audio-files/audioFilesModule';

jest.mock('../../../modules/audio-files/audioFilesModule');

const PICKED_URI = 'file:///mock/cache/DocumentPicker/1.mp3';
const STORED_URI = 'file:///mock/document/imported-audio/ab12.mp3';
const METADATA = {
  title: 'Tempo',
  artist: 'Ada',
  durationS: 200,
  isPlayable: true,
  isProtected: false,
};

let audioFiles;
let store;

function createPickedFile(uri = PICKED_URI, content = 'audio') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return { name: 'tempo.mp3', uri, sizeBytes: content.length };
}

function readInfo(metadata) {
  audioFiles.readMetadata.mockResolvedValue({ ...METADATA, ...metadata });
  return store.readAudioInfo(createPickedFile());
}

beforeEach(() => {
  audioFiles = {
    readMetadata: jest.fn(),
    calculateSha256: jest.fn(async () => 'ab12'),
    excludeFromBackup: jest.fn(async () => {}),
  };
  loadAudioFilesModule.mockReturnValue(audioFiles);
  store = createFileStore();
});

afterEach(() => store.deleteAllFiles());

test('reads text', async () => {
  expect(await store.readText(createPickedFile(PICKED_URI, 'Café;87,5'))).toBe('Café;87,5');
});

describe('readAudioInfo', () => {
  test('returns the tags, duration and hash', async () => {
    expect(await readInfo({})).toEqual({
      contentHash: 'ab12',
      title: 'Tempo',
      artist: 'Ada',
      durationS: 200,
      isProtected: false,
    });
    expect(audioFiles.readMetadata).toHaveBeenCalledWith(PICKED_URI);
    expect(audioFiles.calculateSha256).toHaveBeenCalledWith(PICKED_URI);
  });

  test('returns null for a blank or missing tag', async () => {
    expect(await readInfo({ title: '  ', artist: undefined })).toMatchObject({
      title: null,
      artist: null,
    });
  });

  test('reports a protected file although it is not playable', async () => {
    expect(await readInfo({ isPlayable: false, isProtected: true })).toMatchObject({
      isProtected: true,
    });
  });

  test.each([{ isPlayable: false }, { durationS: 0 }])(
    'rejects a file with %j',
    async (metadata) => {
      await expect(readInfo(metadata)).rejects.toThrow('File tempo.mp3 contains no playable audio');
    },
  );
});

describe('storeFile', () => {
  test('copies the file to the location that getFileUri returns', async () => {
    await store.storeFile(createPickedFile(), 'ab12.mp3');

    expect(store.getFileUri('ab12.mp3')).toBe(STORED_URI);
    expect(await new File(STORED_URI).text()).toBe('audio');
  });

  test('replaces a file that an interrupted import left behind', async () => {
    createPickedFile(STORED_URI, 'au');

    await store.storeFile(createPickedFile(), 'ab12.mp3');

    expect(await new File(STORED_URI).text()).toBe('audio');
  });

  test('excludes the directory from backups on iOS', async () => {
    await store.storeFile(createPickedFile(), 'ab12.mp3');

    expect(audioFiles.excludeFromBackup.mock.calls).toEqual(
      Platform.select({ ios: [['file:///mock/document/imported-audio']], android: [] }),
    );
  });

  test('deletes the partial copy when copying fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
      destination.write('au');
      throw new Error('No space left on device');
    });

    await expect(store.storeFile(createPickedFile(), 'ab12.mp3')).rejects.toThrow('No space left');
    expect(new File(STORED_URI).exists).toBe(false);
  });
});

describe('releasePickedFile', () => {
  test("deletes the picker's copy", async () => {
    await store.releasePickedFile(createPickedFile());

    expect(new File(PICKED_URI).exists).toBe(false);
  });

  test("keeps the runner's original", async () => {
    await store.releasePickedFile(createPickedFile('file:///mock/document/Music/1.mp3'));

    expect(new File('file:///mock/document/Music/1.mp3').exists).toBe(true);
  });

  test('resolves when deletion fails', async () => {
    const pickedFile = createPickedFile();
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Permission denied');
    });

    await expect(store.releasePickedFile(pickedFile)).resolves.toBeUndefined();
  });
});

test('deleteFile deletes a stored file and accepts a missing one', async () => {
  await store.storeFile(createPickedFile(), 'ab12.mp3');

  await store.deleteFile('ab12.mp3');
  await store.deleteFile('ab12.mp3');

  expect(new File(STORED_URI).exists).toBe(false);
});

test('deleteAllFiles deletes stored files and temporary copies', async () => {
  await store.storeFile(createPickedFile(), 'ab12.mp3');

  await store.deleteAllFiles();

  expect(new File(STORED_URI).exists).toBe(false);
  expect(new File(PICKED_URI).exists).toBe(false);
});
