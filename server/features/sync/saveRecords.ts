import type { RecordType } from '@domain/records';
import type { Database } from '@server/db/connect';
import { signal } from '@server/db/signals';
import { sql, type RawBuilder } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import type { SavePlan } from './planSave';
import { columnOf, fieldsOf, tableOf } from './recordTables';

interface Moment {
  teamId: string;
  version: number;
  now: string;
}

const byType = <Item extends { type: RecordType }>(items: Item[]) =>
  Object.entries(groupBy(items, 'type')) as [RecordType, Item[]][];

/** SQL that inserts any number of rows, given by column name, as one parameter. */
export const insertRows = (table: string, rows: object[]) => sql`
  insert into ${sql.id(table)} select * from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;

/** Writes a plan in one statement, giving each row its own version. Returns the last one given. */
export async function saveRecords(db: Database, moment: Moment, { rows, removals }: SavePlan) {
  const { teamId, now } = moment;
  let { version } = moment;
  const latest: Record<string, number> = {};
  const steps: RawBuilder<unknown>[] = [];

  for (const [type, group] of byType(rows)) {
    const columns = fieldsOf(type).map((field) => [field, columnOf(field)] as const);
    const values = group.map(({ record, stamps, audience }) => {
      const row: Record<string, unknown> = { version: ++version, stamps, audience };
      for (const [field, column] of columns) row[column] = record[field] ?? undefined;
      return row;
    });
    const updates = ['version', 'stamps', 'audience', ...columns.map(([, column]) => column)]
      .filter((column) => column !== 'id' && column !== 'team_id')
      .map((column) => `"${column}" = excluded."${column}"`);
    steps.push(
      sql`${insertRows(tableOf(type), values)} on conflict (team_id, id) do update set ${sql.raw(updates.join(', '))}`,
    );
    latest[type] = version;
  }

  for (const [type, group] of byType(removals.filter(({ purged }) => purged))) {
    steps.push(
      sql`delete from ${sql.id(tableOf(type))} where team_id = ${teamId} and id = any(${group.map(({ id }) => id)})`,
    );
  }

  if (removals.length > 0) {
    const values = removals.map(({ type, id, audience }) => ({
      type,
      audience,
      team_id: teamId,
      version: ++version,
      record_id: id,
      removed_at: now,
    }));
    steps.push(insertRows('removals', values));
    latest.removals = version;
  }

  steps.push(
    sql`update team_counters set version = ${version}, latest = latest || ${JSON.stringify(latest)} where team_id = ${teamId}`,
  );

  const audiences = [...rows, ...removals].map(({ audience }) => audience);
  const concerned = audiences.every((audience) => audience !== null)
    ? [...new Set(audiences.flat())]
    : null;
  const named = steps.map((step, index) => sql`${sql.id(`step${index}`)} as (${step})`);
  await sql`with ${sql.join(named)} ${signal(teamId, concerned)}`.execute(db);
  return version;
}
