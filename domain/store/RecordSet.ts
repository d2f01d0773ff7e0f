import type { LooseRecord, RecordOf, RecordType } from '../records';
import type { RecordSource } from './RecordSource';

type Index = Map<unknown, Set<LooseRecord>>;

interface Table {
  rows: Map<string, LooseRecord>;
  indexes: Map<string, Index>;
}

const indexKeys = (value: unknown): unknown[] => {
  if (Array.isArray(value)) return value;
  return value === null ? [] : [value];
};

function addToIndex(index: Index, field: string, record: LooseRecord) {
  for (const key of indexKeys(record[field])) {
    const bucket = index.get(key);
    if (bucket) bucket.add(record);
    else index.set(key, new Set<LooseRecord>().add(record));
  }
}

/** Records in memory. A field is indexed the first time it is searched, and kept in step. */
export class RecordSet implements RecordSource {
  private readonly tables: Partial<Record<RecordType, Table>> = {};

  get<Type extends RecordType>(type: Type, id: string) {
    return this.tables[type]?.rows.get(id) as RecordOf<Type> | undefined;
  }

  all<Type extends RecordType>(type: Type) {
    return Array.from(this.table(type).rows.values()) as RecordOf<Type>[];
  }

  where<Type extends RecordType>(type: Type, field: keyof RecordOf<Type> & string, value: string) {
    const { rows, indexes } = this.table(type);
    let index = indexes.get(field);
    if (!index) {
      index = new Map();
      for (const record of rows.values()) addToIndex(index, field, record);
      indexes.set(field, index);
    }
    return Array.from(index.get(value) ?? []) as RecordOf<Type>[];
  }

  put(type: RecordType, record: LooseRecord) {
    const table = this.table(type);
    if (table.indexes.size > 0) {
      this.unindex(table, record.id);
      for (const [field, index] of table.indexes) addToIndex(index, field, record);
    }
    table.rows.set(record.id, record);
  }

  drop(type: RecordType, id: string) {
    const table = this.table(type);
    this.unindex(table, id);
    table.rows.delete(id);
  }

  private unindex({ rows, indexes }: Table, id: string) {
    const record = rows.get(id);
    if (!record) return;
    for (const [field, index] of indexes) {
      for (const key of indexKeys(record[field])) index.get(key)?.delete(record);
    }
  }

  private table(type: RecordType): Table {
    return (this.tables[type] ??= { rows: new Map(), indexes: new Map() });
  }
}
