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
  for (const reading of readingsOf(records.list('request')))
    yield reading.ledger ?? readHistory(reading, records);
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

interface Reading {
  requests: readonly CustomerRequest[];
  ledger?: Ledger;
}

const readingsOf = perStretch((requests: Reading['requests']): Reading => ({ requests }));

function readHistory(reading: Reading, records: RecordView) {
  const ledger = ledgerOf(
    reading.requests.flatMap((request) =>
      requestEntries(request, movesIn(records.where('historyEvent', 'requestId', request.id))),
    ),
  );
  // A move makes a new request and so a new stretch, but its history may come some pages later.
  if (records.isWhole()) reading.ledger = ledger;
  return ledger;
}
