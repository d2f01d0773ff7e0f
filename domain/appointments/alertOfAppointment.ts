import { peopleOn } from '../access';
import { sendAlert, type AlertContent } from '../alerts/sendAlert';
import type { Appointment } from '../records/appointment';
import type { Deed } from '../sync/Deed';
import type { Effect } from '../sync/Effect';
import { maySee } from '../sync/permissions';
import { appointmentPath, appointmentTitle, describeTimeAndPlace } from './describeAppointment';
import { isAhead } from './reminders';

/** Tells those who can see an appointment its `news`: `Viewing with Maya Collins starts soon`. */
export function sendAppointmentAlert(
  deed: Deed,
  recipientIds: readonly string[],
  appointment: Appointment,
  { kind, news }: { kind: AlertContent['kind']; news: string },
) {
  const { records } = deed;
  const reachable = recipientIds.filter((id) => {
    const member = records.get('user', id);
    return member && maySee(records, member, 'appointment', appointment);
  });
  sendAlert(deed, reachable, {
    kind,
    title: `${appointmentTitle(records, appointment)} ${news}`,
    body: describeTimeAndPlace(records, appointment),
    path: appointmentPath(appointment),
    requestId: appointment.requestId,
    subjectId: appointment.id,
  });
}

/** A booking concerns everyone on the request; a colleague's change, the one who was to go. */
export const alertOfAppointment: Effect = ({ type, before, after }, deed) => {
  if (type !== 'appointment') return;
  const request = deed.records.get('request', after.requestId);
  if (!request || request.deletedAt) return;
  const tell = (recipientIds: string[], news: string) => {
    const others = recipientIds.filter((id) => id !== deed.actorId);
    if (others.length > 0) sendAppointmentAlert(deed, others, after, { kind: 'appointment', news });
  };

  if (!before) return tell(peopleOn(request), 'booked');
  if (isAhead(after, deed.now)) {
    if (!isAhead(before, deed.now)) tell([after.ownerId], 'is on again');
    else if (before.startAt !== after.startAt) tell([after.ownerId], 'moved');
  } else if (isAhead(before, deed.now) && (after.deletedAt || after.outcome === 'cancelled')) {
    tell([after.ownerId], 'cancelled');
  }
};
