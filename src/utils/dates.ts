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
