import type { RecordView } from '@/sync/SyncState';
import { perStretch } from '@/utils/perStretch';
import { appointmentAward, taskAward, type Award } from '@domain/league/awards';
import type { Appointment } from '@domain/records/appointment';
import type { CustomerRequest } from '@domain/records/request';
import type { Task } from '@domain/records/task';
import { movesIn } from '@domain/requests/milestones';
import groupBy from 'lodash/groupBy.js';
import type { Entry } from './activity';
import { requestEntries } from './requestEntries';

/** The entries of a stretch of records: by kind, the earliest first. */
type Ledger = Partial<Record<Entry['kind'], Entry[]>>;

/** All that may count in some period. A stretch is read once, and again when it changes. */
export function* ledgersOf(records: RecordView) {
  for (const reading of readingsOf(records.list('request'))) yield* readOn(reading, records);
  yield* appointmentLedgers(records.list('appointment'));
  yield* taskLedgers(records.list('task'));
}

function ledgerOf(entries: readonly Entry[]): Ledger {
  const byKind = groupBy(entries, ({ kind }) => kind);
  for (const ofKind of Object.values(byKind)) ofKind.sort((a, b) => a.at - b.at);
  return byKind;
}

const entryFor = (award: Award | undefined) => award && { ...award, at: Date.parse(award.at) };

const appointmentLedgers = perStretch((visits: readonly Appointment[]) =>
  ledgerOf(visits.flatMap((visit) => entryFor(appointmentAward(visit)) ?? [])),
);

const taskLedgers = perStretch((tasks: readonly Task[]) =>
  ledgerOf(
    tasks.flatMap((task): Entry | [] => {
      const { id, assigneeId, dueAt, done } = task;
      if (!dueAt) return [];
      return (
        entryFor(taskAward(task)) ?? {
          kind: 'lateTask',
          recordId: id,
          userId: assigneeId,
          at: Date.parse(dueAt),
          done,
        }
      );
    }),
  ),
);

/** A move makes a new request object, so history that has been read stays true for its stretch. */
interface Reading {
  ledgers: Ledger[];
  unread: readonly CustomerRequest[];
}

const readingsOf = perStretch((unread: Reading['unread']): Reading => ({ ledgers: [], unread }));

function readOn(reading: Reading, records: RecordView) {
  if (reading.unread.length === 0) return reading.ledgers;

  const settled: Entry[] = [];
  const provisional: Entry[] = [];
  const unread = [];
  for (const request of reading.unread) {
    const moves = movesIn(records.where('historyEvent', 'requestId', request.id));
    // In a long catch-up, some of its moves may come a page after the request.
    const isWhole = moves[0]?.to === request.status && moves.at(-1)?.from === null;
    (isWhole ? settled : provisional).push(...requestEntries(request, moves));
    if (!isWhole) unread.push(request);
  }
  reading.unread = unread;
  if (settled.length > 0) reading.ledgers.push(ledgerOf(settled));
  return [...reading.ledgers, ledgerOf(provisional)];
}
