import { audienceKeys, isLead, type Actor } from '@domain/access';
import { LOAD_GROUPS, RECORD_TYPES, type RecordType } from '@domain/records';
import { LEAD_ONLY_TEAM_FIELDS } from '@domain/records/team';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { sql, type RawBuilder } from 'kysely';
import { cursorAtEnd, formatCursor, parseCursor, readStanding, type Standing } from './cursor';
import { recordJson, tableOf } from './recordTables';

export interface PageRequest {
  cursor?: string | null;
  limit: number;
}

/** The next records and removals for a member, read in one snapshot, as JSON text. */
export function readPage({ db, clock }: Context, member: Actor, request: PageRequest) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const standing = await readStanding(snapshot, member);
      const cursor = parseCursor(request.cursor, standing);
      const hasNews = (name: string, after: number) => (standing.latest[name] ?? 0) > after;
      let room = request.limit;

      /** Fills what room is left, and gives the version that it has read up to. */
      async function fill(entries: string[], after: number, selects: RawBuilder<unknown>[]) {
        if (room === 0) return after;
        const parts = await readInVersionOrder(snapshot, selects, room);
        for (const { type, items, count } of parts) {
          entries.push(`"${type}":[${items}]`);
          room -= count;
        }
        return room > 0 ? standing.version : Math.max(...parts.map(({ last }) => last));
      }

      const removed: string[] = [];
      const removals = hasNews('removals', cursor.removals)
        ? [selectRemovals(standing, cursor.removals)]
        : [];
      cursor.removals = await fill(removed, cursor.removals, removals);

      const records: string[] = [];
      for (const [index, group] of LOAD_GROUPS.entries()) {
        const after = cursor.groups[index] ?? 0;
        const selects = group
          .filter((type) => hasNews(type, after))
          .map((type) => selectRecords(standing, type, after));
        cursor.groups[index] = await fill(records, after, selects);
      }

      const more = room === 0;
      const total = more && !request.cursor ? await countVisible(snapshot, standing) : undefined;
      const head = { cursor: formatCursor(cursor), more, now: clock(), total };
      const json = `${JSON.stringify(head).slice(0, -1)},"records":{${records.join()}},"removed":{${removed.join()}}}`;
      return {
        json,
        more,
        isEmpty: room === request.limit,
        viewer: standing,
        endCursor: cursorAtEnd(standing),
      };
    });
}

const visibleTo = (viewer: Actor) =>
  sql`t.team_id = ${viewer.teamId} and (t.audience is null or t.audience && ${audienceKeys(viewer)})`;

function selectRecords(viewer: Actor, type: RecordType, after: number) {
  const withheld = type === 'team' && !isLead(viewer) ? LEAD_ONLY_TEAM_FIELDS : [];
  return sql`
    select ${sql.lit(type)} as type, t.version, ${sql.raw(recordJson(type, withheld))}::text as item
    from ${sql.id(tableOf(type))} t where ${visibleTo(viewer)} and t.version > ${after}`;
}

const typesInUse = ({ latest }: Standing) => RECORD_TYPES.filter((type) => type in latest);

function selectRemovals(viewer: Standing, after: number) {
  // A record that has come back into sight is sent, and must not be dropped as well.
  const isBack = typesInUse(viewer).map(
    (type) => sql`when ${sql.lit(type)} then
      (select true from ${sql.id(tableOf(type))} t where ${visibleTo(viewer)} and t.id = removal.record_id)`,
  );
  return sql`
    select type, version, to_json(record_id)::text as item
    from (select * from removals t where ${visibleTo(viewer)} and t.version > ${after}) removal
    where case type ${sql.join(isBack, sql` `)} end is null`;
}

async function readInVersionOrder(db: Database, selects: RawBuilder<unknown>[], limit: number) {
  if (selects.length === 0) return [];
  // Ordered one by one, the tables are merged from their indexes and none is read to its end.
  const ordered = selects.map((select) => sql`(${select} order by version limit ${limit})`);
  const { rows } = await sql<{ type: string; items: string; count: number; last: number }>`
    select type, string_agg(item, ',') as items, count(*) as count, max(version) as last
    from (select * from (${sql.join(ordered, sql` union all `)}) merged order by version limit ${limit}) page
    group by type`.execute(db);
  return rows;
}

async function countVisible(db: Database, viewer: Standing) {
  const counts = typesInUse(viewer).map(
    (type) => sql`(select count(*) from ${sql.id(tableOf(type))} t where ${visibleTo(viewer)})`,
  );
  const { rows } = await sql<{
    total: number;
  }>`select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return rows[0]?.total;
}
