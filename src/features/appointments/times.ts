import { formatDay, formatDayAndTime, formatTime } from '@/utils/dates';
import { countOf } from '@domain/text/plural';
import { HOUR, MINUTE } from '@domain/time';
import moment, { type MomentInput } from 'moment';
import type { Span } from './schedule';

const MORNING_HOUR = 10;

/** The next full hour today, or mid-morning on another day. */
export function suggestedStart(day?: MomentInput) {
  const start = moment(day).isSame(moment(), 'day')
    ? moment().add(1, 'hour')
    : moment(day).hour(MORNING_HOUR);
  return start.startOf('hour').toISOString();
}

export const isWithinADay = ({ startAt, endAt }: Span) =>
  new Date(startAt).toDateString() === new Date(endAt).toDateString();

/** `14:00 – 15:00`, with both days if it crosses midnight. */
export function formatTimes(span: Span) {
  const format = isWithinADay(span) ? formatTime : formatDayAndTime;
  return `${format(span.startAt)} – ${format(span.endAt)}`;
}

/** `Tomorrow, 14:00 – 15:00`. */
export const formatDayAndTimes = (span: Span) =>
  isWithinADay(span) ? `${formatDay(span.startAt)}, ${formatTimes(span)}` : formatTimes(span);

/** `1 hour 30 minutes`. */
export function formatLength(length: number) {
  const hours = Math.floor(length / HOUR);
  const minutes = Math.round((length % HOUR) / MINUTE);
  return [hours && countOf(hours, 'hour'), minutes && countOf(minutes, 'minute')]
    .filter(Boolean)
    .join(' ');
}
