// Builds the release JavaScript bundle of each phone platform, prints its size, and fails if it
// contains development or test code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface Bundle {
  platform: string;
  byteCount: number;
  /** Relative to the project directory, with forward slashes. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const ENTRY_PATH = 'index.ts';
const FORBIDDEN_PATH_PATTERN = /^(dev|test)\//;
const BYTES_PER_MB = 1_000_000;

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'footfall-export-'));
  try {
    runExpoExport(outputDirectory);
    const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    return PLATFORMS.map((platform) => {
      const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
      const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
      const sourcePaths = sources.map((source) => source.replace(/^\//, ''));
      return { platform, byteCount: statSync(bundlePath).size, sourcePaths };
    });
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function runExpoExport(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = [...platformOptions, '--source-maps', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function findBundleErrors(sourcePaths: string[]): string[] {
  // Without this check, a change in the source map's path format would let every bundle pass.
  if (!sourcePaths.includes(ENTRY_PATH)) return [`the source map does not list ${ENTRY_PATH}`];
  return sourcePaths
    .filter((sourcePath) => FORBIDDEN_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `the bundle contains ${sourcePath}`);
}

function checkBundles(): void {
  for (const { platform, byteCount, sourcePaths } of exportBundles()) {
    const sizeMb = (byteCount / BYTES_PER_MB).toFixed(2);
    console.log(`${platform}: ${sizeMb} MB of Hermes bytecode, ${sourcePaths.length} modules`);
    for (const error of findBundleErrors(sourcePaths)) {
      console.error(`${platform}: ${error}`);
      process.exitCode = 1;
    }
  }
}

if (require.main === module) checkBundles();
