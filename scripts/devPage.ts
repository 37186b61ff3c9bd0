import type { TFunction } from 'i18next';
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { createLocalization } from '../utils/localization';

/** The first request builds the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const STOP_PRESS_MS = 1500;

interface DevPageOptions extends BrowserContextOptions {
  /** The data to store before launch, by store name. */
  storedData?: Record<string, unknown>;
}

/** The dev entry in a browser page, with the actions that tests and screenshots share. */
export class DevPage {
  /** Every console error and uncaught exception so far. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errors.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    url: string,
    { storedData = {}, locale = 'en-GB', ...options }: DevPageOptions,
  ): Promise<DevPage> {
    const localStorage = Object.entries(storedData).map(([name, data]) => ({
      name: `footfall.${name}`,
      value: JSON.stringify({ version: 1, data }),
    }));
    const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
    const page = await browser.newPage({ locale, storageState, ...options });
    const devPage = new DevPage(page, createLocalization().getFixedT(locale));
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    return devPage;
  }

  getText(text: string): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressText(text: string): Promise<void> {
    await this.getText(text).click();
  }

  async pressLabel(label: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
  }

  /** Selects options in the control panel, each given as "Row label: option". */
  async setStandIns(...optionLabels: string[]): Promise<void> {
    for (const label of ['Stand-ins', ...optionLabels, 'Stand-ins']) await this.pressLabel(label);
  }

  async waitForDistance(distanceKm: number): Promise<void> {
    const readout = this.page.locator(`[aria-label^="${this.t('run.distance')}: "]`);
    const readDistanceKm = async (): Promise<number> =>
      parseFloat((await readout.innerText()).replace(',', '.'));
    while ((await readDistanceKm()) < distanceKm) await this.page.waitForTimeout(100);
  }

  async holdStop(): Promise<void> {
    await this.page.getByLabel(this.t('workout.holdToStop')).click({ delay: STOP_PRESS_MS });
  }

  /** Drags from `startFraction` of the width of `target` to `endX` in the window. */
  async dragHorizontally(target: Locator, startFraction: number, endX: number): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error('target must be visible');
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width * startFraction, y);
    await this.page.mouse.down();
    await this.page.mouse.move(endX, y, { steps: 20 });
    await this.page.mouse.up();
  }
}
