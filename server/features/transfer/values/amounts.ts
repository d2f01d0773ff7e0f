import { parseAmount } from '@domain/text/money';
import round from 'lodash/round.js';
import { byWords } from './words';

const CODES = new Set(Intl.supportedValuesOf('currency'));
const SYMBOLS: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '₺': 'TRY',
  '₹': 'INR',
  $: 'USD',
  '¥': 'JPY',
};
const SYMBOL = /[€£₺₹$¥]/;

const currencyNamed = byWords({
  TRY: 'try|tl|lira',
  EUR: 'eur(os?)?',
  GBP: 'gbp|pounds?|sterling',
  USD: 'usd|us dollars?',
});

const MONTHLY = /(pcm|p\/?m|(per |a |\/ ?)(month|mo|ay)|[.,]-)$/i;
const SQUARE_FEET = /sq\.? ?f(ee)?t\.?|square f(ee|oo)t(age)?|ft[2²]/i;
const SQUARE_METRES = /m[2²]|sq\.? ?m\.?|qm/i;
const M2_PER_SQUARE_FOOT = 0.09290304;

// Among other words a code counts only in capitals, since "all" and "top" are codes too.
const asCurrency = (word: string) => (CODES.has(word) ? word : currencyNamed(word));

/** The currency that a text names. A sign that several share, such as $, is the team's if it fits. */
export function currencyReader(teamCurrency: string) {
  const style = {
    style: 'currency',
    currency: teamCurrency,
    currencyDisplay: 'narrowSymbol',
  } as const;
  const teamSymbol = SYMBOL.exec(new Intl.NumberFormat('en', style).format(0))?.[0];
  return (text: string) => {
    if (CODES.has(text.toUpperCase())) return text.toUpperCase();
    const named = text
      .match(/\p{L}{2,}/gu)
      ?.map(asCurrency)
      .find(Boolean);
    const symbol = SYMBOL.exec(text)?.[0];
    return named ?? (symbol && (symbol === teamSymbol ? teamCurrency : SYMBOLS[symbol]));
  };
}

function readNumber(text: string) {
  const plain = text.normalize('NFKC').replace('−', '-').trim();
  // What a formula leaves behind: more decimals than anyone types, or an exponent.
  const isComputed = /^\d+([.,]\d{4,}|([.,]\d+)?e\+?\d+)$/i.test(plain);
  return isComputed ? round(Number(plain.replace(',', '.')), 2) : parseAmount(plain);
}

export const readMoney = (text: string) =>
  readNumber(
    text.replace(MONTHLY, '').replace(/\p{L}{2,}/gu, (word) => (asCurrency(word) ? '' : word)),
  );

/** `200k – 250k`, `from 900` or `up to 1,200`. An amount alone is the most that they would pay. */
export function readBudget(text: string) {
  const [from = '', to, ...more] = text
    .replace(/^(up to|max\.?|under|<)/i, '')
    .split(/(?<=\S\s*)(?:[-–—]| to )(?=\s*\S)/);
  if (to === undefined) {
    const lowest = from.replace(/^(from|min\.?|over|>)|\+$/i, '');
    const amount = readMoney(lowest);
    return amount === null ? null : lowest === from ? { max: amount } : { min: amount };
  }
  const max = readMoney(to);
  // In 200–250k the k belongs to both.
  const scaled = readMoney(from + (/(?<=\d\s?)[km]\b/i.exec(to)?.[0] ?? ''));
  const min = scaled !== null && scaled <= (max ?? 0) ? scaled : readMoney(from);
  return min === null || max === null || more.length > 0 ? null : { min, max };
}

/** In square metres, also where the cell or its header speaks of square feet. */
export function readArea(text: string, header: string) {
  const size = readNumber(text.replace(SQUARE_FEET, '').replace(SQUARE_METRES, ''));
  if (!size || size < 0) return null;
  const isFeet = SQUARE_FEET.test(`${text} ${header}`) && !SQUARE_METRES.test(text);
  return isFeet ? round(size * M2_PER_SQUARE_FOOT, 1) : size;
}

/** The bedrooms in `3`, `3+1` or `3 beds`. */
export function readRoomCount(text: string) {
  const count = /^\d{1,3}(?!\d)/.exec(text);
  return count && Number(count[0]);
}
