import { parse, type Parser, type ParseResult } from 'papaparse';

/** Characters parsed in one step. A record that spans a whole chunk has an unclosed quote. */
export const CHUNK_LENGTH = 16_384;

export interface Dialect {
  delimiter: string;
  /** False when quotation marks are ordinary characters. */
  hasQuoting: boolean;
}

export interface CsvRecord {
  /** The line on which the record starts, from 1. */
  lineNumber: number;
  cells: string[];
}

interface RecordChunk {
  records: CsvRecord[];
  isMalformed: boolean;
  progress: number;
}

/** CRLF counts as LF, which also reads mixed line endings. Trimming the cells removes the CR. */
function detectNewline(text: string): '\r' | '\n' {
  return /^[^\r\n]*\r+[^\r\n]/.test(text.slice(0, CHUNK_LENGTH)) ? '\r' : '\n';
}

/** Parses delimited `text` lazily, CHUNK_LENGTH characters at a time. */
export function* readRecords(text: string, dialect: Dialect): Generator<RecordChunk, void> {
  const newline = detectNewline(text);
  const pendingChunks: { result: ParseResult<string[]>; parser: Parser }[] = [];
  const config = {
    delimiter: dialect.delimiter,
    newline,
    fastMode: !dialect.hasQuoting,
    chunkSize: CHUNK_LENGTH,
    chunk(result: ParseResult<string[]>, parser: Parser): void {
      parser.pause();
      pendingChunks.push({ result, parser });
    },
  };
  parse(text, config);

  let lineNumber = 1;
  let parsedLength = 0;
  for (let chunk = pendingChunks.pop(); chunk; chunk = pendingChunks.pop()) {
    const { data, errors } = chunk.result;
    const records: CsvRecord[] = [];
    for (const cells of data) {
      records.push({ lineNumber, cells: cells.map((cell) => cell.trim()) });
      lineNumber += cells.join('').split(newline).length;
    }
    parsedLength += CHUNK_LENGTH;
    const progress = Math.min(1, parsedLength / text.length);
    // An error past the last record belongs to a partial record, which the next chunk parses again.
    const hasQuoteError = errors.some(({ row = 0 }) => row < data.length);
    yield { records, progress, isMalformed: hasQuoteError || (data.length === 0 && progress < 1) };
    chunk.parser.resume();
  }
}
