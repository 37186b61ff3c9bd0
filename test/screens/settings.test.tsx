import { screen } from '@testing-library/react-native';
import { createTextFileFixture, PAIRED_WATCH } from '../support/fixtures';
import {
  moveSlider,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

test.each([
  ['voiceOn', false, () => toggleSwitch('Pace callouts')],
  ['voiceIntervalM', 5000, () => selectOption('5 km')],
  ['cadenceCueOn', true, () => toggleSwitch('Cadence cue')],
  ['duckLevel', 0.55, () => moveSlider('Volume while the coach speaks', 55)],
  ['metronomeVolume', 0.35, () => moveSlider('Click volume', 35)],
  ['metronomeSound', 'woodblock', () => selectOption('Wood')],
  ['clickOffsetMs', -40, () => moveSlider('Click timing', 210)],
])('stores %s', async (name, expectedValue, changeSetting) => {
  const app = await openSettings();
  await changeSetting();
  expect(app.readStoredData('settings')[name]).toBe(expectedValue);
});

test('plays an analysed song with the click to test the timing', async () => {
  const app = await openSettings({
    prepareApp: ({ saveBpm }) => saveBpm('first-light', 160, { origin: 'analysis', firstBeatS: 0 }),
  });
  await pressButton('Test with a song');
  expect([app.player.getAudibleRate(), app.clickEngine.bpm]).toEqual([1.09375, 175]);
});

test('switches the language', async () => {
  await openSettings();
  await selectOption('Deutsch');
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

test("follows the phone's language by default", async () => {
  await renderApp({ configureFakes: ({ system }) => (system.languageTags = ['it-IT', 'fr-CH']) });
  expect(screen.getByText('Démarrer la course')).toBeOnTheScreen();
});

test('switches to the dark appearance', async () => {
  await openSettings();
  await selectOption('Dark');
  expect(screen.getByText('Settings')).toHaveStyle({ color: '#FFFFFF' });
});

test('shows the version', async () => {
  await openSettings();
  expect(screen.getByText(/^Footfall version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('shows the text of a third-party licence', async () => {
  await openSettings();
  await pressButton(/^Licences/);
  await pressButton(/^@babel\/runtime/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe('watch', () => {
  test('pairs the device that is chosen from a scan', async () => {
    const app = await openSettings();
    app.watchClient.broadcast.isEmitting = true;
    await pressButton(/Not paired/);
    await pressButton('Scan for watches');
    await app.advanceSeconds(2);
    await pressButton(/Stand-in watch/);
    expect(app.readStoredData('settings')).toMatchObject(PAIRED_WATCH);
  });

  test('stops scanning on leaving the screen', async () => {
    const app = await openSettings();
    await pressButton(/Not paired/);
    await pressButton('Scan for watches');
    await openTab('Dashboard');
    expect(app.listHeldResources()).toEqual([]);
  });

  test('forgets the paired device', async () => {
    const app = await openSettings({ settings: PAIRED_WATCH });
    await pressButton(/Stand-in watch/);
    await pressButton('Forget');
    expect(app.readStoredData('settings').pairedWatchId).toBeNull();
  });

  test('says that Bluetooth is off', async () => {
    const app = await openSettings();
    app.watchClient.scanError = 'bluetoothOff';
    await pressButton(/Not paired/);
    await pressButton('Scan for watches');
    expect(screen.getByText('Bluetooth is off. Turn it on and scan again.')).toBeOnTheScreen();
  });
});

describe('song BPMs', () => {
  const prepareApp = (app) => app.saveBpm('second-wind', 140);

  async function chooseList(text) {
    const app = await openSettings({ prepareApp });
    app.filePicker.selection = [createTextFileFixture(text)];
    await pressButton(/Import BPMs/);
    await pressButton('Choose a file');
  }

  test('shows an edit in the list', async () => {
    await openSettings({ prepareApp });
    await pressButton(/Song BPMs/);
    await pressButton(/Second Wind/);
    await typeText('Beats per minute', '151');
    await pressButton('Save');
    expect(screen.getByText('151 BPM')).toBeOnTheScreen();
  });

  test('lists the rows that did not match before saving', async () => {
    await chooseList('Title,Artist,BPM\nTowpath,Low Orbit,88\nElsewhere,Nobody,120');
    await pressButton('Not in your library (1)');
    expect(screen.getByText('Elsewhere')).toBeOnTheScreen();
  });

  test('replaces an entered BPM only after the runner agrees', async () => {
    await chooseList('Title,Artist,BPM\nSecond Wind,Zoé Marchand,150');
    expect(screen.getByRole('button', { name: 'Save 0 BPMs' })).toBeDisabled();
    await toggleSwitch('Replace BPMs I entered');
    await pressButton('Save 1 BPM');
    expect(screen.getByText('150 BPM')).toBeOnTheScreen();
  });

  test('names the file and the cause when a list has no header', async () => {
    await chooseList('one,two\n1,2');
    expect(screen.getByText(/^list\.csv needs a header row/)).toBeOnTheScreen();
  });
});
