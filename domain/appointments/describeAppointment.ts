import memoize from 'lodash/memoize.js';
import type { Appointment } from '../records/appointment';
import type { RecordSource } from '../store/RecordSource';

export const appointmentPath = ({ requestId }: Appointment) =>
  `/requests/${requestId}?tab=appointments`;

export function customerNameOn(records: RecordSource, { requestId }: Appointment) {
  const request = records.get('request', requestId);
  return (request && records.get('customer', request.customerId)?.name) ?? 'Customer';
}

/** `Viewing with Maya Collins`. */
export const appointmentTitle = (records: RecordSource, appointment: Appointment) =>
  `${appointment.listingId ? 'Viewing' : 'Appointment'} with ${customerNameOn(records, appointment)}`;

const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
);

/** For text that is written once for all readers, so it is in the team's zone and says so. */
export function describeTimeAndPlace(
  records: RecordSource,
  { teamId, startAt, place }: Appointment,
) {
  const time = clockIn(records.get('team', teamId)?.timeZone ?? 'UTC').format(new Date(startAt));
  return place ? `${time} · ${place}` : time;
}
