import type { RecordType } from '@domain/records';
import type { Database } from '@server/db/connect';
import { Parameters, runSql } from '@server/db/runSql';
import { SIGNAL_CHANNEL, signalText } from '@server/db/signals';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import type { SavePlan } from './planSave';
import { columnOf, fieldsOf, tableOf } from './recordTables';

interface Moment {
  teamId: string;
  /** The last one given so far. */
  version: number;
  now: string;
  /** What the team's sockets are told on commit. */
  detail: string;
}

const byType = <Item extends { type: RecordType }>(items: Item[]) =>
  Object.entries(groupBy(items, 'type')) as [RecordType, Item[]][];

/** SQL that inserts any number of rows, given by column name, as one parameter. */
export const insertRows = (parameters: Parameters, table: string, rows: object[]) =>
  `insert into ${table} select * from json_populate_recordset(null::${table}, ${parameters.add(JSON.stringify(rows))})`;

const orReplace = memoize((type: RecordType) => {
  const updates = ['version', 'stamps', 'audience', ...fieldsOf(type).map(columnOf)]
    .filter((column) => column !== 'id' && column !== 'team_id')
    .map((column) => `"${column}" = excluded."${column}"`);
  return `on conflict (team_id, id) do update set ${updates.join(', ')}`;
});

/** Writes a plan in one statement, giving each row and removal its own version. */
export async function saveRecords(db: Database, moment: Moment, { rows, removals }: SavePlan) {
  const { teamId, now, detail } = moment;
  let { version } = moment;
  const parameters = new Parameters();
  const ofTeam = `team_id = ${parameters.add(teamId)}`;
  const latest: Record<string, number> = {};
  const steps: string[] = [];

  for (const [type, group] of byType(rows)) {
    const columns = fieldsOf(type).map((field) => [field, columnOf(field)] as const);
    const values = group.map(({ record, stamps, audience }) => {
      const row: Record<string, unknown> = { version: ++version, stamps, audience };
      for (const [field, column] of columns) row[column] = record[field] ?? undefined;
      return row;
    });
    steps.push(`${insertRows(parameters, tableOf(type), values)} ${orReplace(type)}`);
    latest[type] = version;
  }

  for (const [type, group] of byType(removals.filter(({ purged }) => purged))) {
    const ids = parameters.add(group.map(({ id }) => id));
    steps.push(`delete from ${tableOf(type)} where ${ofTeam} and id = any(${ids})`);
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
    steps.push(insertRows(parameters, 'removals', values));
    latest.removals = version;
  }

  steps.push(`
    update team_counters
    set version = ${parameters.add(version)}, latest = latest || ${parameters.add(JSON.stringify(latest))}
    where ${ofTeam}`);

  const named = steps.map((step, index) => `step${index} as (${step})`);
  const notify = `select pg_notify('${SIGNAL_CHANNEL}', ${parameters.add(signalText(teamId, detail))})`;
  await runSql(db, `with ${named.join()} ${notify}`, parameters.values);
}
