import memoize from 'lodash/memoize.js';
import { isTimeZone } from '../isTimeZone';

const calendarOf = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      // An older phone knows Europe/Kyiv, say, only by a former name. Its own zone does instead.
      timeZone: isTimeZone(timeZone) ? timeZone : undefined,
      year: 'numeric',
      month: '2-digit',
    }),
);

/** The month, as `2027-03`, that a moment falls in for people in that zone. */
export function monthIn(timeZone: string, when: string | number | Date) {
  const parts = calendarOf(timeZone).formatToParts(new Date(when));
  return ['year', 'month'].map((name) => parts.find(({ type }) => type === name)?.value).join('-');
}
