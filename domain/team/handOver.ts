import without from 'lodash/without.js';
import { isLive } from '../records';
import type { RecordSource } from '../store/RecordSource';
import type { Deed } from '../sync/Deed';
import { maySee } from '../sync/permissions';

/** What passes on when a member leaves. Deleted records count, as they may yet be restored. */
export const workOf = (records: RecordSource, memberId: string, now: string) => ({
  request: records.where('request', 'assigneeId', memberId),
  customer: records.where('customer', 'ownerId', memberId),
  listing: records.where('listing', 'ownerId', memberId),
  project: records.where('project', 'ownerId', memberId),
  task: records.where('task', 'assigneeId', memberId).filter(({ done }) => !done),
  appointment: records
    .where('appointment', 'ownerId', memberId)
    .filter(({ startAt }) => startAt > now),
});

/** Gives a member's work to a successor and ends their shares. What they wrote keeps their name. */
export function handOver(deed: Deed, leaverId: string, successorId: string) {
  const { records, teamId } = deed;
  const work = workOf(records, leaverId, deed.now);
  const outOfRotation = records.get('team', teamId)?.outOfRotation ?? [];
  const successor = deed.require('user', successorId);

  // Appointments go before requests, or they would follow those to someone else.
  for (const type of ['customer', 'listing', 'project', 'appointment'] as const) {
    for (const { id } of work[type]) deed.update(type, id, { ownerId: successorId });
  }
  for (const { id } of work.task) deed.update('task', id, { assigneeId: successorId });
  for (const { id, sharedWith } of work.request) {
    deed.update('request', id, {
      assigneeId: successorId,
      sharedWith: without(sharedWith, successorId),
    });
  }
  // A viewing on a colleague's request is no use to someone who cannot open that request.
  for (const { requestId } of work.appointment.filter(isLive)) {
    const request = records.get('request', requestId);
    if (request && !maySee(records, successor, 'request', request)) {
      deed.update('request', requestId, { sharedWith: [...request.sharedWith, successorId] });
    }
  }
  for (const { id, sharedWith } of records.where('request', 'sharedWith', leaverId)) {
    deed.update('request', id, { sharedWith: without(sharedWith, leaverId) });
  }
  if (outOfRotation.includes(leaverId)) {
    deed.update('team', teamId, { outOfRotation: without(outOfRotation, leaverId) });
  }
}
