import { fold } from '@domain/text/search';

/** Text as it is compared with known words: letters alone, without case or accents. */
export const lettersOf = (text: string) => fold(text.normalize('NFKC')).replace(/\P{L}/gu, '');

const LONGEST_PHRASE = 60;

/** Builds a search for the first key whose pattern is the whole of a text. Spaces count for nothing. */
export function byWords<Key extends string>(patterns: Partial<Record<Key, string>>) {
  const tests = Object.entries<string | undefined>(patterns).map(([key, pattern = '']) => ({
    key: key as Key,
    whole: new RegExp(`^(${pattern.replaceAll(' ', '')})$`),
  }));
  return (text: string) => {
    const letters = text.length <= LONGEST_PHRASE && lettersOf(text);
    return letters ? tests.find(({ whole }) => whole.test(letters))?.key : undefined;
  };
}
