import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/checkBundles';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'modules', 'plugins'];

function runExpoTool(directory, toolName, options) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...options], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the project to `directory` and generates android/ and ios/ there. */
export function runPrebuild(directory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoTool(directory, 'cli', ['prebuild', '--no-install']);
}

export function runAutolinking(directory, command, platform) {
  const options = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoTool(directory, 'autolinking', options));
}
