import { isLive, type AnyRecord, type RecordOf, type RecordType } from '@domain/records';
import type { RecordSource } from '@domain/store/RecordSource';

function timeOf(record: AnyRecord) {
  if ('createdAt' in record) return record.createdAt;
  return 'at' in record ? record.at : record.month;
}

export function newestFirst(a: AnyRecord, b: AnyRecord) {
  const timeA = timeOf(a);
  const timeB = timeOf(b);
  if (timeA !== timeB) return timeA > timeB ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

interface List {
  records: AnyRecord[];
  /** For each place in the order that may have changed, a record that belongs or belonged there. */
  stale: Map<string, AnyRecord>;
}

/** Each type's live records, newest first: sorted when first asked for, and patched after that. */
export class SortedLists {
  private readonly lists: Partial<Record<RecordType, List>> = {};

  /** To be told of a record both as it was and as it is. */
  markChanged(type: RecordType, record: AnyRecord | undefined) {
    if (record) this.lists[type]?.stale.set(timeOf(record) + record.id, record);
  }

  /** The same array for as long as none of the type's records changes. */
  get<Type extends RecordType>(type: Type, source: RecordSource, everyRecord: () => AnyRecord[]) {
    const list = (this.lists[type] ??= {
      records: everyRecord().filter(isLive).sort(newestFirst),
      stale: new Map(),
    });
    if (list.stale.size > 0) {
      list.records = patch(list, (id) => source.get(type, id));
      list.stale.clear();
    }
    return list.records as RecordOf<Type>[];
  }
}

/** Looks at no record but those on the way to each stale place. */
function patch({ records, stale }: List, current: (id: string) => AnyRecord | undefined) {
  const patched: AnyRecord[] = [];
  let taken = 0;
  for (const place of [...stale.values()].sort(newestFirst)) {
    const index = indexFor(place, records, taken);
    for (const record of records.slice(taken, index)) patched.push(record);
    taken = isAt(place, records[index]) ? index + 1 : index;
    const record = current(place.id);
    if (record && isAt(place, record) && isLive(record)) patched.push(record);
  }
  return patched.concat(records.slice(taken));
}

const isAt = (place: AnyRecord, record: AnyRecord | undefined) =>
  record !== undefined && newestFirst(record, place) === 0;

function indexFor(place: AnyRecord, records: AnyRecord[], from: number) {
  let [low, high] = [from, records.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (newestFirst(records[middle] ?? place, place) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
