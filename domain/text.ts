const NON_ASCII = /[^ -~]/;
/** Combining accents, the soft hyphen, zero-width and direction marks, and the byte-order mark. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SINGLE_QUOTES = /[‘’‚‛′´ʼ]/g;
const DOUBLE_QUOTES = /[“”„‟«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Lower-case letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  // Single quotes come first, because NFKD would split ´ into a space and an accent.
  return text
    .replace(SINGLE_QUOTES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(DOUBLE_QUOTES, '"')
    .replace(DASHES, '-')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}

/** Folds case, accents, Unicode forms, quotes, dashes and whitespace, for comparison and search. */
export function normalizeText(text: string): string {
  const foldedText = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}
