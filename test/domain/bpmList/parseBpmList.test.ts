import * as fc from 'fast-check';
import { unparse } from 'papaparse';
import { parseBpmList } from '../../../domain/bpmList/parseBpmList';
import { runToCompletion } from '../../../domain/incrementalTask';

const HEADER = 'Title,Artist,BPM';
const ROW = { lineNumber: 2, title: 'Uphill', artist: 'Ana', bpm: 87.5 };

const parseText = (text) => runToCompletion(parseBpmList(text));
const parseLines = (...lines) => parseText(lines.join('\n'));

describe('headers', () => {
  test.each([
    [
      'a playlist export',
      'Track URI,Track Name,Album Name,Artist Name(s),Album Artist Name(s),Tempo',
      'uri:1,Uphill,Hills,Ana,Various,87.500',
    ],
    ['a DJ collection', '#\tTrack Title\tArtist\tBPM\tKey', '1\tUphill\tAna\t87.50\t8A'],
    ['a DJ history', '"name","artist","start time","bpm"', '"Uphill","Ana","21:04","87.5"'],
    ['a music library', 'Name\tAlbum Artist\tArtist\tBeats Per Minute', 'Uphill\tV\tAna\t87.5'],
    ['a German spreadsheet', 'Künstler;Titel;Tempo (BPM)', 'Ana;Uphill;87,5'],
    ['a Spanish spreadsheet', 'CANCIÓN;INTÉRPRETE;PPM', 'Uphill;Ana;87,5'],
    ['a French spreadsheet', 'Titre;Nom de l’artiste;Tempo', 'Uphill;Ana;87,5'],
    ['a database table', 'bpm|artist_name|track_name', '87.5|Ana|Uphill'],
  ])('reads the columns of %s', (_description, header, line) => {
    expect(parseLines(header, line)).toEqual({ rows: [ROW], invalidRows: [] });
  });

  test('prefers Title to Track, and BPM to Tempo', () => {
    expect(parseLines('Track,Tempo,Title,Artist,BPM', '7,120,Uphill,Ana,87.5').rows).toEqual([ROW]);
  });

  test('skips a title and empty rows above the header', () => {
    const result = parseLines('Songs, spring, 2026', ';;', 'Title;Artist;BPM', 'Uphill;Ana;87,5');
    expect(result).toEqual({ rows: [{ ...ROW, lineNumber: 4 }], invalidRows: [] });
  });

  test('skips a byte-order mark', () => {
    expect(parseLines('\ufeff"Title",Artist,BPM', 'Uphill,Ana,87.5').rows).toEqual([ROW]);
  });

  test('skips a repeated header', () => {
    expect(parseLines(HEADER, 'Uphill,Ana,87.5', HEADER)).toEqual({ rows: [ROW], invalidRows: [] });
  });
});

