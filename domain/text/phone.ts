import {
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

// Numbers copied from a contacts app come wrapped in invisible direction marks.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Reads a number as typed in `country` and gives it in E.164, or null if it is impossible. */
export function parsePhone(typed: string, country: string): string | null {
  const visible = typed.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // People write 00 for + even where the exit code is another.
  for (const spelling of [visible.replace(/^\(?00/, '+'), visible.replace(/^\(\+/, '+(')]) {
    const parsed = parsePhoneNumberFromString(spelling, { defaultCountry, extract: false });
    if (parsed?.isPossible()) return parsed.number;
  }
  return null;
}

export function isStoredPhone(value: string) {
  if (!/^\+[1-9]\d{4,14}$/.test(value)) return false;
  const parsed = parsePhoneNumberFromString(value);
  return parsed?.number === value && parsed.isPossible();
}

export const formatPhone = (stored: string) =>
  parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;

/** The digits to look for in stored numbers, which have no trunk or exit zeros. */
export const phoneDigits = (typed: string) =>
  parseIncompletePhoneNumber(typed).replace(/^\+?0*/, '');
