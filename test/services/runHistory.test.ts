import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

async function launchWithSavedRun() {
  const app = await launchTestApp();
  await app.recordRun(400);
  const [run] = app.readStoredData('runs');
  return { app, run, detailName: `runDetail.${run.id}` };
}

test('stores the detail after the run, under its own key', async () => {
  const { app, detailName } = await launchWithSavedRun();
  expect([...app.keyValueStore.values.keys()].slice(-2)).toEqual([
    'footfall.runs',
    `footfall.${detailName}`,
  ]);
});

test('never stores a coordinate', async () => {
  const app = await launchTestApp();
  const setItem = jest.spyOn(app.keyValueStore, 'setItem');
  await app.recordRun(100);
  expect(setItem.mock.calls.join()).not.toMatch(/latitude|longitude|[:,[]-(30|29\.9)/);
});

test('deletes the detail with its run', async () => {
  const { app, run, detailName } = await launchWithSavedRun();
  await app.services.history.deleteRun(run);
  expect([app.readStoredData('runs'), app.readStoredData(detailName)]).toEqual([[], undefined]);
});

test('restores the run and its detail on undo', async () => {
  const { app: savingApp, run } = await launchWithSavedRun();
  const app = await savingApp.relaunch();
  await app.services.history.deleteRun(run);
  app.services.notices.get()[0].undo();
  await flushPromises();
  expect(app.keyValueStore.values).toEqual(savingApp.keyValueStore.values);
});

test('deletes the detail when a failed deletion is retried', async () => {
  const { app, run, detailName } = await launchWithSavedRun();
  app.keyValueStore.shouldFailWrites = true;
  await app.services.history.deleteRun(run);
  app.keyValueStore.shouldFailWrites = false;
  await app.services.storage.retryFailedWrites();
  expect([app.readStoredData('runs'), app.readStoredData(detailName)]).toEqual([[], undefined]);
});
