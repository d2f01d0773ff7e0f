import type { RecordView } from '@/sync/SyncState';
import { isLive } from '@domain/records';
import { isOpen, type CustomerRequest } from '@domain/records/request';
import { DAY, toInstant } from '@domain/time';
import sortBy from 'lodash/sortBy.js';
import { followUpState } from './followUpState';

/** Why a request is on the day's call list, the most pressing first. */
export const URGENCY_LABELS = {
  overdue: 'Overdue',
  today: 'Due today',
  new: 'New requests',
  quiet: 'Gone quiet',
};
export type Urgency = keyof typeof URGENCY_LABELS;

const QUIET_AFTER = 7 * DAY;

/** Builds the function that says why, if at all, a request needs a call at `now`. */
export function urgencyAt(records: RecordView, now: number) {
  const instant = toInstant(now);
  const quietSince = toInstant(now - QUIET_AFTER);

  const hasNextStep = ({ id }: CustomerRequest) =>
    records
      .where('appointment', 'requestId', id)
      .some((visit) => isLive(visit) && visit.outcome === 'planned' && visit.endAt > instant) ||
    records.where('task', 'requestId', id).some((task) => isLive(task) && !task.done);

  function reasonFor(request: CustomerRequest): Urgency | null {
    const followUp = followUpState(request, now);
    if (followUp) return followUp === 'later' ? null : followUp;
    if (request.status === 'new') return 'new';
    return isOpen(request) && request.updatedAt < quietSince && !hasNextStep(request)
      ? 'quiet'
      : null;
  }

  return (request: CustomerRequest) => {
    const reason = reasonFor(request);
    return reason && !records.get('customer', request.customerId)?.doNotContact ? reason : null;
  };
}

/** Sorts requests into the call list's groups, each with the longest wait first, and the `rest`. */
export function groupByUrgency(
  requests: readonly CustomerRequest[],
  records: RecordView,
  now: number,
) {
  const urgencyOf = urgencyAt(records, now);
  const groups: Record<Urgency | 'rest', CustomerRequest[]> = {
    overdue: [],
    today: [],
    new: [],
    quiet: [],
    rest: [],
  };
  for (const request of requests) groups[urgencyOf(request) ?? 'rest'].push(request);
  return {
    overdue: sortBy(groups.overdue, 'followUpAt'),
    today: sortBy(groups.today, 'followUpAt'),
    new: sortBy(groups.new, 'createdAt'),
    quiet: sortBy(groups.quiet, 'updatedAt'),
    rest: groups.rest,
  };
}
