// Only names from the schemas, and numbers, are spliced into these texts.
import { audienceKeys, isLead, type Actor } from '@domain/access';
import { RECORD_TYPES, type RecordType } from '@domain/records';
import { LEAD_ONLY_TEAM_FIELDS } from '@domain/records/team';
import type { Database } from '@server/db/connect';
import { runSql } from '@server/db/runSql';
import type { Standing } from './cursor';
import { asRecord, tableOf } from './recordTables';

/** Tables that are read as one, in the order of their versions. */
interface Stream {
  sources: readonly (RecordType | 'removals')[];
  after: number;
}

/** One type's share of a page. */
export interface Part {
  type: string;
  /** JSON values with commas between. PostgreSQL writes them, so a page is never parsed here. */
  items: string;
  count: number;
  /** The highest version among them. */
  last: number;
}

const IN_AUDIENCE = '(t.audience is null or t.audience && $2)';

/** Whether the row `t` is in sight of a member, given their team as $1 and `audienceKeys` as $2. */
export const VISIBLE = `t.team_id = $1 and ${IN_AUDIENCE}`;

const INDEXED_BY_AGENT: readonly RecordType[] = ['request', 'note', 'answer', 'historyEvent'];

/** Conditions that between them take each row in sight once. Each is one stretch of an index. */
export function rangesInSight(viewer: Actor, type: RecordType) {
  if (isLead(viewer) || !INDEXED_BY_AGENT.includes(type)) return [VISIBLE];
  return ['($2::uuid[])[1]', '$1::uuid'].map(
    (agent) => `${VISIBLE} and sole_agent(t.team_id, t.audience) = (select ${agent})`,
  );
}

// In a subquery a number cannot sway the planner, so one plan along the index is kept for all.
const LIMIT = 'limit (select $4::bigint)';
const isNewTo = (stream: number) => `t.version > (select ($5::bigint[])[${stream + 1}])`;

// A record that has come back into sight is sent, and must not be dropped as well.
const IS_BACK = RECORD_TYPES.map(
  (type) => `when '${type}' then
    (select ${IN_AUDIENCE} from ${tableOf(type)} t where t.team_id = $1 and t.id = gone.record_id)`,
).join(' ');

const selectRemovals = (stream: number) => `
  select type, version, to_json(record_id)::text as item
  from (select * from removals t where ${VISIBLE} and ${isNewTo(stream)}) gone
  where case type ${IS_BACK} end is not true`;

function selectRecords(viewer: Actor, type: RecordType, stream: number) {
  const withheld = type === 'team' && !isLead(viewer) ? LEAD_ONLY_TEAM_FIELDS : [];
  return rangesInSight(viewer, type).map(
    (range) => `
    select '${type}' as type, t.version, row_to_json(record)::text as item
    from ${tableOf(type)} t, lateral ${asRecord(type, withheld)}
    where ${range} and ${isNewTo(stream)}`,
  );
}

function selectStream(viewer: Actor, { sources }: Stream, stream: number) {
  const tables = sources
    .flatMap((source) =>
      source === 'removals' ? selectRemovals(stream) : selectRecords(viewer, source, stream),
    )
    // Ordered one by one, the tables are merged from their indexes and none is read to its end.
    .map((select) => `(${select} order by version ${LIMIT})`)
    .join(' union all ');
  return `(select ${stream} as stream, * from (${tables}) merged order by version ${LIMIT})`;
}

/** Reads `limit` items from the streams in turn, or nothing if the team has moved past `viewer`. */
export async function readParts(db: Database, viewer: Standing, streams: Stream[], limit: number) {
  const selects = streams.flatMap((stream, index) =>
    stream.sources.length > 0 ? selectStream(viewer, stream, index) : [],
  );
  if (selects.length === 0) return [];
  const text = `
    select parts.* from team_counters left join (
      select stream, type, string_agg(item, ',') as items, count(*) as count, max(version) as last
      from (select * from (${selects.join(' union all ')}) streams ${LIMIT}) page
      group by stream, type
    ) parts on true
    where team_id = $1 and version = $3`;
  const values = [
    viewer.teamId,
    audienceKeys(viewer),
    viewer.version,
    limit,
    streams.map(({ after }) => after),
  ];
  const rows = await runSql<Part & { stream: number | null }>(db, text, values);
  if (rows.length === 0) return undefined;
  return streams.map((_stream, index) => rows.filter(({ stream }) => stream === index));
}

export async function countVisible(db: Database, viewer: Actor) {
  const counts = RECORD_TYPES.flatMap((type) =>
    rangesInSight(viewer, type).map(
      (range) => `(select count(*) from ${tableOf(type)} t where ${range})`,
    ),
  );
  const [sum] = await runSql<{ total: number }>(db, `select ${counts.join(' + ')} as total`, [
    viewer.teamId,
    audienceKeys(viewer),
  ]);
  return sum?.total;
}
