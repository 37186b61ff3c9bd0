import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { Linter } from 'eslint';

import { PROJECT_DIRECTORY } from '../../scripts/checkBundles';

const ESLINT_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/eslint');
const EXPECTED_MESSAGE = 'App code must not use network APIs';

/** Returns the `no-restricted-*` rules that eslint.config.js applies to `filePath`. */
function readRestrictionRules(filePath) {
  const output = execFileSync(ESLINT_PATH, ['--print-config', filePath], {
    cwd: PROJECT_DIRECTORY,
  });
  const rules = Object.entries(JSON.parse(output).rules);
  return Object.fromEntries(rules.filter(([name]) => name.startsWith('no-restricted-')));
}

describe.each([
  'index.ts',
  'adapters/example.ts',
  'domain/example.ts',
  'screens/Example.tsx',
  'services/example.ts',
  'storage/example.ts',
])('%s', (filePath) => {
  let rules;
  const lintCode = (code) => new Linter().verify(code, { rules }).map(({ message }) => message);

  beforeAll(() => {
    rules = readRestrictionRules(filePath);
  });

  test.each([
    'fetch(url);',
    'globalThis.fetch(url);',
    'new XMLHttpRequest();',
    'new WebSocket(url);',
    'navigator.sendBeacon(url);',
    'File.downloadFileAsync(url, file);',
    "import { fetch } from 'expo/fetch';",
  ])('rejects %s', (code) => {
    expect(lintCode(code)).toContainEqual(expect.stringContaining(EXPECTED_MESSAGE));
  });

  test('accepts code that uses no network API', () => {
    expect(lintCode('store.getItem(key);')).toEqual([]);
  });
});
