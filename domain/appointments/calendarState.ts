import type { Appointment } from '../records/appointment';
import type { Deed } from '../sync/Deed';

export type CalendarState = Pick<Appointment, 'syncState' | 'syncError'> &
  Partial<Pick<Appointment, 'externalEventId'>>;

export const PENDING: CalendarState = { syncState: 'pending', syncError: null };
export const NOT_SYNCED: CalendarState = {
  syncState: 'none',
  syncError: null,
  externalEventId: null,
};
export const failedBecause = (syncError: string): CalendarState => ({
  syncState: 'failed',
  syncError,
});

export const NOT_LINKED = 'No Google account is linked';

export const belongsInCalendar = ({ syncToCalendar, deletedAt, outcome }: Appointment) =>
  syncToCalendar && !deletedAt && outcome !== 'cancelled';

const EVENT_FIELDS = ['startAt', 'endAt', 'place', 'listingId', 'ownerId'] as const;

/** Where a write leaves an appointment with Google Calendar, if it makes any difference. */
export function calendarStateOf(
  appointment: Appointment,
  before: Appointment | undefined,
  deed: Deed,
) {
  if (!belongsInCalendar(appointment)) return NOT_SYNCED;
  const isSameEvent =
    before &&
    belongsInCalendar(before) &&
    EVENT_FIELDS.every((field) => before[field] === appointment[field]);
  // Any save by a person tries again, so Retry is an ordinary edit and queues offline.
  const isRetry = appointment.syncState === 'failed' && deed.actorId !== null;
  if (isSameEvent && !isRetry) return undefined;
  return deed.records.get('user', appointment.ownerId)?.googleLinked
    ? PENDING
    : failedBecause(NOT_LINKED);
}
