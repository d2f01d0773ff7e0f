import { appointmentPath, appointmentTitle } from '@domain/appointments/describeAppointment';
import type { Appointment } from '@domain/records/appointment';
import { describeNeed } from '@domain/requests/describeRequest';
import type { RecordSource } from '@domain/store/RecordSource';
import { maySee } from '@domain/sync/permissions';
import type { CalendarEntry } from '@server/services/google/PrimaryCalendar';

/** An appointment as its owner's calendar shows it. Nothing, if they may no longer see it. */
export function calendarEntry(
  records: RecordSource,
  appointment: Appointment,
  appUrl: string,
): CalendarEntry | undefined {
  const { id, teamId, ownerId, requestId, listingId, place, startAt, endAt } = appointment;
  const team = records.get('team', teamId);
  const owner = records.get('user', ownerId);
  const request = records.get('request', requestId);
  const listing = listingId ? records.get('listing', listingId) : undefined;
  if (!team || !owner || !request || !maySee(records, owner, 'request', request)) return undefined;
  return {
    appointmentId: id,
    title: appointmentTitle(records, appointment),
    description: [describeNeed(request), listing?.title, appUrl + appointmentPath(appointment)]
      .filter(Boolean)
      .join('\n'),
    place,
    startAt,
    endAt,
    timeZone: team.timeZone,
  };
}
