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

/** Text without case or accents, as search compares it. */
export const fold = (value: string) =>
  value
    .normalize('NFD')
    .toLowerCase()
    .replace(SPECIAL, (letter) => PLAIN_LETTERS[letter] ?? '');

export const searchText = (...parts: (string | null | undefined)[]) => fold(parts.join('\n'));

const PHONE_LIKE = /^[\s+()./-]*\d[\d\s+()./-]*$/;

/** Builds a test for one or two `searchText`s: every word of the query must be in one of them. */
export function matcherFor(query: string) {
  const folded = fold(query).trim();
  const asPhone = (part: string) =>
    (PHONE_LIKE.test(part) && phoneDigits(part.replace('(0', '('))) || part;
  // Digits with spaces between them are one number, not several words.
  const words = (PHONE_LIKE.test(folded) ? [folded] : folded.split(/\s+/)).map((word) => [
    ...new Set([word, asPhone(word)]),
  ]);
  return (text: string, moreText = '') =>
    words.every((spellings) =>
      spellings.some((word) => text.includes(word) || moreText.includes(word)),
    );
}
