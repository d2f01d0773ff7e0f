import moment, { type Moment } from 'moment';

/** Instants: `from` is in it, `to` is not. */
export interface Span<Time = string> {
  from: Time;
  to: Time;
}

export interface Period extends Span {
  /** What it is compared with. */
  previous?: Span;
}

export const PRESET_LABELS = {
  week: '7 days',
  month: '30 days',
  quarter: '90 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  all: 'All time',
};

export interface DayRange {
  first: Date;
  last: Date;
}

export type PeriodChoice = keyof typeof PRESET_LABELS | DayRange;

const DAYS = { week: 7, month: 30, quarter: 90 };

export const isWithin = <Time>({ from, to }: Span<Time>, at: Time) => at >= from && at < to;

/** The span in milliseconds. */
export const timesOf = ({ from, to }: Span): Span<number> => ({
  from: from ? Date.parse(from) : -Infinity,
  to: Date.parse(to),
});

/** Whole days in the device's zone. A month or year so far is compared with as much of the last. */
export function periodFor(choice: PeriodChoice, now: number): Period {
  const today = moment(now);
  if (typeof choice === 'object') return runOfDays(moment(choice.first), moment(choice.last));
  switch (choice) {
    case 'all':
      return { ...daysFrom(today, today), from: '' };
    case 'thisMonth':
      return soFar('month', today);
    case 'thisYear':
      return soFar('year', today);
    case 'lastMonth':
      return { ...monthsAgo(1, today), previous: monthsAgo(2, today) };
    default:
      return runOfDays(moment(now).subtract(DAYS[choice] - 1, 'days'), today);
  }
}

const daysFrom = (first: Moment, last: Moment): Span => ({
  from: first.clone().startOf('day').toISOString(),
  to: last.clone().add(1, 'day').startOf('day').toISOString(),
});

function comparedBack(first: Moment, last: Moment, count: number, unit: 'day' | 'month' | 'year') {
  const back = (day: Moment) => day.clone().subtract(count, unit);
  return { ...daysFrom(first, last), previous: daysFrom(back(first), back(last)) };
}

function runOfDays(first: Moment, last: Moment) {
  const { from, to } = daysFrom(first, last);
  return comparedBack(first, last, Math.round(moment(to).diff(from, 'days', true)), 'day');
}

const soFar = (unit: 'month' | 'year', today: Moment) =>
  comparedBack(today.clone().startOf(unit), today, 1, unit);

function monthsAgo(count: number, today: Moment) {
  const first = today.clone().subtract(count, 'months').startOf('month');
  return daysFrom(first, first.clone().endOf('month'));
}

/** `3 Mar`, or `3 Mar – 1 Apr 2025`. */
export function formatSpan({ from, to }: Span<string | number>) {
  if (from === '') return PRESET_LABELS.all;
  const [first, last] = [moment(from), moment(to).subtract(1)];
  const date = (day: Moment, yearOf: Moment) =>
    day.format(day.isSame(yearOf, 'year') ? 'D MMM' : 'D MMM YYYY');
  const end = date(last, moment());
  return first.isSame(last, 'day') ? end : `${date(first, last)} – ${end}`;
}
