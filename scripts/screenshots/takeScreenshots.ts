// With no argument, writes the README's pictures. With an output directory, writes every screen and
// state at each size, in light and dark, in English and German.
import { join } from 'node:path';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { launchChromium } from '../chromium';
import { DevPage } from '../devPage';
import { startDevServer } from '../devServer';
import { TOURS, type Tour } from './tour';

const README_DIRECTORY = 'docs/screenshots';
const README_NAMES = {
  light: ['dashboard', 'picker-songs', 'summary'],
  dark: ['workout', 'progress'],
};
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LOCALES = ['en-GB', 'de-DE'];
const ANIMATION_TIME_MS = 700;
const HIDE_CONTROL_PANEL = '[data-testid="control-panel"] { display: none !important }';

interface Job {
  tour: Tour;
  options: BrowserContextOptions;
  /** Returns null for a picture that is not needed. */
  getPath: (name: string) => string | null;
}

function listReadmeJobs(): Job[] {
  return COLOR_SCHEMES.map((colorScheme) => ({
    tour: TOURS.run,
    options: { colorScheme, viewport: VIEWPORTS[1], deviceScaleFactor: 1.5 },
    getPath: (name) =>
      README_NAMES[colorScheme].includes(name) ? join(README_DIRECTORY, `${name}.png`) : null,
  }));
}

function listReviewJobs(outputDirectory: string, variantFilter = ''): Job[] {
  const variants = VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.flatMap((colorScheme) =>
      LOCALES.map((locale) => ({ viewport, colorScheme, locale })),
    ),
  );
  return variants.flatMap((options) => {
    const variantName = `${options.viewport.width}-${options.colorScheme}-${options.locale}`;
    const getPath = (name: string): string => join(outputDirectory, variantName, `${name}.png`);
    return new RegExp(variantFilter).test(variantName)
      ? Object.values(TOURS).map((tour) => ({ tour, options, getPath }))
      : [];
  });
}

async function runJob(
  browser: Browser,
  url: string,
  { tour, options, getPath }: Job,
): Promise<void> {
  const app = await DevPage.open(browser, url, { ...options, storedData: tour.storedData });
  await tour.visitScreens(app, async (name) => {
    const path = getPath(name);
    await app.page.waitForTimeout(ANIMATION_TIME_MS);
    if (app.errors.length > 0) throw new Error(`${name} logged errors: ${app.errors.join('\n')}`);
    if (path) await app.page.screenshot({ path, style: HIDE_CONTROL_PANEL });
  });
  await app.page.close();
}

async function main(): Promise<void> {
  const [outputDirectory, variantFilter] = process.argv.slice(2);
  const jobs = outputDirectory ? listReviewJobs(outputDirectory, variantFilter) : listReadmeJobs();
  const browser = await launchChromium();
  const server = await startDevServer();
  try {
    for (const job of jobs) await runJob(browser, server.url, job);
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();
