import * as fc from 'fast-check';
import { matchBpmList } from '../../../domain/bpmList/matchBpmList';
import { runToCompletion } from '../../../domain/incrementalTask';

const ROW = { lineNumber: 2, title: 'Uphill', artist: 'Ana', bpm: 150 };
const TRACK = {
  id: 'track-1',
  title: 'Uphill',
  artist: 'Ana',
  durationS: 200,
  isDownloaded: true,
  uri: null,
};

const matchRows = (rows, tracks) => runToCompletion(matchBpmList(rows, tracks));

/** Each song is written as "title / artist". */
function isMatch(listedSong, librarySong) {
  const parseSong = (song) => ({ title: song.split(' / ')[0], artist: song.split(' / ')[1] });
  const row = { ...ROW, ...parseSong(listedSong) };
  return matchRows([row], [{ ...TRACK, ...parseSong(librarySong) }]).matched.length === 1;
}

describe('spellings', () => {
  test.each([
    ['DÉJÀ VU / Zoë', 'deja vu / ZOE'],
    ['Don’t Stop, Go! / A.N.A.', 'Dont Stop Go / ANA'],
    ['Up & Down / Ana', 'Up and Down / Ana'],
    ['夜に走る / ヨル', '夜に走る / ﾖﾙ'],
    ['Uphill / The Pacers', 'Uphill / Pacers'],
    ['Uphill / The Pacers', 'Uphill / Pacers, The'],
    ['Uphill / Ana, Bo', 'Uphill / Ana & Bo'],
    ['Uphill / Ana;Bo', 'Uphill / Bo and Ana'],
    ['Uphill / Ana feat. Bo', 'Uphill (feat. Bo) / Ana'],
    ['Uphill (with Cy) / Ana;Bo;Cy', 'Uphill ft. Cy / Ana x Bo'],
    ['Uphill / Ana, Bo', 'Uphill / Ana'],
    ['Uphill - Remastered 2011 / Ana', 'Uphill / Ana'],
    ['Uphill - 2011 Remaster / Ana', 'Uphill [Remastered Version] / Ana'],
    ['Uphill - Live - Remastered / Ana', 'Uphill (Live) / Ana'],
  ])('matches "%s" and "%s" in both directions', (first, second) => {
    expect([isMatch(first, second), isMatch(second, first)]).toEqual([true, true]);
  });

  test.each([
    ['Uphill / Ana', 'Uphill / Bo'],
    ['Uphill / Ana', 'Uphill / '],
    ['Uphill / Ana', 'Uphill 2 / Ana'],
    ['Uphill / Ana', 'Uphill (Live) / Ana'],
    ['Uphill / Ana', 'Uphill - Bo Remix / Ana'],
    ['Uphill / Ana', 'Uphill (Live, Remastered) / Ana'],
    ['Uphill / Ana', 'Uphill feat. Bo (Acoustic) / Ana'],
    ['Uphill / Ana', 'Uphill / Bo feat. Ana'],
    ['Uphill / Ana & Bo', 'Uphill / Ana & Cy'],
    ['夜 / Ana', '朝 / Ana'],
    ['? / Ana', '... / Ana'],
  ])('does not match "%s" and "%s" in either direction', (first, second) => {
    expect([isMatch(first, second), isMatch(second, first)]).toEqual([false, false]);
  });
});

test('separates matched and unmatched rows', () => {
  const otherRow = { ...ROW, lineNumber: 3, title: 'Flat' };
  expect(matchRows([ROW, otherRow], [TRACK])).toEqual({
    matched: [{ row: ROW, track: TRACK }],
    unmatched: [otherRow],
    ambiguous: [],
  });
});

test('prefers the track that is spelled as the row is', () => {
  const remaster = { ...TRACK, id: 'track-2', title: 'Uphill (Remastered)', durationS: 210 };
  expect(matchRows([ROW], [remaster, TRACK]).matched).toEqual([{ row: ROW, track: TRACK }]);
});

test('matches every copy of a recording', () => {
  const copy = { ...TRACK, id: 'track-2', durationS: 201 };
  expect(matchRows([ROW], [TRACK, copy]).matched).toEqual([
    { row: ROW, track: TRACK },
    { row: ROW, track: copy },
  ]);
});

test.each([260, null])('reports tracks of durations 200 and %s as ambiguous', (durationS) => {
  const tracks = [TRACK, { ...TRACK, id: 'track-2', durationS }];
  expect(matchRows([ROW], tracks)).toEqual({
    matched: [],
    unmatched: [],
    ambiguous: [{ row: ROW, tracks }],
  });
});

test('uses the first of duplicate rows', () => {
  expect(matchRows([ROW, { ...ROW, lineNumber: 3, bpm: 150.02 }], [TRACK])).toEqual({
    matched: [{ row: ROW, track: TRACK }],
    unmatched: [],
    ambiguous: [],
  });
});

test.each(['Ana', 'Ana & Bo'])('reports a conflicting row by %s as ambiguous', (artist) => {
  const conflictingRow = { ...ROW, lineNumber: 3, artist, bpm: 160 };
  expect(matchRows([ROW, conflictingRow], [TRACK])).toEqual({
    matched: [],
    unmatched: [],
    ambiguous: [
      { row: ROW, tracks: [TRACK] },
      { row: conflictingRow, tracks: [TRACK] },
    ],
  });
});

test('reports progress over tracks and rows', () => {
  const tracks = Array.from({ length: 400 }, (_, index) => ({ ...TRACK, title: `Song ${index}` }));
  expect([...matchBpmList(Array(200).fill(ROW), tracks)]).toEqual([0.25, 0.5, 0.75, 1]);
});

describe('for any list and library', () => {
  const songArbitraries = {
    title: fc.constantFrom('Uphill', 'Uphill - Remastered', 'Uphill (feat. Bo)', 'Flat'),
    artist: fc.constantFrom('Ana', 'Ana & Bo', 'Bo, Ana', ''),
  };
  const rowsArbitrary = fc.array(fc.record({ ...songArbitraries, bpm: fc.constantFrom(90, 150) }));
  const tracksArbitrary = fc
    .array(fc.record({ ...songArbitraries, durationS: fc.constantFrom(200, 260, null) }))
    .map((songs) => songs.map((song, index) => ({ ...TRACK, ...song, id: `track-${index}` })));
  const assertProperty = (predicate) =>
    fc.assert(fc.property(rowsArbitrary, tracksArbitrary, predicate), { seed: 1, numRuns: 200 });

  test('matches each track at most once', () => {
    assertProperty((rows, tracks) => {
      const trackIds = matchRows(rows, tracks).matched.map(({ track }) => track.id);
      expect(trackIds).toEqual([...new Set(trackIds)]);
    });
  });

  test('assigns the same BPMs whatever the order of rows and tracks', () => {
    const getBpms = ({ matched }) => new Map(matched.map(({ row, track }) => [track.id, row.bpm]));
    assertProperty((rows, tracks) => {
      expect(getBpms(matchRows(rows.toReversed(), tracks.toReversed()))).toEqual(
        getBpms(matchRows(rows, tracks)),
      );
    });
  });
});
