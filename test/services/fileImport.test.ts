import { createAudioFileFixture } from '../support/fixtures';
import { launchTestApp } from '../support/testApp';

const SONG_FILE = createAudioFileFixture('song.mp3', { title: 'Hill Repeats', artist: 'Ana' });

async function importFiles(files) {
  const app = await launchTestApp({ permissions: { music: 'denied' } });
  app.filePicker.selection = files;
  await app.services.fileImport.importAudioFiles();
  return app;
}

test('lists an imported file without the music permission', async () => {
  const app = await importFiles([SONG_FILE]);
  expect(app.services.library.listSongs('')).toMatchObject([
    { title: 'Hill Repeats', artist: 'Ana', isDownloaded: true },
  ]);
});

test('gives one track for the same content under two names', async () => {
  const app = await importFiles([SONG_FILE, { ...SONG_FILE, name: 'copy.mp3' }]);
  expect([app.services.library.listSongs('').length, app.fileStore.files.size]).toEqual([1, 1]);
});

test.each([
  ['empty', { ...createAudioFileFixture('bad.wav'), sizeBytes: 0, audioInfo: undefined }],
  ['corrupt', { ...createAudioFileFixture('bad.flac'), audioInfo: undefined }],
  ['corrupt', createAudioFileFixture('bad.mp3', { durationS: NaN })],
  ['protected', createAudioFileFixture('bad.m4a', { isProtected: true })],
  ['protected', createAudioFileFixture('bad.m4p')],
  ['unsupported', createAudioFileFixture('bad.pdf')],
])('names a file that is %s, and imports the rest', async (reason, file) => {
  const app = await importFiles([file, SONG_FILE]);
  expect(app.services.notices.get()).toMatchObject([
    { addedCount: 1, failures: [{ fileName: file.name, reason }] },
  ]);
});

test('lists no track whose file could not be copied', async () => {
  const app = await importFiles([]);
  jest.spyOn(app.fileStore, 'storeFile').mockRejectedValue(new Error('no space left'));
  app.filePicker.selection = [SONG_FILE];
  await app.services.fileImport.importAudioFiles();
  expect(app.services.library.listSongs('')).toEqual([]);
});

test('shows no notice when the picker is cancelled', async () => {
  const app = await importFiles([]);
  expect(app.services.notices.get()).toEqual([]);
});

test('removes the file, the BPM and the queue entry with the track', async () => {
  const app = await importFiles([SONG_FILE]);
  const [{ id }] = app.services.library.listSongs('');
  await app.saveBpm(id, 150);
  await app.queueTracks([id]);
  await app.services.fileImport.removeImportedTrack(id);
  expect(app.fileStore.files.size).toBe(0);
  expect([...app.keyValueStore.values.values()].join()).not.toContain(id);
});
