import { DAY, HOUR, MINUTE } from '@domain/time';
import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';

const TIME = getCalendars()[0].uses24hourClock === false ? 'h:mm A' : 'HH:mm';

export const formatTime = (when: MomentInput) => moment(when).format(TIME);

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

const dayNumber = (day: Date) => Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) / DAY;

/** `Today`, `Tomorrow`, `3 Mar` or `3 Mar 2025`. Moment's `calendar` is too slow for a list's rows. */
export function formatDay(when: MomentInput) {
  const day = moment(when);
  const today = new Date();
  return (
    NEAR_DAYS[dayNumber(day.toDate()) - dayNumber(today) + 1] ??
    day.format(day.year() === today.getFullYear() ? 'D MMM' : 'D MMM YYYY')
  );
}

export const formatDayAndTime = (when: MomentInput) => `${formatDay(when)}, ${formatTime(when)}`;

/** How long ago, at a glance: `5 min`, `3 h`, `12 d`. */
export function formatAge(since: string, now: number) {
  const age = Math.max(0, now - Date.parse(since));
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min`;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} h` : `${Math.floor(age / DAY)} d`;
}
