import * as fc from 'fast-check';
import { createRunFixture } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { encodeStoredValue, launchTestApp } from '../support/testApp';

const RUNS_KEY = 'footfall.runs';
const RUN = createRunFixture();
const OTHER_RUN = createRunFixture({ id: 'other' });

const getErrors = (app) =>
  app.services.notices.get().map(({ storeName, error }) => [storeName, error]);
const getRunIds = (app) => [...app.services.storage.runs.get().keys()];
const getBackups = (app) =>
  [...app.keyValueStore.values].filter(([key]) => key.includes('.backup.')).map(([, text]) => text);

describe('after a failed write', () => {
  let app;

  beforeEach(async () => {
    app = await launchTestApp();
    app.keyValueStore.shouldFailWrites = true;
    await app.services.storage.runs.putRecords([RUN]);
    app.keyValueStore.shouldFailWrites = false;
  });

  test('reports the error', () => {
    expect(getErrors(app)).toEqual([['runs', 'writeFailed']]);
  });

  test('keeps the value in memory', () => {
    expect(getRunIds(app)).toEqual([RUN.id]);
  });

  test('stores the value with the next write', async () => {
    await app.services.storage.runs.putRecords([OTHER_RUN]);
    expect(app.readStoredData('runs')).toEqual([RUN, OTHER_RUN]);
  });
});

test('reports a series of failed checkpoints once', async () => {
  const app = await launchTestApp();
  const listener = jest.fn();
  app.services.notices.subscribe(listener);
  app.keyValueStore.shouldFailWrites = true;
  await app.beginWorkout();
  await app.advanceSeconds(60);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('coalesces rapid updates into one write of the last value', async () => {
  const app = await launchTestApp();
  const setItem = jest.spyOn(app.keyValueStore, 'setItem');
  for (let targetBpm = 120; targetBpm <= 200; targetBpm++)
    app.services.updateSettings({ targetBpm });
  await flushPromises();
  expect([setItem.mock.calls.length, app.readStoredData('settings').targetBpm]).toEqual([1, 200]);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id"', []],
  ['a value with no version', JSON.stringify([RUN]), []],
  ['data of the wrong type', encodeStoredValue('runs'), []],
  ['an invalid record', encodeStoredValue([{ ...OTHER_RUN, distanceM: 'far' }, RUN]), [RUN.id]],
])('reading %s', (_name, text, expectedRunIds) => {
  let app;

  beforeEach(async () => {
    app = await launchTestApp({ storedValues: { [RUNS_KEY]: text } });
  });

  test('keeps the valid records', () => {
    expect(getRunIds(app)).toEqual(expectedRunIds);
  });

  test('copies the original to a backup key', () => {
    expect(getBackups(app)).toEqual([text]);
  });

  test('reports the error at the first launch only', async () => {
    expect(getErrors(app)).toEqual([['runs', 'invalid']]);
    expect(getErrors(await app.relaunch())).toEqual([]);
  });
});

describe.each([
  ['a newer version', encodeStoredValue([RUN], 2), 'newerVersion', () => {}],
  [
    'an unreadable key',
    encodeStoredValue([RUN]),
    'unreadable',
    (store) => store.unreadableKeys.add(RUNS_KEY),
  ],
  [
    'an invalid value that cannot be backed up',
    'invalid',
    'unreadable',
    (store) => (store.shouldFailWrites = true),
  ],
])('after reading %s', (_name, text, expectedError, breakStore) => {
  let app;

  beforeEach(async () => {
    app = await launchTestApp({
      settings: { analysisOn: false },
      storedValues: { [RUNS_KEY]: text },
      configureFakes: ({ keyValueStore }) => breakStore(keyValueStore),
    });
    app.keyValueStore.shouldFailWrites = false;
  });

  test(`reports ${expectedError}`, () => {
    expect(getErrors(app)).toEqual([['runs', expectedError]]);
  });

  test('never writes to the key', async () => {
    await app.services.storage.runs.putRecords([OTHER_RUN]);
    expect(app.keyValueStore.values.get(RUNS_KEY)).toBe(text);
  });
});

test('keeps the valid settings beside an invalid one', async () => {
  const app = await launchTestApp({ settings: { targetBpm: 900, voiceIntervalM: 500 } });
  expect(app.services.storage.settings.get()).toMatchObject({
    targetBpm: 175,
    voiceIntervalM: 500,
  });
});

test('launches with any stored text, and never destroys it', async () => {
  const storeNames = [
    'settings',
    'queue',
    'songBpms',
    'runs',
    'checkpoints',
    'importedTracks',
    'analysisResults',
    'runDetail.a',
  ];
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.jsonValue().map((data) => encodeStoredValue(data)),
    fc
      .array(fc.oneof(fc.object(), fc.array(fc.jsonValue())))
      .map((data) => encodeStoredValue(data)),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...storeNames), textArbitrary, async (storeName, text) => {
      const app = await launchTestApp({
        settings: { analysisOn: false },
        storedValues: { [`footfall.${storeName}`]: text },
      });
      await app.services.storage.getRunDetailStore('a').load();
      expect([...app.keyValueStore.values.values()]).toContain(text);
    }),
    { seed: 8, numRuns: 400 },
  );
});
