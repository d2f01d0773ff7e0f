import { DAY, HOUR, toInstant } from '@domain/time';
import type { DateOrder } from '@domain/transfer/imports';
import { fromWallClock, toWallClock } from '@domain/wallClock';
import moment from 'moment';

const TWO_WAY = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d{2})(?!\d)/;
const TIME = /[T,\s]+(?:at )?(\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)?\s*([ap]m)?$/i;
const ZONED = /\d:\d\d(?:\.\d+)? ?(Z|UTC|[+-]\d\d:?(\d\d)?)$/;
const SPELLED = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const START_OF_WORK = 9 * HOUR;

/** Which way a file's dates read, or else one of them that could read either way. */
export function findDateOrder(dates: readonly string[]): { order?: DateOrder; openDate?: string } {
  const proved = new Set<DateOrder>();
  let openDate: string | undefined;
  for (const text of dates) {
    const [date, first, second] = TWO_WAY.exec(text) ?? [];
    if (!date) continue;
    // Nobody who writes dots puts the month first.
    if (Number(second) > 12) proved.add('monthFirst');
    else if (Number(first) > 12 || date.includes('.')) proved.add('dayFirst');
    else if (Number(first) !== Number(second)) openDate ??= date;
  }
  return proved.size === 1 ? { order: [...proved][0] } : { openDate };
}

/** An instant. Without a zone it is in the team's, and without a time, at the start of work. */
export function readDate(text: string, order: DateOrder | undefined, timeZone: string) {
  const time = ZONED.test(text)
    ? moment(text.replace(/ ?UTC$/, 'Z').replace(/ (?=[+-])/, ''), moment.ISO_8601, true).valueOf()
    : fromWallClock(readWallClock(text, order), timeZone);
  return time >= Date.UTC(1900, 1) && time < Date.UTC(2200, 0) ? toInstant(time) : null;
}

/** `2025-03-01 14:30:00`, which spreadsheets read as a date in every language. */
export const writeDate = (instant: string, timeZone: string) =>
  toInstant(toWallClock(Date.parse(instant), timeZone))
    .slice(0, 19)
    .replace('T', ' ');

function readWallClock(text: string, order: DateOrder | undefined) {
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) {
    const days = Number(text.replace(',', '.'));
    return SPREADSHEET_EPOCH + Math.round(days * DAY) + (days % 1 ? 0 : START_OF_WORK);
  }
  return readDay(text.replace(TIME, ''), order) + readTime(text);
}

function readTime(text: string) {
  const [time, hours, minutes, seconds = 0, half] = TIME.exec(text) ?? [];
  if (!time) return START_OF_WORK;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return moment.utc([1970, 0, 1, hour, Number(minutes), Number(seconds)]).valueOf();
}

function readDay(text: string, order: DateOrder | undefined) {
  const [date, first, second, year = ''] = TWO_WAY.exec(text) ?? [];
  if (date !== text) {
    const words = text
      .replace(/(?<=\d)(st|nd|rd|th)\b|\b0(?=\d\D|\d$)/g, '')
      .replace(/[\s,./-]+/g, ' ');
    const format = SPELLED.find((candidate) => moment.utc(words, candidate, true).isValid());
    return format ? moment.utc(words, format, true).valueOf() : NaN;
  }
  const [a, b] = [Number(first), Number(second)];
  if (!order && a !== b && Math.max(a, b) <= 12) return NaN;
  const [day, month] = a > 12 || (b <= 12 && order === 'dayFirst') ? [a, b] : [b, a];
  const fullYear = year.length === 2 ? moment.parseTwoDigitYear(year) : Number(year);
  return moment.utc([fullYear, month - 1, day]).valueOf();
}
