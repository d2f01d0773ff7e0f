import { peopleOn } from '../access';
import type { Appointment } from '../records/appointment';
import type { CustomerRequest } from '../records/request';
import { MINUTE } from '../time';

export const REMINDER_MINUTES = 30;

export const reminderTime = ({ startAt }: Appointment) =>
  Date.parse(startAt) - REMINDER_MINUTES * MINUTE;

/** Whether it is still going to take place. */
export const isAhead = ({ deletedAt, outcome, startAt }: Appointment, now: string) =>
  !deletedAt && outcome === 'planned' && startAt > now;

export const remindedOf = ({ ownerId }: Appointment, request: CustomerRequest) => [
  ...new Set([ownerId, ...peopleOn(request)]),
];
