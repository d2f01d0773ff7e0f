import { DAY, HOUR, MINUTE } from '@domain/time';
import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';

const TIME = getCalendars()[0].uses24hourClock === false ? 'h:mm A' : 'HH:mm';

export const formatTime = (when: MomentInput) => moment(when).format(TIME);

/** `Today`, `Tomorrow`, `3 Mar` or `3 Mar 2025`. */
export function formatDay(when: MomentInput) {
  const day = moment(when);
  const date = day.isSame(moment(), 'year') ? 'D MMM' : 'D MMM YYYY';
  return day.calendar({
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: '[Yesterday]',
    nextWeek: date,
    lastWeek: date,
    sameElse: date,
  });
}

export const formatDayAndTime = (when: MomentInput) => `${formatDay(when)}, ${formatTime(when)}`;

/** How long ago, at a glance: `5 min`, `3 h`, `12 d`. */
export function formatAge(since: string, now: number) {
  const age = Math.max(0, now - Date.parse(since));
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min`;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} h` : `${Math.floor(age / DAY)} d`;
}
