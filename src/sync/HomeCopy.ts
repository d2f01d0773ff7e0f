import { STATUS_LABELS } from '@domain/labels';
import { isLive, RECORD_TYPES, type AnyRecord, type RecordType } from '@domain/records';
import type { CustomerRequest } from '@domain/records/request';
import { RecordSet } from '@domain/store/RecordSet';
import { DAY } from '@domain/time';
import mapValues from 'lodash/mapValues.js';
import { ChunkMap } from './ChunkMap';
import { listedIn, type ChunkStorage } from './ChunkStorage';
import { neededByHome } from './neededByHome';
import { SortedLists } from './SortedLists';
import type { RecordView } from './SyncState';

// Long enough for a weekend away. After that, Home waits for the whole copy.
const GOOD_FOR = 4 * DAY;

/** A second copy of the few records that Home shows, so that it opens before the rest are read. */
export class HomeCopy {
  readonly chunks = new ChunkMap();
  private readonly held: Partial<Record<RecordType, Map<string, AnyRecord>>> = {};
  private readonly requestTotals = mapValues(STATUS_LABELS, () => 0);

  /** To be told of every request, as it was and as it is. */
  recount(earlier: AnyRecord | undefined, current: AnyRecord | undefined) {
    if (earlier && isLive(earlier)) this.requestTotals[(earlier as CustomerRequest).status]--;
    if (current && isLive(current)) this.requestTotals[(current as CustomerRequest).status]++;
  }

  /** Marks the chunks that must be written again. Gives what the manifest says beside them. */
  renew(records: RecordSet, userId: string, now: number) {
    const goodUntil = now + GOOD_FOR;
    const needed = neededByHome(records, userId, now, goodUntil);
    for (const type of RECORD_TYPES) {
      const earlier = this.held[type] ?? new Map<string, AnyRecord>();
      const current = new Map(needed[type]?.map((record) => [record.id, record]));
      for (const id of earlier.keys()) if (!current.has(id)) this.chunks.noteDropped(type, id);
      for (const [id, record] of current)
        if (earlier.get(id) !== record) this.chunks.noteWritten(type, id);
      this.held[type] = current;
    }
    return { requestTotals: { ...this.requestTotals }, goodUntil };
  }
}

/** Nothing, if there is none on disk or it is too old. `now` is by this device's clock. */
export async function readHomeCopy(disk: ChunkStorage, now: number) {
  const { home, position } = (await disk.readManifest()) ?? {};
  if (!home || !position || now + position.clockOffset > home.goodUntil) return undefined;
  const read = await disk.read(listedIn(home.chunks, RECORD_TYPES));
  if (!read) return undefined;

  const [held, lists] = [new RecordSet(), new SortedLists()];
  for (const { type, records } of read) for (const record of records) held.put(type, record);
  const records: RecordView = {
    get: (type, id) => held.get(type, id),
    where: (type, field, value) => held.where(type, field, value),
    list: (type) => lists.get(type, held, () => held.all(type)),
    isWhole: () => false,
  };
  return { records, requestTotals: home.requestTotals, lastSyncAt: position.heardAt };
}
