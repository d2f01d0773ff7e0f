import { isLive, type AnyRecord, type RecordOf, type RecordType } from '@domain/records';
import type { RecordSource } from '@domain/store/RecordSource';

function timeOf(record: AnyRecord) {
  if ('createdAt' in record) return record.createdAt;
  return 'at' in record ? record.at : record.month;
}

export function newestFirst(a: AnyRecord, b: AnyRecord) {
  const timeA = timeOf(a);
  const timeB = timeOf(b);
  if (timeA === timeB) return a.id < b.id ? -1 : 1;
  return timeA > timeB ? -1 : 1;
}

/** Each type's live records, newest first: sorted when first asked for, and patched after that. */
export class SortedLists {
  private readonly lists: Partial<
    Record<RecordType, { records: AnyRecord[]; staleIds: Set<string> }>
  > = {};

  markChanged(type: RecordType, id: string) {
    this.lists[type]?.staleIds.add(id);
  }

  /** The same array for as long as none of the type's records changes. */
  get<Type extends RecordType>(type: Type, source: RecordSource, everyRecord: () => AnyRecord[]) {
    const list = (this.lists[type] ??= {
      records: everyRecord().filter(isLive).sort(newestFirst),
      staleIds: new Set(),
    });
    if (list.staleIds.size > 0) {
      const fresh = [...list.staleIds].flatMap((id): AnyRecord | [] => source.get(type, id) ?? []);
      const kept = list.records.filter(({ id }) => !list.staleIds.has(id));
      list.records = mergeSorted(kept, fresh.filter(isLive).sort(newestFirst));
      list.staleIds.clear();
    }
    return list.records as RecordOf<Type>[];
  }
}

function mergeSorted(many: AnyRecord[], few: AnyRecord[]) {
  const merged: AnyRecord[] = [];
  let taken = 0;
  for (const record of few) {
    for (let next = many[taken]; next && newestFirst(next, record) < 0; next = many[++taken])
      merged.push(next);
    merged.push(record);
  }
  return merged.concat(many.slice(taken));
}
