import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const HEADER = 't_s,latitude,longitude,accuracy_m,timer_running';

const directory = mkdtempSync(join(tmpdir(), 'replay-run-'));
const filePath = join(directory, 'run.csv');

afterAll(() => rmSync(directory, { recursive: true }));

const runScript = (...paths) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replayRun.ts', ...paths], {
    encoding: 'utf8',
  });

function replayLines(lines) {
  writeFileSync(filePath, lines.join('\n'));
  return runScript(filePath);
}

test('prints the readouts after each row, and pauses while timer_running is 0', () => {
  const { stdout } = replayLines([
    HEADER,
    '0,0,0,5,1',
    '3,0.0001,0,,1',
    '4,,,,0',
    '60,0.01,0,5,1',
    '63,0.0101,0,5,1',
  ]);
  expect(stdout.trim().split('\n')).toEqual([
    'file,t_s,distance_m,current_pace_s_per_km',
    `${filePath},0,0.00,`,
    `${filePath},3,11.13,269.5`,
    `${filePath},4,11.13,`,
    `${filePath},60,11.13,`,
    `${filePath},63,22.26,269.5`,
  ]);
});

test.each([
  [['t_s,lat,lon'], 'line 1: expected a CSV header, missing latitude, longitude'],
  [[HEADER], 'expected at least one row after the header'],
  [[HEADER, '0,0,0'], 'line 2: expected 5 cells, received 3'],
  [[HEADER, '', 'abc,0,0,5,1'], 'line 3: t_s must be a number, received "abc"'],
  [[HEADER, '0,91,0,5,1'], 'line 2: latitude must be a number from -90 to 90, received "91"'],
])('rejects %j', (lines, expectedMessage) => {
  const stderr = `${filePath}: ${expectedMessage}\n`;
  expect(replayLines(lines)).toMatchObject({ status: 1, stdout: '', stderr });
});

test('names a file that does not exist', () => {
  const stderr = expect.stringMatching(/^missing\.csv: ENOENT: no such file/);
  expect(runScript('missing.csv')).toMatchObject({ status: 1, stderr });
});

test('prints the usage without a file', () => {
  expect(runScript()).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Usage: /) });
});
