import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';
import { Platform } from 'react-native';

export const VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof VIEWS)[number];

const MONDAY = 1;

/** With Sunday as 0. Phones count it as 1, and browsers as 7. */
function firstWeekday() {
  const reported = getCalendars()[0].firstWeekday;
  if (!reported) return MONDAY;
  return Platform.OS === 'web' ? reported % 7 : reported - 1;
}

const FIRST_WEEKDAY = firstWeekday();

/** A day is kept as `2027-03-28`, which means the same in any zone and sorts as text. */
export const dayOf = (time: MomentInput) => moment(time).format(moment.HTML5_FMT.DATE);

export const dayAfter = (day: string, count: number, unit: CalendarView = 'day') =>
  dayOf(moment(day).add(count, unit));

export function weekOf(day: string) {
  const elapsed = (moment(day).day() - FIRST_WEEKDAY + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => dayAfter(day, index - elapsed));
}

/** The whole weeks that cover a day's month. */
export function weeksOfMonth(day: string) {
  const first = dayOf(moment(day).startOf('month'));
  return Array.from({ length: 6 }, (_, index) => weekOf(dayAfter(first, index, 'week'))).filter(
    (week) => week.some((other) => isInMonthOf(day, other)),
  );
}

export const isInMonthOf = (day: string, other: string) => other.startsWith(day.slice(0, 7));

export const nameDay = (day: string) => moment(day).format('dddd D MMMM');

export function namePeriod(view: CalendarView, day: string) {
  if (view !== 'week') return moment(day).format(view === 'month' ? 'MMMM YYYY' : 'ddd D MMM YYYY');
  const week = weekOf(day);
  const [first, last] = [moment(week[0]), moment(week.at(-1))];
  return `${first.format(first.isSame(last, 'month') ? 'D' : 'D MMM')} – ${last.format('D MMM YYYY')}`;
}
