import * as fc from 'fast-check';
import { normalizeText } from '../../domain/text';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const textArbitrary = fc.string({ unit: fc.constantFrom(...'aZ9 \t-’“ÉñüÅßØİıΣςЙが한東🎵') });

test.each([
  ['case', 'Run The WORLD', 'run the world'],
  ['accents', 'Beyoncé Mötley Señor', 'beyonce motley senor'],
  ['decomposed accents', 'Beyonce\u0301', 'beyonce'],
  ['letters without a decomposition', 'Straße MØ Cœur Łódź', 'strasse mo coeur lodz'],
  ['the Turkish dotted and dotless i', 'İstanbul Şımarık', 'istanbul simarik'],
  ['the Greek final sigma', 'ΚΌΣΜΟΣ', 'κοσμοσ'],
  ['full-width letters and ligatures', 'ＲＵＮ ﬁre', 'run fire'],
  ['curly quotes', '“Don’t”', '"don\'t"'],
  ['an acute accent typed as an apostrophe', 'Don´t', "don't"],
  ['dashes', 'Jay‐Z – Live', 'jay-z - live'],
  ['whitespace', ' one\t two\u00a0three\n', 'one two three'],
  ['invisible characters', '\ufeffrun\u200bner', 'runner'],
])('folds %s', (_description, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each(['кино', '夜に駆ける', 'ガンダム', '방탄소년단', 'حبيبي', 'तुम ही हो', '🎵'])(
  'keeps %s unchanged',
  (text) => {
    expect(normalizeText(text)).toBe(text);
  },
);

test('is idempotent', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives the same result for every Unicode form and letter case', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(normalizeText(text.toUpperCase().normalize('NFD'))).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});
