import { DEFAULT_SETTINGS } from '../../domain/settings';
import { launchChromium } from '../../scripts/chromium';
import { DevPage } from '../../scripts/devPage';
import { startDevServer } from '../../scripts/devServer';
import { createRunFixture } from '../support/fixtures';

const BUNDLE_TIMEOUT_MS = 600_000;
const VIEWPORT = { width: 375, height: 667 };

let browser;
let server;
let app;

const openApp = () =>
  DevPage.open(browser, server.url, {
    viewport: VIEWPORT,
    storedData: {
      settings: { ...DEFAULT_SETTINGS, onboardingCompleted: true },
      runs: [createRunFixture()],
    },
  });

async function startWorkoutWithPlaylist() {
  await app.pressText('Choose music');
  await app.pressText('Tempo Tuesday');
  await app.pressText('Start Workout');
}

const measureOverflows = () =>
  app.page.evaluate(() =>
    Array.from(document.querySelectorAll('div'))
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  );

beforeAll(async () => {
  browser = await launchChromium();
  server = await startDevServer();
  await (await openApp()).page.close();
}, BUNDLE_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

beforeEach(async () => {
  app = await openApp();
});

afterEach(async () => {
  await app.page.close();
  expect(app.errors).toEqual([]);
});

test.each([
  [0, '120'],
  [VIEWPORT.width - 1, '200'],
])('dragging the slider to x = %d stops at %s', async (endX, expectedText) => {
  await app.dragHorizontally(app.page.getByRole('slider'), 0.68, endX);
  expect(await app.page.getByLabel(/^Target cadence/).innerText()).toContain(expectedText);
});

test('swiping the only run away leaves No runs yet', async () => {
  await app.pressLabel('History');
  await app.dragHorizontally(app.page.getByRole('button', { name: '5.00 km' }), 0.9, 30);
  await app.getText('No runs yet').waitFor();
  expect(await app.page.evaluate(() => localStorage.getItem('footfall.runs'))).toBe(
    '{"version":1,"data":[]}',
  );
});

test('a full run with downloaded tracks makes no request', async () => {
  await app.getText('Choose music').waitFor();
  await app.page.waitForLoadState('networkidle');
  const urls = [];
  app.page.on('request', (request) => urls.push(request.url()));
  app.page.on('websocket', (socket) => urls.push(socket.url()));

  await startWorkoutWithPlaylist();
  await app.setStandIns('Clock speed: 60');
  await app.waitForDistance(1.1);
  await app.holdStop();
  await app.getText('Run Summary').waitFor();

  expect(urls).toEqual([]);
});

test('a sample track is analysed and stretched to the target', async () => {
  await startWorkoutWithPlaylist();
  await app.getText('160 BPM · Detected').waitFor();
  expect(await app.page.getByText(/^×/).innerText()).toBe('×1.09');
});

test('Active Workout does not scroll at 375 × 667', async () => {
  await startWorkoutWithPlaylist();
  await app.getText('160 BPM · Detected').waitFor();
  // The status bar of that phone takes 20 points.
  await app.page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - 20 });
  expect(await measureOverflows()).toEqual([0]);
});
