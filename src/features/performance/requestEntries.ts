import { isOpen, REQUEST_STATUSES, type CustomerRequest } from '@domain/records/request';
import { milestonesOf, type Move } from '@domain/requests/milestones';
import type { Entry } from './activity';

/** What one request adds to the figures. Offers and wins count as in the league. */
export function requestEntries(request: CustomerRequest, moves: readonly Move[]) {
  const { id, importId, assigneeId, createdAt, status, followUpAt } = request;
  const entries: Entry[] = [];
  const add = (
    kind: Entry['kind'],
    userId: string,
    at: number,
    { wait, stage, reason }: Partial<Entry> = {},
  ) => entries.push({ kind, recordId: id, userId, at, request, wait, stage, reason });

  if (followUpAt && isOpen(request)) add('overdue', assigneeId, Date.parse(followUpAt));
  const milestones = milestonesOf(request, moves);
  for (const kind of ['offer', 'won', 'lost'] as const) {
    const move = milestones[kind];
    // What an import brought along did not happen on the day of the import.
    if (move && (move.from || !importId))
      add(kind, move.userId, Date.parse(move.at), { reason: request.lostReason });
  }
  if (importId) return entries;

  const receivedAt = Date.parse(createdAt);
  const contact = moves.findLast(({ to }) => to !== 'new' && to !== 'lost');
  const wait = contact?.from ? Math.max(0, Date.parse(contact.at) - receivedAt) : undefined;
  const lostFrom = milestones.offer
    ? 'offer'
    : moves.find(({ to }) => to !== 'won' && to !== 'lost')?.to;
  const stage = REQUEST_STATUSES.indexOf(status === 'lost' ? (lostFrom ?? 'new') : status);
  add('request', assigneeId, receivedAt, { wait, stage });
  return entries;
}
