import { nameRecord, placeRecord } from '@/features/records/nameRecord';
import type { Actor } from '@domain/access';
import { rulesFor, type LooseRecord, type RecordType } from '@domain/records';
import { childrenOf } from '@domain/records/links';
import { DELETABLE_TYPES, RESTORABLE_FOR } from '@domain/restorable';
import type { RecordSource } from '@domain/store/RecordSource';
import { countOf } from '@domain/text/plural';
import { DAY } from '@domain/time';
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';

export interface Restorable {
  type: RecordType;
  id: string;
  name: string;
  place: string;
  deletedAt: string;
}

// What went with its parent comes back with it, and a merged customer never comes back.
const wasDeletedItself = (record: LooseRecord) =>
  record.deletedAt && !record.deletedWith && !record.mergedIntoId;

/** What this user may restore, latest first. */
export function restorableRecords(records: RecordSource, actor: Actor): Restorable[] {
  const found = DELETABLE_TYPES.flatMap((type) =>
    records
      .where<RecordType>(type, 'teamId', actor.teamId)
      .filter(
        (record) =>
          wasDeletedItself(record) && rulesFor(type).writes?.mayDelete(actor, record, records),
      )
      .map((record: LooseRecord) => ({
        type,
        id: record.id,
        name: nameRecord(records, type, record),
        place: placeRecord(records, type, record),
        deletedAt: String(record.deletedAt),
      })),
  );
  return sortBy(found, 'deletedAt').reverse();
}

export function daysLeft({ deletedAt }: Restorable, now: number) {
  const age = Math.max(0, now - Date.parse(deletedAt));
  return Math.ceil((RESTORABLE_FOR - age) / DAY);
}

/** `2 requests, 1 note`: what comes back with it. */
export function describeCompany(records: RecordSource, { type, id }: Restorable) {
  const along = childrenOf(records, type, id).filter(
    (child) => child.record.deletedWith === id && child.type !== 'notification',
  );
  return Object.entries(countBy(along, (child) => rulesFor(child.type).noun))
    .map(([noun, count]) => countOf(count, noun))
    .join(', ');
}
