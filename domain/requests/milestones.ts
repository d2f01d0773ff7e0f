import type { HistoryEvent } from '../records/historyEvent';
import type { CustomerRequest, RequestStatus } from '../records/request';

/** A request's arrival at a status, and who held it then. Its creation comes from none. */
export interface Move {
  id: string;
  from: RequestStatus | null;
  to: RequestStatus;
  userId: string;
  at: string;
}

/** The statuses during which an offer, once made, still counts. */
export const keepsOffer = (status: RequestStatus | null) =>
  status === 'offer' || status === 'won' || status === 'lost';

/** Latest first. Ids break ties, so that every reader finds the same order. */
export function movesIn(history: readonly HistoryEvent[]) {
  const moves: Move[] = [];
  for (const { id, kind, payload, at } of history) {
    if (kind === 'created')
      moves.push({ id, from: null, to: payload.status, userId: payload.assigneeId, at });
    if (kind === 'status')
      moves.push({ id, from: payload.from, to: payload.to, userId: payload.assigneeId, at });
  }
  return moves.sort(latestFirst);
}

function latestFirst(a: Move, b: Move) {
  if (!a.from || !b.from) return a.from ? -1 : 1;
  return (a.at === b.at ? a.id > b.id : a.at > b.at) ? -1 : 1;
}

/** The moves that still stand. One that was taken back counts for nothing. */
export function milestonesOf({ status }: CustomerRequest, moves: readonly Move[]) {
  // Retraced by `from` and `to`, as times alone cannot order moves that were saved together.
  const trail: Move[] = [];
  for (let reached: RequestStatus | null = status; keepsOffer(reached);) {
    const move = moves.find((other) => other.to === reached && !trail.includes(other));
    if (move) trail.push(move);
    reached = move?.from ?? null;
  }
  return {
    created: moves.find(({ from }) => !from),
    offer: trail.findLast(({ to }) => to === 'offer'),
    won: status === 'won' ? trail[0] : undefined,
    lost: status === 'lost' ? trail[0] : undefined,
  };
}
