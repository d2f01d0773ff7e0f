import { isWithin, type Span } from '@/components/period/periods';
import { isFollowUpOverdue } from '@/features/followUps/followUpState';
import type { RecordView } from '@/sync/SyncState';
import { appointmentAward, taskAward, type Award } from '@domain/league/awards';
import { REQUEST_STATUSES, type CustomerRequest } from '@domain/records/request';
import { milestonesOf, movesIn, type Move } from '@domain/requests/milestones';
import { toInstant } from '@domain/time';
import groupBy from 'lodash/groupBy.js';

/** One thing that counts towards a member's figures. */
export interface Entry extends Omit<Award, 'kind'> {
  kind: Award['kind'] | 'lost' | 'lateTask' | 'overdue';
  request?: CustomerRequest;
  /** For a request that came in: how long it waited for a first contact, if it has had one. */
  wait?: number;
  /** For a request that came in: how far it got, as a place in `FUNNEL`. */
  stage?: number;
}

export const FUNNEL = REQUEST_STATUSES.filter((status) => status !== 'lost');

export type Activity = (kind: Entry['kind']) => Entry[];

export function activityOf(entries: readonly Entry[]): Activity {
  const byKind = groupBy(entries, 'kind');
  return (kind) => byKind[kind] ?? [];
}

/** All that happened in a span. Offers, wins, appointments and tasks count as in the league. */
export function entriesIn(records: RecordView, span: Span, now: number) {
  const entries: Entry[] = [];
  const add = (entry: Entry | undefined) =>
    entry && isWithin(span, entry.at) && entries.push(entry);

  for (const request of records.list('request')) {
    // History is read only for requests that were alive and moving then.
    if (request.createdAt < span.to && request.updatedAt >= span.from)
      knownEntries(request, records).forEach(add);
  }
  for (const appointment of records.list('appointment')) add(appointmentAward(appointment));

  const instant = toInstant(now);
  for (const task of records.list('task')) {
    const { id, assigneeId, dueAt, done } = task;
    if (dueAt && (done || dueAt < instant))
      add(taskAward(task) ?? { kind: 'lateTask', recordId: id, userId: assigneeId, at: dueAt });
  }
  return entries;
}

/** These are about the present, whatever the period. */
export const overdueEntries = (records: RecordView, now: number) =>
  records
    .list('request')
    .filter((request) => isFollowUpOverdue(request, now))
    .map((request) =>
      entryFor('overdue', request, { userId: request.assigneeId, at: request.followUpAt ?? '' }),
    );

const entryFor = (
  kind: Entry['kind'],
  request: CustomerRequest,
  { userId, at }: Pick<Move, 'userId' | 'at'>,
): Entry => ({
  kind,
  recordId: request.id,
  userId,
  at,
  request,
});

// A move makes a new request object, so each request's history is read only once.
const known = new WeakMap<CustomerRequest, Entry[]>();

function knownEntries(request: CustomerRequest, records: RecordView) {
  const earlier = known.get(request);
  if (earlier) return earlier;
  const moves = movesIn(records.where('historyEvent', 'requestId', request.id));
  const entries = requestEntries(request, moves);
  // In a long catch-up, its last move may come a page after the request.
  if (moves[0]?.to === request.status) known.set(request, entries);
  return entries;
}

function requestEntries(request: CustomerRequest, moves: Move[]) {
  const { importId, assigneeId, createdAt, status } = request;
  const milestones = milestonesOf(request, moves);
  const entries: Entry[] = [];
  for (const kind of ['offer', 'won', 'lost'] as const) {
    const move = milestones[kind];
    // What an import brought along did not happen on the day of the import.
    if (move && (move.from || !importId)) entries.push(entryFor(kind, request, move));
  }
  if (importId) return entries;

  const received = entryFor('request', request, { userId: assigneeId, at: createdAt });
  const contact = moves.findLast(({ to }) => to !== 'new' && to !== 'lost');
  if (contact?.from) received.wait = Math.max(0, Date.parse(contact.at) - Date.parse(createdAt));
  const lostFrom = milestones.offer
    ? 'offer'
    : moves.find(({ to }) => to !== 'won' && to !== 'lost')?.to;
  received.stage = REQUEST_STATUSES.indexOf(status === 'lost' ? (lostFrom ?? 'new') : status);
  return [received, ...entries];
}
