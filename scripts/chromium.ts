import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Without these, Chromium contacts its own services at every start. */
const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

/** Launches, headless, the executable at CHROMIUM_PATH or else the Chromium found on PATH. */
export async function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findExecutablePath(),
    args: [...OFFLINE_ARGUMENTS, ...extraArguments],
  });
}

function findExecutablePath(): string {
  const configuredPath = String(process.env.CHROMIUM_PATH ?? '');
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(
    `Chromium was not found (tried ${candidates.join(', ')}). ` +
      'Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}
