import { timesOf, type Span } from '@/components/period/periods';
import { isFollowUpOverdue } from '@/features/followUps/followUpState';
import type { RecordView } from '@/sync/SyncState';
import { joinLists } from '@/utils/joinLists';
import type { Award } from '@domain/league/awards';
import { REQUEST_STATUSES, type CustomerRequest } from '@domain/records/request';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import sumBy from 'lodash/sumBy.js';
import { ledgersOf } from './ledgers';

/** One thing that counts towards a member's figures. */
export interface Entry extends Omit<Award, 'kind' | 'at'> {
  kind: Award['kind'] | 'lost' | 'lateTask' | 'overdue';
  /** In milliseconds, which compare many times faster than text. */
  at: number;
  request?: CustomerRequest;
  /** For a request that came in: how long it waited for a first contact, if it has had one. */
  wait?: number;
  /** For a request that came in: how far it got, as a place in `FUNNEL`. */
  stage?: number;
  /** For a loss: the request's, copied to be at hand when thousands are grouped. */
  reason?: string | null;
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

export const countAll = (activity: Activity) => sumBy(KINDS, (kind) => activity(kind).length);

/** All that happened in a span, in the team or for one member, and what is overdue at `now`. */
export function activityIn(records: RecordView, span: Span, now: number, userId?: string) {
  const ledgers = [...ledgersOf(records)];
  const times = timesOf(span);

  function counted(kind: Entry['kind'], entries: Entry[] = []) {
    if (kind === 'overdue')
      return entries.filter(({ request }) => request && isFollowUpOverdue(request, now));
    const within = partIn(times, entries);
    return kind === 'lateTask' ? within.filter(({ done, at }) => done || at < now) : within;
  }
  const theirs = (entries: Entry[]) =>
    userId ? entries.filter((entry) => entry.userId === userId) : entries;
  const partsOf = memoize((kind: Entry['kind']) =>
    ledgers.map((ledger) => theirs(counted(kind, ledger[kind]))),
  );

  const activity: Activity = memoize((kind) => joinLists(partsOf(kind)));
  const earliest = () => min(KINDS.flatMap((kind) => partsOf(kind).map(([first]) => first?.at)));
  return Object.assign(activity, { earliest });
}

function partIn({ from, to }: Span<number>, earliestFirst: readonly Entry[]) {
  const placeOf = (time: number) =>
    sortedIndexBy<Pick<Entry, 'at'>>(earliestFirst, { at: time }, ({ at }) => at);
  return earliestFirst.slice(placeOf(from), placeOf(to));
}
