import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../../app.json';
import { version } from '../../package.json';
import { PROJECT_DIRECTORY } from '../../scripts/checkBundles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

test('app.json and package.json have the same version', () => {
  expect(expo.version).toBe(version);
});

test('the icon has no alpha channel, as the App Store requires', () => {
  const bytes = readFileSync(path.join(PROJECT_DIRECTORY, expo.icon));

  expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
