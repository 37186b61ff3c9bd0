import { generateRuns } from '../../dev/generatedData';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import type { DevPage } from '../devPage';

type Capture = (name: string) => Promise<void>;

export interface Tour {
  storedData?: Record<string, unknown>;
  visitScreens: (app: DevPage, capture: Capture) => Promise<void>;
}

const LONG_TITLE =
  'A Very Long Song Title That Goes On and On, Recorded Live at the Old Harbour Hall on a Rainy Night (Remastered Edition)';
const BPM_LIST =
  'Title,Artist,BPM\nSecond Wind,Zoe Marchand,150\nLong Way Home,Low Orbit,81\nElsewhere,Nobody,120\nTowpath,Low Orbit,fast';

async function scrollDown(app: DevPage, distance: number): Promise<void> {
  await app.page.mouse.move(10, 200);
  await app.page.mouse.wheel(0, distance);
}

async function pickFile(
  app: DevPage,
  buttonLabel: string,
  name: string,
  text: string,
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressLabel(buttonLabel),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

const firstLaunch: Tour = {
  async visitScreens(app, capture) {
    const { t } = app;
    await app.getText(t('onboarding.continue')).waitFor();
    await capture('onboarding');
    await app.setStandIns('Music: denied', 'Location: denied');
    await app.pressText(t('onboarding.continue'));
    await capture('onboarding-denied');
    await app.pressText(t('onboarding.finish'));
    await capture('dashboard-denied');
    await app.pressLabel(t('tabs.history'));
    await capture('history-empty');
    await app.pressLabel(t('tabs.progress'));
    await capture('progress-empty');
    await app.pressLabel(t('tabs.dashboard'));
    await app.setStandIns('Music: no subscription');
    await app.pressText(t('dashboard.chooseMusic'));
    await capture('picker-no-subscription');
    await pickFile(app, t('picker.importFiles'), 'Broken song.mp3', 'not audio');
    await capture('picker-import-error');
    await app.pressLabel(t('common.dismiss'));
    await app.pressText(t('dashboard.startMetronomeOnly'));
    await app.getText(t('workout.source.none')).waitFor();
    await capture('workout-no-source');
    await app.holdStop();
    await capture('summary-too-short');
  },
};

const run: Tour = {
  storedData: {
    // Headless Chromium has no voice.
    settings: { ...DEFAULT_SETTINGS, onboardingCompleted: true, voiceOn: false },
    runs: generateRuns(160, Date.now()),
  },
  async visitScreens(app, capture) {
    const { t } = app;
    await app.pressText(t('dashboard.chooseMusic'));
    await capture('picker-playlists');
    await app.pressText(t('picker.songs'));
    await capture('picker-songs');
    await app.pressText(t('picker.playlists'));
    await app.pressText('Tempo Tuesday');
    await capture('dashboard');
    await app.pressText(t('dashboard.start'));
    await app.setStandIns('Cadence: 170', 'Clock speed: 60');
    await app.waitForDistance(0.7);
    await app.setStandIns('Cadence: 174', 'Speed (m/s): 3.3');
    await app.waitForDistance(2.2);
    await app.setStandIns('Clock speed: 1');
    await capture('workout');
    await app.pressLabel(t('workout.sound'));
    await capture('workout-sound');
    await app.pressLabel(t('common.close'));
    await app.setStandIns('Audio event: headphonesDisconnected');
    await capture('workout-headphones');
    await app.pressLabel(t('workout.pause'));
    await app.pressLabel(t('workout.lock'));
    await capture('workout-paused-locked');
    await app.page.reload();
    await app.getText(t('recovery.title')).waitFor();
    await capture('recovery');
    await app.pressLabel(t('workout.resume'));
    await app.holdStop();
    await capture('summary');
    await app.pressText(t('common.discard'));
    await capture('summary-discard');
    await app.pressText(t('common.cancel'));
    await app.pressText(t('common.save'));
    await app.pressLabel(t('tabs.history'));
    await capture('history');
    await app.page
      .getByRole('button', { name: t('units.perKm') })
      .first()
      .click();
    await capture('run-detail');
    await scrollDown(app, 560);
    await capture('run-detail-charts');
    await app.pressLabel(t('tabs.progress'));
    await capture('progress-week');
    await app.pressText(t('progress.range.year'));
    await capture('progress');
    await app.pressText(t('progress.range.month'));
    await scrollDown(app, 700);
    await capture('progress-month');
    await scrollDown(app, 2000);
    await capture('progress-calendar');
  },
};

const settings: Tour = {
  storedData: {
    settings: { ...DEFAULT_SETTINGS, onboardingCompleted: true, analysisOn: false, targetBpm: 190 },
    runs: generateRuns(1, Date.now()),
    songBpms: [
      ['out-of-range', LONG_TITLE, 'Signal Hill', 165, 'manual', null, '2027-01-04T07:30:00Z'],
    ],
    queue: {
      sourceType: 'songs',
      sourceId: '',
      title: LONG_TITLE,
      trackIds: ['out-of-range'],
      index: 0,
    },
  },
  async visitScreens(app, capture) {
    const { t } = app;
    await app.pressLabel(t('tabs.progress'));
    await capture('progress-one-run');
    await app.pressLabel(t('tabs.dashboard'));
    await capture('dashboard-high-target');
    await app.pressText(t('dashboard.chooseMusic'));
    await app.pressText(t('picker.songs'));
    await capture('picker-analysis-stopped');
    await app.pressLabel(t('picker.editBpm', { title: 'Long Way Home' }));
    await app.page.getByLabel(t('editor.field')).fill('300');
    await app.pressText(t('common.save'));
    await capture('editor-error');
    await app.page.getByLabel(t('editor.field')).fill('88');
    await capture('editor');
    await app.pressText(t('common.save'));
    await app.pressLabel(t('common.back'));
    await app.pressLabel(t('tabs.settings'));
    await capture('settings');
    await scrollDown(app, 520);
    await capture('settings-middle');
    await scrollDown(app, 3000);
    await capture('settings-end');
    await app.setStandIns('Watch broadcast: on');
    await app.pressText(t('watch.notPaired'));
    await app.pressText(t('watch.scan'));
    await app.getText('Stand-in watch').waitFor();
    await capture('watch-scan');
    await app.pressText('Stand-in watch');
    await capture('watch-paired');
    await app.pressLabel(t('common.back'));
    await app.pressText(t('bpmImport.rowHint'));
    await capture('bpm-import');
    await pickFile(app, t('bpmImport.choose'), 'playlist.csv', BPM_LIST);
    await app.pressText(t('bpmImport.section.conflicting', { total: 1 }));
    await capture('bpm-import-review');
    await app.pressText(t('bpmImport.save', { count: 1 }));
    await capture('bpm-list');
    await app.pressLabel(t('common.dismiss'));
    for (const name of ['privacy', 'licences'] as const) {
      await app.pressLabel(t('common.back'));
      await app.pressText(t(`about.${name}Title`));
      await capture(name);
    }
    await app.pressLabel(t('tabs.dashboard'));
    await app.pressText(t('dashboard.start'));
    await app.getText(t('workout.rateIgnoredStreaming')).waitFor();
    await capture('workout-watch-streaming');
  },
};

export const TOURS = { firstLaunch, run, settings };
