import { parseAmount, sumAmounts } from '@domain/text/money';
import { isStoredPhone, parsePhone } from '@domain/text/phone';
import { matcherFor, searchText } from '@domain/text/search';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('phones', () => {
  test.each([
    '0532 123 45 67',
    '0090 532 123 45 67',
    '+90 (0532) 123 45 67',
    '(+90) 532 123 45 67',
    '\u202a+90\u00a0532 123 45 67\u202c',
  ])('%j is one number in a Turkish team', (typed) =>
    expect(parsePhone(typed, 'TR')).toBe('+905321234567'),
  );

  test('a possible number is taken even if no exchange has it', () => {
    expect(parsePhone('(555) 011-0000', 'US')).toBe('+15550110000');
    expect(isStoredPhone('+15550110000')).toBe(true);
  });

  test.each(['12', 'call me', '+90 532 123 45 67 89 01 23'])('%j is impossible', (typed) =>
    expect(parsePhone(typed, 'TR')).toBeNull(),
  );
});

describe('amounts', () => {
  test.each([
    ['1.250.000', 1_250_000],
    ['1,250,000', 1_250_000],
    ['1 250 000', 1_250_000],
    ['1.250.000,50', 1_250_000.5],
    ['12,50,000', 1_250_000],
    ['350k', 350_000],
    ['1,25M', 1_250_000],
    ['1.250m', 1_250_000],
    ['£1,500', 1500],
    ['1.500', 1500],
    ['99.9', 99.9],
    ['0', 0],
    ['-5', -5],
  ])('%s reads as %d', (typed, amount) => expect(parseAmount(typed)).toBe(amount));

  test.each(['', 'lots', '1.2.3', '1,250,00', '0.125', '1250.505', '1e6'])(
    '%j is no amount',
    (typed) => expect(parseAmount(typed)).toBeNull(),
  );

  test('any amount reads back as a locale writes it', () => {
    const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'tr-TR', 'en-IN');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), locales, (cents, locale) => {
        expect(parseAmount((cents / 100).toLocaleString(locale))).toBe(cents / 100);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('a sum is exact to the cent', () => expect(sumAmounts([0.1, 0.2])).toBe(0.3));
});

describe('search', () => {
  const text = searchText('José Weiß', 'Łukasz', 'KADIKÖY İstanbul', '+905321234567');

  test.each([
    'jose',
    'weiss',
    'lukasz',
    'kadikoy',
    'Kadıköy',
    'istanbul',
    '(0532) 123-45',
    '+90 (0532) 123',
    '0090 532',
    'weiss  JOSE 0532',
  ])('%j finds it', (query) => expect(matcherFor(query)(text)).toBe(true));

  test.each(['josef', 'jose smith', '0533', '67 532'])('%j does not', (query) =>
    expect(matcherFor(query)(text)).toBe(false),
  );
});
