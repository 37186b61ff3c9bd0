import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { generateRuns, generateSongBpms, generateTracks } from '../../dev/generatedData';
import { createAppStorage } from '../../storage/appStorage';
import { createRunFixture } from '../support/fixtures';

const NOW_MS = Date.UTC(2027, 0, 4);

function openStorage(keyValueStore = new FakeKeyValueStore()) {
  const reportError = jest.fn();
  const storage = createAppStorage({ clock: new FakeClock(), keyValueStore }, reportError);
  return { keyValueStore, reportError, storage };
}

async function readRecords(keyValueStore, storeName) {
  const store = openStorage(keyValueStore).storage[storeName];
  await store.load();
  return [...store.get().values()];
}

test.each([
  ['5,000 runs', 'runs', () => generateRuns(5000, NOW_MS)],
  ['10,000 song BPMs', 'songBpms', () => generateSongBpms(generateTracks(10_000))],
])('reads back %s from one key', async (_name, storeName, generateRecords) => {
  const { keyValueStore, storage } = openStorage();
  const records = generateRecords();
  await storage[storeName].putRecords(records);
  expect(await readRecords(keyValueStore, storeName)).toEqual(records);
});

describe('a write of over 2,000,000 bytes', () => {
  // 700,000 characters, which take 2,100,000 bytes in UTF-8.
  const oversizedRun = createRunFixture({ id: '走'.repeat(700_000) });

  test('is reported', async () => {
    const { reportError, storage } = openStorage();
    await storage.runs.putRecords([oversizedRun]);
    expect(reportError.mock.calls).toEqual([['runs', 'tooLarge']]);
  });

  test('leaves the earlier value readable', async () => {
    const { keyValueStore, storage } = openStorage();
    await storage.runs.putRecords([createRunFixture()]);
    await storage.runs.putRecords([oversizedRun]);
    expect(await readRecords(keyValueStore, 'runs')).toEqual([createRunFixture()]);
  });
});

test('keeps the stored records when a write precedes the first read', async () => {
  const { keyValueStore, storage } = openStorage();
  await storage.runs.putRecords([createRunFixture({ id: 'first' })]);
  await openStorage(keyValueStore).storage.runs.putRecords([createRunFixture({ id: 'second' })]);
  expect(await readRecords(keyValueStore, 'runs')).toMatchObject([
    { id: 'first' },
    { id: 'second' },
  ]);
});

test('clearAll removes a key whose write is still pending', async () => {
  const { keyValueStore, storage } = openStorage();
  await storage.runs.load();
  await Promise.all([storage.runs.putRecords([createRunFixture()]), storage.clearAll()]);
  expect(keyValueStore.values.size).toBe(0);
});
