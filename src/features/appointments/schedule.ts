import type { Appointment } from '@domain/records/appointment';
import sortBy from 'lodash/sortBy.js';
import moment, { type MomentInput } from 'moment';

export type Span = Pick<Appointment, 'startAt' | 'endAt'>;

/** Those that take up any of the time between two instants, earliest first. */
export const during = <Item extends Span>(
  appointments: readonly Item[],
  from: string,
  to: string,
) =>
  sortBy(
    appointments.filter(({ startAt, endAt }) => startAt < to && endAt > from),
    ['startAt', 'endAt'],
  );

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
