import type { Span } from '@/components/period/periods';
import { isFollowUpOverdue } from '@/features/followUps/followUpState';
import type { RecordView } from '@/sync/SyncState';
import { joinLists } from '@/utils/joinLists';
import type { Award } from '@domain/league/awards';
import { REQUEST_STATUSES, type CustomerRequest } from '@domain/records/request';
import { toInstant } from '@domain/time';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { ledgersOf } from './ledgers';

/** One thing that counts towards a member's figures. */
export interface Entry extends Omit<Award, 'kind'> {
  kind: Award['kind'] | 'lost' | 'lateTask' | 'overdue';
  request?: CustomerRequest;
  /** For a request that came in: how long it waited for a first contact, if it has had one. */
  wait?: number;
  /** For a request that came in: how far it got, as a place in `FUNNEL`. */
  stage?: number;
  /** For a task not done on time: one that is still open counts only once it is due. */
  done?: boolean;
}

export const FUNNEL = REQUEST_STATUSES.filter((status) => status !== 'lost');

export type Activity = (kind: Entry['kind']) => Entry[];

export function activityOf(entries: readonly Entry[]): Activity {
  const byKind = groupBy(entries, 'kind');
  return (kind) => byKind[kind] ?? [];
}

const KINDS: readonly Entry['kind'][] = [
  'request',
  'offer',
  'won',
  'lost',
  'appointment',
  'task',
  'lateTask',
  'overdue',
];

export const entriesOf = (activity: Activity) => joinLists(KINDS.map((kind) => activity(kind)));

/** All that happened in a span, in the team or for one member, and what is overdue at `now`. */
export function activityIn(
  records: RecordView,
  span: Span,
  now: number,
  userId?: string,
): Activity {
  const ledgers = [...ledgersOf(records)];
  const instant = toInstant(now);

  function inTeam(kind: Entry['kind']) {
    const ofKind = ledgers.map((ledger) => ledger[kind] ?? []);
    if (kind === 'overdue')
      return joinLists(ofKind).filter(({ request }) => request && isFollowUpOverdue(request, now));
    const within = joinLists(ofKind.map((entries) => partIn(span, entries)));
    return kind === 'lateTask' ? within.filter(({ done, at }) => done || at < instant) : within;
  }

  return memoize((kind) =>
    userId ? inTeam(kind).filter((entry) => entry.userId === userId) : inTeam(kind),
  );
}

function partIn({ from, to }: Span, earliestFirst: readonly Entry[]) {
  const placeOf = (instant: string) =>
    sortedIndexBy<Pick<Entry, 'at'>>(earliestFirst, { at: instant }, ({ at }) => at);
  return earliestFirst.slice(placeOf(from), placeOf(to));
}
