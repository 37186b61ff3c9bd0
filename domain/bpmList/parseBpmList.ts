import type { IncrementalTask } from '../incrementalTask';
import { parseSongBpm } from '../songBpm';
import { normalizeText } from '../text';
import { findColumnIndexes, type ColumnIndexes } from './columns';
import { CHUNK_LENGTH, readRecords, type CsvRecord } from './readRecords';

export const MAX_BPM_LIST_BYTES = 20 * 1024 * 1024;

const DELIMITERS = ['\t', ';', ',', '|'];
/** The header must be among this many leading records, not counting empty ones. */
const HEADER_SEARCH_RECORD_COUNT = 20;
/** NUL occurs in binary and UTF-16 files; U+FFFD replaces bytes that are not valid UTF-8. */
const NON_TEXT_CHARACTER = /[\0\ufffd]/;
const BPM_UNIT = /bpm$/;

export interface BpmListRow {
  lineNumber: number;
  title: string;
  artist: string;
  bpm: number;
}

/** A row with no title, no valid BPM, or more cells than the header. */
export interface InvalidBpmListRow {
  lineNumber: number;
  title: string;
  bpmText: string;
}

export type BpmListParseResult =
  | { rows: BpmListRow[]; invalidRows: InvalidBpmListRow[] }
  | { error: 'empty' | 'notText' | 'missingColumns' | 'malformed' };

interface Header extends CsvRecord {
  delimiter: string;
  columns: ColumnIndexes;
}

function hasContent({ cells }: CsvRecord): boolean {
  return cells.some((cell) => cell !== '');
}

/** The file's delimiter is the one that splits a leading record into known headers. */
function* findHeader(leadingText: string): IncrementalTask<Header | null> {
  for (const delimiter of DELIMITERS) {
    const [{ records }] = readRecords(leadingText, { delimiter, hasQuoting: true });
    for (const record of records.filter(hasContent).slice(0, HEADER_SEARCH_RECORD_COUNT)) {
      const columns = findColumnIndexes(record.cells);
      if (columns) return { ...record, delimiter, columns };
    }
    yield 0;
  }
  return null;
}

/** Excludes the header, the lines above it, empty rows, and the header repeated by joined lists. */
function isDataRecord(record: CsvRecord, { lineNumber, cells, columns }: Header): boolean {
  const isRepeatedHeader = record.cells[columns.bpm] === cells[columns.bpm];
  return record.lineNumber > lineNumber && hasContent(record) && !isRepeatedHeader;
}

function parseRow(
  { lineNumber, cells }: CsvRecord,
  header: Header,
): BpmListRow | InvalidBpmListRow {
  const { columns, delimiter } = header;
  const title = cells[columns.title] ?? '';
  // An unquoted delimiter shifts the cells after it: "87,5" would otherwise be read as 87.
  if (cells.slice(header.cells.length).join('') !== '') {
    return { lineNumber, title, bpmText: cells.slice(columns.bpm).join(delimiter) };
  }
  const bpmText = cells[columns.bpm] ?? '';
  const bpm = parseSongBpm(normalizeText(bpmText).replace(BPM_UNIT, ''));
  if (title === '' || bpm === null) return { lineNumber, title, bpmText };
  return { lineNumber, title, artist: cells[columns.artist] ?? '', bpm };
}

function* parseRows(
  text: string,
  header: Header,
  { hasQuoting }: { hasQuoting: boolean },
): IncrementalTask<BpmListParseResult> {
  const rows: BpmListRow[] = [];
  const invalidRows: InvalidBpmListRow[] = [];
  for (const chunk of readRecords(text, { delimiter: header.delimiter, hasQuoting })) {
    if (chunk.isMalformed) return { error: 'malformed' };
    for (const record of chunk.records) {
      if (!isDataRecord(record, header)) continue;
      const row = parseRow(record, header);
      if ('bpmText' in row) invalidRows.push(row);
      else if (NON_TEXT_CHARACTER.test(row.title + row.artist)) return { error: 'notText' };
      else rows.push(row);
    }
    yield chunk.progress;
  }
  return rows.length + invalidRows.length === 0 ? { error: 'empty' } : { rows, invalidRows };
}

/** Reads the title, artist and BPM of each row of a CSV or TSV file. */
export function* parseBpmList(text: string): IncrementalTask<BpmListParseResult> {
  if (text.trim() === '') return { error: 'empty' };
  const leadingText = text.slice(0, CHUNK_LENGTH);
  if (NON_TEXT_CHARACTER.test(leadingText)) return { error: 'notText' };
  const header = yield* findHeader(leadingText);
  if (!header) return { error: 'missingColumns' };

  const result = yield* parseRows(text, header, { hasQuoting: true });
  // Spreadsheets quote TSV cells. Music players do not, so a title can start with a quotation mark.
  if ('error' in result && result.error === 'malformed' && header.delimiter === '\t') {
    return yield* parseRows(text, header, { hasQuoting: false });
  }
  return result;
}
