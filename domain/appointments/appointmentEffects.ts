import { isLead } from '../access';
import { addHistory } from '../history/writeHistory';
import type { Appointment } from '../records/appointment';
import type { Deed } from '../sync/Deed';
import type { Effect, RecordEvent } from '../sync/Effect';
import { maySee } from '../sync/permissions';
import type { AppointmentAction } from './AppointmentHistory';

function actionsIn({ op, before, after }: RecordEvent<'appointment'>): AppointmentAction[] {
  if (!before) return ['booked'];
  const followsItsRequest = before.deletedWith !== after.deletedWith;
  if (op === 'purge' || followsItsRequest) return [];
  if (op !== 'update') return [op === 'delete' ? 'deleted' : 'restored'];

  const changed = (...fields: (keyof Appointment)[]) =>
    fields.some((field) => before[field] !== after[field]);
  const actions: AppointmentAction[] = [];
  if (changed('startAt', 'endAt')) actions.push('moved');
  if (changed('ownerId')) actions.push('handed_over');
  if (changed('outcome')) actions.push(after.outcome);
  return actions.length === 0 && changed('place', 'listingId', 'feedback') ? ['edited'] : actions;
}

const writeAppointmentHistory: Effect = (event, deed) => {
  if (event.type !== 'appointment') return;
  const { id: appointmentId, requestId, ownerId, startAt, endAt } = event.after;
  for (const action of actionsIn(event)) {
    const moved = action === 'moved' && { movedFrom: event.before?.startAt };
    addHistory(deed, requestId, 'appointment', {
      appointmentId,
      action,
      ownerId,
      startAt,
      endAt,
      ...moved,
    });
  }
};

const advanceOnBooking: Effect = ({ type, op, after }, deed) => {
  if (type !== 'appointment' || op !== 'create' || after.outcome === 'cancelled') return;
  const request = deed.records.get('request', after.requestId);
  if (request?.status === 'new' || request?.status === 'contacted') {
    deed.update('request', request.id, { status: 'appointment_set' });
  }
};

/** A future appointment follows the request's assignee, and never stays with one who cannot see it. */
const handOverAppointments: Effect = ({ type, before, after }, deed) => {
  const { records } = deed;
  if (type === 'user' && before && isLead(before) && !isLead(after)) {
    handOver(deed, records.where('appointment', 'ownerId', after.id));
  }
  if (type !== 'request' || !before) return;
  const isReassigned = before.assigneeId !== after.assigneeId;
  if (isReassigned || before.sharedWith.some((id) => !after.sharedWith.includes(id))) {
    const appointments = records.where('appointment', 'requestId', after.id);
    handOver(deed, appointments, isReassigned ? before.assigneeId : undefined);
  }
};

function handOver(deed: Deed, appointments: Appointment[], formerAssigneeId?: string) {
  const { records, now } = deed;
  // In a set order, so that a device and the server give the history entries the same ids.
  const future = appointments
    .filter(({ startAt }) => startAt > now)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const { id, requestId, ownerId } of future) {
    const request = records.get('request', requestId);
    const owner = records.get('user', ownerId);
    if (!request || !owner) continue;
    if (ownerId === formerAssigneeId || !maySee(records, owner, 'request', request)) {
      deed.update('appointment', id, { ownerId: request.assigneeId });
    }
  }
}

export const APPOINTMENT_EFFECTS = [
  writeAppointmentHistory,
  advanceOnBooking,
  handOverAppointments,
];
