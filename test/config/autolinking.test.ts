import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/checkBundles';
import { runAutolinking } from './expoTools';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

const getKotlinPath = ({ projects: [{ sourceDir, modules }] }) =>
  `${path.join(sourceDir, 'src/main/java', ...modules[0].classifier.split('.'))}.kt`;

const getSwiftPath = ({ pods, modules }) =>
  path.join(pods[0].podspecDir, `${modules[0].class}.swift`);

describe.each([
  ['android', 'android', getKotlinPath],
  ['apple', 'ios', getSwiftPath],
])('%s', (platform, sourceDirectoryName, getClassPath) => {
  const localModuleNames = readdirSync(MODULES_DIRECTORY).filter((name) =>
    existsSync(path.join(MODULES_DIRECTORY, name, sourceDirectoryName)),
  );
  let linkedModules;

  beforeAll(() => {
    linkedModules = runAutolinking(PROJECT_DIRECTORY, 'resolve', platform).modules;
  });

  test.each(localModuleNames)('links modules/%s to a class that has a source file', (name) => {
    const linkedModule = linkedModules.find(({ packageName }) => packageName === name);

    expect(linkedModule).toBeDefined();
    expect(existsSync(getClassPath(linkedModule))).toBe(true);
  });
});
