import { createImportedTrack } from '../../domain/importedTrack';

const UNTAGGED_INFO = { contentHash: 'abc', title: ' ', artist: null, durationS: 100 };

test('prefers the tags to the file name', () => {
  expect(
    createImportedTrack('x - y.mp3', { ...UNTAGGED_INFO, title: 'Run', artist: 'Ana' }),
  ).toMatchObject({ title: 'Run', artist: 'Ana' });
});

test.each([
  ['Run.mp3', 'Run', ''],
  ['Ana - Run - Live.FLAC', 'Run - Live', 'Ana'],
  ['07 - Run.m4a', 'Run', ''],
  ['07. Ana - Run.wav', 'Run', 'Ana'],
  ['99 Steps.mp3', '99 Steps', ''],
])('reads the title and artist of untagged "%s"', (name, title, artist) => {
  expect(createImportedTrack(name, UNTAGGED_INFO)).toMatchObject({ title, artist });
});

test('keeps only the extension of the name in fileName', () => {
  expect(createImportedTrack('../a.b.MP3', UNTAGGED_INFO).fileName).toBe('abc.mp3');
});
