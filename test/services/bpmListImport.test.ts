import { createTextFileFixture } from '../support/fixtures';
import { launchTestApp } from '../support/testApp';

const LIST_FILE = createTextFileFixture(
  'Track Name;Artist Name(s);Tempo\nSECOND WIND;Zoe Marchand;149,5',
);

const getEntry = (app) => app.services.storage.songBpms.get().get('second-wind');

async function chooseList(app, file = LIST_FILE) {
  app.filePicker.selection = [file];
  await app.services.bpmListImport.chooseList();
}

test('stores nothing before the review is confirmed', async () => {
  const app = await launchTestApp();
  await chooseList(app);
  expect([app.services.bpmListImport.state.get().step, getEntry(app)]).toEqual([
    'review',
    undefined,
  ]);
});

test('stores a match with the origin "list"', async () => {
  const app = await launchTestApp();
  await chooseList(app);
  await app.services.bpmListImport.saveMatches(false);
  expect(getEntry(app)).toMatchObject({ bpm: 149.5, origin: 'list' });
});

test.each([
  ['manual', false, 140],
  ['manual', true, 149.5],
  ['analysis', true, 140],
  ['list', false, 149.5],
])(
  'a stored %s BPM of 140, with shouldReplaceEnteredBpms %s, becomes %d',
  async (origin, shouldReplace, expectedBpm) => {
    const app = await launchTestApp();
    await app.saveBpm('second-wind', 140, { origin });
    await chooseList(app);
    await app.services.bpmListImport.saveMatches(shouldReplace);
    expect(getEntry(app).bpm).toBe(expectedBpm);
  },
);

test('refuses a file over 20 MB without reading it', async () => {
  const app = await launchTestApp();
  const readText = jest.spyOn(app.fileStore, 'readText');
  await chooseList(app, { ...LIST_FILE, sizeBytes: 21_000_000 });
  expect(app.services.bpmListImport.state.get()).toMatchObject({ error: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const app = await launchTestApp();
  jest.spyOn(app.fileStore, 'readText').mockRejectedValue(new Error('invalid encoding'));
  await chooseList(app);
  expect(app.services.bpmListImport.state.get()).toEqual({
    step: 'failed',
    fileName: 'list.csv',
    error: 'unreadable',
  });
});

test('keeps a BPM that was entered while the review was open', async () => {
  const app = await launchTestApp();
  await chooseList(app);
  await app.saveBpm('second-wind', 140);
  await app.services.bpmListImport.saveMatches(true);
  expect(getEntry(app).bpm).toBe(140);
});
