import { phoneDigits } from './phone';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ς: 'σ',
  '’': "'",
};
const SPECIAL = new RegExp(
  `[\\u0300-\\u036f\\u200b-\\u200f\\u202a-\\u202e${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);
const MAY_BE_ACCENTED = /[\u00c0-\uffff]/;

/** Text without case or accents, as search compares it. */
export function fold(value: string) {
  if (!MAY_BE_ACCENTED.test(value)) return value.toLowerCase();
  return value
    .normalize('NFD')
    .toLowerCase()
    .replace(SPECIAL, (letter) => PLAIN_LETTERS[letter] ?? '');
}

export const searchText = (...parts: (string | null | undefined)[]) => fold(parts.join('\n'));

const PHONE_LIKE = /^[\s+()./-]*\d[\d\s+()./-]*$/;

/** For each word of the query, a test of whether a `searchText` holds it. */
export function wordTestsFor(query: string) {
  const folded = fold(query).trim();
  // Digits with spaces between them are one number, not several words.
  return (PHONE_LIKE.test(folded) ? [folded] : folded.split(/\s+/)).map((word) => {
    const asPhone = (PHONE_LIKE.test(word) && phoneDigits(word.replace('(0', '('))) || word;
    return (text: string) => text.includes(word) || (asPhone !== word && text.includes(asPhone));
  });
}

/** Builds a test for a `searchText`: every word of the query must be in it. */
export function matcherFor(query: string) {
  const words = wordTestsFor(query);
  return (text: string) => words.every((isIn) => isIn(text));
}
