import { screen } from '@testing-library/react-native';
import { createAudioFileFixture, createTextFileFixture, PAIRED_WATCH } from '../support/fixtures';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function exerciseEveryFeature(app) {
  const { bpmListImport, fileImport, songBpmService } = app.services;
  app.filePicker.selection = [createAudioFileFixture('song.mp3')];
  await fileImport.importAudioFiles();
  app.filePicker.selection = [createTextFileFixture('Title,Artist,BPM\nTowpath,Low Orbit,88')];
  await bpmListImport.chooseList();
  await bpmListImport.saveMatches(false);
  await app.saveBpm('second-wind', 150);
  await songBpmService.deleteBpm('first-light');
  await app.queueTracks(['second-wind']);
  await app.recordRun(100);
}

async function openEraseDialog() {
  const app = await renderApp({
    settings: PAIRED_WATCH,
    storedValues: { 'footfall.runs': 'invalid', 'footfall.runDetail.orphan': '{}' },
    prepareApp: exerciseEveryFeature,
  });
  await openTab('Settings');
  await pressButton('Erase all data');
  return app;
}

test('leaves no key and no file after every feature was used', async () => {
  const app = await openEraseDialog();

  await pressButton('Erase');

  expect([...app.keyValueStore.values.keys(), ...app.fileStore.files.keys()]).toEqual([]);
});

test('returns to the first launch', async () => {
  await openEraseDialog();

  await pressButton('Erase');
  await pressButton('Continue');
  await openTab('History');

  expect(screen.getByText('No runs yet')).toBeOnTheScreen();
});

test('erases nothing on Cancel', async () => {
  const app = await openEraseDialog();

  await pressButton('Cancel');

  expect([app.keyValueStore.values.size, app.fileStore.files.size]).toEqual([10, 1]);
});

test('says so when data could not be erased', async () => {
  const app = await openEraseDialog();
  app.keyValueStore.shouldFailWrites = true;

  await pressButton('Erase');

  expect(screen.getByText('Some data could not be erased. Try again.')).toBeOnTheScreen();
});