describe('rows', () => {
  test.each([
    ['CRLF', '\r\n', '\r\n'],
    ['CR', '\r', '\r'],
    ['mixed', '\n', '\r\n'],
  ])('reads %s line endings', (_description, first, second) => {
    expect(parseText(`${HEADER}${first}Uphill,Ana,"87.5"${second}Flat,Bo,150`).rows).toEqual([
      ROW,
      { lineNumber: 3, title: 'Flat', artist: 'Bo', bpm: 150 },
    ]);
  });

  test.each([
    ['padded cells', ' Uphill , Ana , 87.5 '],
    ['a quoted decimal comma', 'Uphill,Ana,"87,5"'],
    ['a unit after the BPM', 'Uphill,Ana,87.5 BPM'],
    ['full-width digits', 'Uphill,Ana,８７．５'],
    ['trailing delimiters', 'Uphill,Ana,87.5,,'],
  ])('accepts %s', (_description, line) => {
    expect(parseLines(HEADER, line).rows).toEqual([ROW]);
  });

  test('accepts a row with no artist', () => {
    expect(parseLines(HEADER, 'Uphill,,87.5').rows).toEqual([{ ...ROW, artist: '' }]);
  });

  test('counts empty rows and line breaks within a cell in line numbers', () => {
    const { rows } = parseLines(HEADER, '', ',,', '"Two\nlines",Bo,150', 'Uphill,Ana,87.5');
    expect(rows.map((row) => row.lineNumber)).toEqual([4, 6]);
  });

  test('reads a TSV title that starts with a literal quotation mark', () => {
    const { rows } = parseLines('Name\tArtist\tBPM', '"Go" (12" Mix)\tBo\t150', 'Flat\tBo\t160');
    expect(rows.map((row) => row.title)).toEqual(['"Go" (12" Mix)', 'Flat']);
  });

  test.each([
    ['a BPM below 40', 'Uphill,Ana,39.9', 'Uphill', '39.9'],
    ['a BPM above 250', 'Uphill,Ana,251', 'Uphill', '251'],
    ['a BPM that is not a number', 'Uphill,Ana,fast', 'Uphill', 'fast'],
    ['missing cells', 'Uphill', 'Uphill', ''],
    ['no title', ',Ana,150', '', '150'],
    ['an unquoted decimal comma', 'Uphill,Ana,87,5', 'Uphill', '87,5'],
  ])('reports a row with %s as invalid', (_description, line, title, bpmText) => {
    expect(parseLines(HEADER, line)).toEqual({
      rows: [],
      invalidRows: [{ lineNumber: 2, title, bpmText }],
    });
  });

  test('reads back any list that a CSV writer saved', () => {
    const cellArbitrary = fc
      .string({ unit: fc.constantFrom(...'aé夜 ,;|"\t\n') })
      .map((text) => `a${text}z`);
    const songArbitrary = fc.record({
      title: cellArbitrary,
      artist: cellArbitrary,
      bpm: fc.integer({ min: 4000, max: 25_000 }).map((hundredths) => hundredths / 100),
    });
    const formatArbitrary = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(songArbitrary, { minLength: 1 }), formatArbitrary, (songs, format) => {
        expect(parseText(unparse(songs, format))).toMatchObject({ rows: songs, invalidRows: [] });
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('a long list', () => {
  const titles = Array.from({ length: 5000 }, (_, index) => `Song, "no."\r\n${index}`);
  const text = unparse(
    titles.map((title) => ({ title, artist: 'Ana', bpm: 150 })),
    { quotes: true },
  );

  test('keeps every row and line number across steps', () => {
    expect(parseText(text).rows).toEqual(
      titles.map((title, index) => ({ lineNumber: 2 + 2 * index, title, artist: 'Ana', bpm: 150 })),
    );
  });

  test('reports progress that rises to 1 in many steps', () => {
    const progressValues = [...parseBpmList(text)];
    expect(progressValues.length).toBeGreaterThan(10);
    expect(progressValues).toEqual(progressValues.toSorted((a, b) => a - b));
    expect(progressValues.at(-1)).toBe(1);
  });
});

describe('errors', () => {
  const manyRows = 'Flat,Bo,150\n'.repeat(5000);
  const decodeAsUtf8 = (text, encoding) => Buffer.from(text, encoding).toString('utf8');

  test.each([
    ['empty', 'no text', ''],
    ['empty', 'only whitespace', '\ufeff \r\n'],
    ['empty', 'only a header', `${HEADER}\n,,\n`],
    ['notText', 'UTF-16', decodeAsUtf8(`${HEADER}\nUphill,Ana,150`, 'utf16le')],
    ['notText', 'Latin-1', decodeAsUtf8(`${HEADER}\n${manyRows}Café,Ana,150`, 'latin1')],
    ['notText', 'a ZIP archive', 'PK\x03\x04\x14\0\0\0'],
    ['missingColumns', 'no header', 'Uphill,Ana,150'],
    ['missingColumns', 'no BPM column', 'Title,Artist,Year\nUphill,Ana,2020'],
    ['missingColumns', 'no artist column', 'Title,BPM\nUphill,150'],
    ['malformed', 'an unclosed quote', `${HEADER}\n"Uphill,Ana,150\nFlat,Bo,150`],
    ['malformed', 'an unclosed quote in a long list', `${HEADER}\n"Uphill,Ana,150\n${manyRows}`],
  ])('returns %s for %s', (error, _description, text) => {
    expect(parseText(text)).toEqual({ error });
  });
});
