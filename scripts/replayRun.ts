// Replays recorded runs through reduceWorkout as phone-GPS workouts and prints the readouts as CSV.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { reduceWorkout, type WorkoutEvent } from '../domain/workout/reduceWorkout';
import { initializeWorkout } from '../domain/workout/workout';

const USAGE = `Usage: npm run --silent replay-run -- FILE...
Each FILE is a CSV with the columns t_s, latitude and longitude, and optionally accuracy_m,
gps_speed_mps and timer_running (0 while paused).`;
const REQUIRED_COLUMNS = ['t_s', 'latitude', 'longitude'];
const OUTPUT_COLUMNS = ['file', 't_s', 'distance_m', 'current_pace_s_per_km'];

const rowSchema = z.object({
  t_s: z.number('a number'),
  latitude: z.number('a number from -90 to 90').min(-90).max(90).nullable(),
  longitude: z.number('a number from -180 to 180').min(-180).max(180).nullable(),
  accuracy_m: z.number('a number').nullable(),
  gps_speed_mps: z.number('a number').nullable(),
  timer_running: z.literal([0, 1], '0 or 1').nullable(),
});

type Row = z.infer<typeof rowSchema>;

function parseRow(columns: string[], cells: string[], lineNumber: number): Row {
  if (cells.length !== columns.length) {
    throw new Error(
      `line ${lineNumber}: expected ${columns.length} cells, received ${cells.length}`,
    );
  }
  const getCell = (column: string): string => cells[columns.indexOf(column)]?.trim() ?? '';
  const entries = Object.keys(rowSchema.shape).map((column) => [
    column,
    getCell(column) === '' ? null : Number(getCell(column)),
  ]);
  const result = rowSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const column = String(path[0]);
  throw new Error(
    `line ${lineNumber}: ${column} must be ${message}, received "${getCell(column)}"`,
  );
}

function parseRows(text: string): Row[] {
  const [header = [], ...lines] = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n')).data;
  const columns = header.map((column) => column.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`line 1: expected a CSV header, missing ${missingColumns.join(', ')}`);
  }
  const rows = lines.flatMap((cells, index) =>
    cells.join('').trim() === '' ? [] : [parseRow(columns, cells, index + 2)],
  );
  if (rows.length === 0) throw new Error('expected at least one row after the header');
  return rows;
}

function createEvents(row: Row): WorkoutEvent[] {
  const { latitude, longitude } = row;
  const t = row.t_s * 1000;
  const timerEvent: WorkoutEvent = { type: row.timer_running === 0 ? 'pause' : 'resume', t };
  if (latitude === null || longitude === null) return [timerEvent];
  const fix = { t, latitude, longitude, accuracyM: row.accuracy_m, speedMps: row.gps_speed_mps };
  return [timerEvent, { type: 'locationFix', t, fix }];
}

function readRows(filePath: string): Row[] {
  try {
    return parseRows(readFileSync(filePath, 'utf8'));
  } catch (error) {
    return exitWithError(`${filePath}: ${(error as Error).message}`);
  }
}

/** Returns one output row for each row of the file. */
function replayFile(filePath: string): string[][] {
  const rows = readRows(filePath);
  let workout = initializeWorkout({
    id: filePath,
    startedAt: new Date().toISOString(),
    t: rows[0].t_s * 1000,
    targetBpm: DEFAULT_SETTINGS.targetBpm,
    voiceIntervalM: DEFAULT_SETTINGS.voiceIntervalM,
    isLocationAvailable: true,
  });
  return rows.map((row) => {
    workout = createEvents(row).reduce(reduceWorkout, workout);
    const { distanceM, currentPaceSPerKm } = workout;
    return [filePath, String(row.t_s), distanceM.toFixed(2), currentPaceSPerKm?.toFixed(1) ?? ''];
  });
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) exitWithError(USAGE);
console.log(Papa.unparse([OUTPUT_COLUMNS, ...filePaths.flatMap(replayFile)], { newline: '\n' }));
