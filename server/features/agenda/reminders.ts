import { sendAppointmentAlert } from '@domain/appointments/alertOfAppointment';
import { isAhead, remindedOf, reminderTime } from '@domain/appointments/reminders';
import type { Write } from '@domain/store/Draft';
import type { Deed } from '@domain/sync/Deed';
import { MINUTE, toInstant } from '@domain/time';
import { enqueue, type Job } from '@server/jobs/Job';
import difference from 'lodash/difference.js';
import type { TeamTransaction } from '../sync/writeTeam';
import { writeUnlessErased } from '../teams/writeUnlessErased';

// Jobs fall due by the database's clock, which may be a little ahead of ours.
const CLOCK_SLACK = MINUTE;

export const remindJob: Job<{ teamId: string; id: string }> = {
  name: 'remindOfAppointment',
  run: (context, { teamId, id }) =>
    writeUnlessErased(context, teamId, (transaction) =>
      transaction.act(null, (deed) => remind(deed, id)),
    ),
};

function remind(deed: Deed, id: string) {
  const appointment = deed.records.get('appointment', id);
  if (!appointment || !isAhead(appointment, deed.now)) return;
  const dueFrom = toInstant(reminderTime(appointment) - CLOCK_SLACK);
  if (deed.now < dueFrom) return;

  const reminded = deed.records
    .where('notification', 'requestId', appointment.requestId)
    .filter(
      ({ kind, subjectId, createdAt }) =>
        kind === 'reminder' && subjectId === id && createdAt >= dueFrom,
    )
    .map(({ recipientId }) => recipientId);
  const concerned = remindedOf(appointment, deed.require('request', appointment.requestId));
  sendAppointmentAlert(deed, difference(concerned, reminded), appointment, {
    kind: 'reminder',
    news: 'starts soon',
  });
}

/** One waiting job per appointment. A cancelled one keeps its job, which then finds nothing to do. */
export function scheduleReminders(
  { context, db, teamId }: TeamTransaction,
  writes: readonly Write[],
) {
  const now = toInstant(context.clock());
  const orders = writes.flatMap(({ type, id, before, after }) => {
    if (type !== 'appointment' || !after || !isAhead(after, now)) return [];
    const isScheduled =
      before &&
      isAhead(before, now) &&
      before.startAt === after.startAt &&
      before.ownerId === after.ownerId;
    return isScheduled
      ? []
      : { payload: { teamId, id }, key: id, runAt: new Date(reminderTime(after)) };
  });
  return enqueue(db, remindJob, orders);
}
