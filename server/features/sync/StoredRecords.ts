import type { Audience } from '@domain/access';
import { rulesFor, type AnyRecord, type RecordOf, type RecordType } from '@domain/records';
import { RecordSet } from '@domain/store/RecordSet';
import { recordKey, type RecordSource, type Stamps } from '@domain/store/RecordSource';
import type { Database } from '@server/db/connect';
import { Parameters, runSql } from '@server/db/runSql';
import { columnOf, recordJson, tableOf } from './recordTables';

interface Lookup {
  type: RecordType;
  field: string;
  asked: Set<string>;
  missed: string[];
}

interface StoredRow {
  type: RecordType;
  record: AnyRecord;
  stamps: Stamps;
  audience: Audience;
}

/**
 * A team's records in PostgreSQL, for rules that read synchronously. A read of something not yet
 * loaded finds nothing and is noted. `resolve` then loads all such misses in one query and runs
 * the rules again, so a batch of any size takes a few queries and no rule declares what it reads.
 */
export class StoredRecords implements RecordSource {
  private readonly loaded = new RecordSet();
  private readonly rows = new Map<string, StoredRow>();
  private readonly lookups = new Map<string, Lookup>();

  constructor(
    private readonly db: Database,
    private readonly teamId: string,
  ) {}

  get<Type extends RecordType>(type: Type, id: string) {
    const record = this.loaded.get(type, id);
    if (!record) this.ask(type, 'id', id);
    return record;
  }

  where<Type extends RecordType>(type: Type, field: keyof RecordOf<Type> & string, value: string) {
    this.ask(type, field, value);
    return this.loaded.where(type, field, value);
  }

  peek(type: RecordType, id: string) {
    return this.loaded.get(type, id);
  }

  stamps(type: RecordType, id: string) {
    return this.rows.get(recordKey(type, id))?.stamps;
  }

  /** Who could see the record when it was loaded. */
  audience(type: RecordType, id: string): Audience {
    const row = this.rows.get(recordKey(type, id));
    return row ? row.audience : [];
  }

  /** Gives the outcome of the first run of `work` in which nothing it read was missing. */
  async resolve<Result>(work: () => Result): Promise<Result> {
    for (;;) {
      let result: Result;
      try {
        result = work();
      } catch (error) {
        if (await this.loadMissed()) continue;
        throw error;
      }
      if (!(await this.loadMissed())) return result;
    }
  }

  /** Whether it found anything. If not, the reads that found nothing were right. */
  private async loadMissed() {
    const parameters = new Parameters();
    const selects = [...this.lookups.values()]
      .filter(({ missed }) => missed.length > 0)
      .map((lookup) => this.select(lookup, parameters));
    if (selects.length === 0) return false;
    const known = this.rows.size;
    const rows = await runSql<StoredRow>(this.db, selects.join(' union all '), parameters.values);
    for (const row of rows) {
      this.rows.set(recordKey(row.type, row.record.id), row);
      this.loaded.put(row.type, row.record);
    }
    return this.rows.size > known;
  }

  private select({ type, field, missed }: Lookup, parameters: Parameters) {
    const values = missed.splice(0);
    const isList = rulesFor(type).writes?.lists?.includes(field);
    const matches = isList ? `&& ${parameters.add(values)}` : parameters.isAnyOf(values);
    return `
      select '${type}' as type, ${recordJson(type)} as record, t.stamps, to_json(t.audience) as audience
      from ${tableOf(type)} t
      where t.team_id = ${parameters.add(this.teamId)} and t."${columnOf(field)}" ${matches}`;
  }

  private ask(type: RecordType, field: string, value: string) {
    const name = `${type}.${field}`;
    const lookup = this.lookups.get(name) ?? { type, field, asked: new Set(), missed: [] };
    this.lookups.set(name, lookup);
    if (lookup.asked.has(value)) return;
    lookup.asked.add(value);
    lookup.missed.push(value);
  }
}
