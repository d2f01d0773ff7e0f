import { audienceKeys, isLead, type Actor } from '@domain/access';
import { RECORD_TYPES, type RecordType } from '@domain/records';
import { LEAD_ONLY_TEAM_FIELDS } from '@domain/records/team';
import type { Database } from '@server/db/connect';
import { sql, type RawBuilder } from 'kysely';
import type { Standing } from './cursor';
import { asRecord, tableOf } from './recordTables';

/** One type's share of a page. */
export interface Part {
  type: string;
  /** JSON values with commas between. */
  items: string;
  count: number;
  /** The highest version among them. */
  last: number;
}

// Hidden from the planner, a number cannot sway it, so one plan along the index is kept for all.
const unplanned = (value: number) => sql`(select ${value}::bigint)`;

const visibleTo = (viewer: Actor) =>
  sql`t.team_id = ${viewer.teamId} and (t.audience is null or t.audience && ${audienceKeys(viewer)})`;

const typesInUse = ({ latest }: Standing) => RECORD_TYPES.filter((type) => type in latest);

/** PostgreSQL writes the JSON, so a page is never parsed here. */
export function selectRecords(viewer: Actor, type: RecordType, after: number) {
  const withheld = type === 'team' && !isLead(viewer) ? LEAD_ONLY_TEAM_FIELDS : [];
  return sql`
    select ${sql.lit(type)} as type, t.version, row_to_json(record)::text as item
    from ${sql.id(tableOf(type))} t, lateral ${sql.raw(asRecord(type, withheld))}
    where ${visibleTo(viewer)} and t.version > ${unplanned(after)}`;
}

export function selectRemovals(viewer: Standing, after: number) {
  // A record that has come back into sight is sent, and must not be dropped as well.
  const isBack = RECORD_TYPES.map(
    (type) => `when '${type}' then (
      select t.audience is null or t.audience && removal.keys from ${tableOf(type)} t
      where t.team_id = removal.team_id and t.id = removal.record_id)`,
  );
  return sql`
    select type, version, to_json(record_id)::text as item
    from (
      select *, ${audienceKeys(viewer)}::uuid[] as keys from removals t
      where ${visibleTo(viewer)} and t.version > ${unplanned(after)}
    ) removal
    where case type ${sql.raw(isBack.join(' '))} end is not true`;
}

/**
 * Reads `limit` items from the streams in turn, each stream being its selects merged by version.
 * Gives nothing if the team has changed since `standing` was read.
 */
export async function readParts(
  db: Database,
  { teamId, version }: Standing,
  limit: number,
  streams: RawBuilder<unknown>[][],
): Promise<Part[][] | undefined> {
  const first = sql`order by version limit ${unplanned(limit)}`;
  const merged = streams.flatMap((selects, index) => {
    // Ordered one by one, the tables are merged from their indexes and none is read to its end.
    const ordered = selects.map((select) => sql`(${select} ${first})`);
    if (ordered.length === 0) return [];
    return sql`(select ${sql.lit(index)} as stream, * from (${sql.join(ordered, sql` union all `)}) merged ${first})`;
  });
  if (merged.length === 0) return [];

  const { rows } = await sql<Part & { stream: number | null }>`
    select parts.* from team_counters left join (
      select stream, type, string_agg(item, ',') as items, count(*) as count, max(version) as last
      from (select * from (${sql.join(merged, sql` union all `)}) streams limit ${unplanned(limit)}) page
      group by stream, type
    ) parts on true
    where team_id = ${teamId} and version = ${version}`.execute(db);
  if (rows.length === 0) return undefined;
  return streams.map((_selects, index) => rows.filter(({ stream }) => stream === index));
}

export async function countVisible(db: Database, viewer: Standing) {
  const counts = typesInUse(viewer).map(
    (type) => sql`(select count(*) from ${sql.id(tableOf(type))} t where ${visibleTo(viewer)})`,
  );
  const total = sql<{ total: number }>`select ${sql.join(counts, sql` + `)} as total`;
  return (await total.execute(db)).rows[0]?.total;
}
