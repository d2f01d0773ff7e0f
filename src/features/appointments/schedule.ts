import type { Appointment } from '@domain/records/appointment';
import moment, { type MomentInput } from 'moment';

export type Span = Pick<Appointment, 'startAt' | 'endAt'>;

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
const earliestFirst = (a: Span, b: Span) =>
  compare(a.startAt, b.startAt) || compare(a.endAt, b.endAt);

/** Those that take up any of the time between two instants, earliest first. */
export const during = <Item extends Span>(
  appointments: readonly Item[],
  from: string,
  to: string,
) => appointments.filter(({ startAt, endAt }) => endAt > from && startAt < to).sort(earliestFirst);

/** From one local midnight to the next, which is not always 24 hours. */
export function spanOfDay(day: MomentInput): Span {
  return {
    startAt: moment(day).startOf('day').toISOString(),
    endAt: moment(day).add(1, 'day').startOf('day').toISOString(),
  };
}

export function onDay<Item extends Span>(appointments: readonly Item[], day: MomentInput) {
  const { startAt, endAt } = spanOfDay(day);
  return during(appointments, startAt, endAt);
}

export const awaitsOutcome = ({ outcome, endAt }: Appointment, now: string) =>
  outcome === 'planned' && endAt <= now;
