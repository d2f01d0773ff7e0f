import type { Actor } from '@domain/access';
import { LOAD_GROUPS } from '@domain/records';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import sumBy from 'lodash/sumBy.js';
import { cursorAtEnd, formatCursor, parseCursor, readStanding } from './cursor';
import { countVisible, readParts, selectRecords, selectRemovals, type Part } from './pageQueries';

export interface PageRequest {
  cursor?: string | null;
  limit: number;
}

export type StoredPage = Awaited<ReturnType<typeof readUnlessOvertaken>>;

class Overtaken extends Error {}

/** The next records and removals for a member, all as of one moment. */
export function readPage({ db }: Context, member: Actor, request: PageRequest) {
  const read = (connection: Database) => readUnlessOvertaken(connection, member, request);
  // Few reads have a commit fall between their two queries, and only those need a transaction.
  return read(db).catch((error) => {
    if (!(error instanceof Overtaken)) throw error;
    return db.transaction().setIsolationLevel('repeatable read').execute(read);
  });
}

async function readUnlessOvertaken(db: Database, member: Actor, request: PageRequest) {
  const standing = await readStanding(db, member);
  const { scope, removals, groups } = parseCursor(request.cursor, standing);
  const hasNews = (name: string, after = 0) => (standing.latest[name] ?? 0) > after;

  const streams = await readParts(db, standing, request.limit, [
    hasNews('removals', removals) ? [selectRemovals(standing, removals)] : [],
    ...LOAD_GROUPS.map((group, index) =>
      group
        .filter((type) => hasNews(type, groups[index]))
        .map((type) => selectRecords(standing, type, groups[index] ?? 0)),
    ),
  ]);
  if (!streams) throw new Overtaken();

  const [removed = [], ...records] = streams;
  const count = sumBy(streams.flat(), 'count');
  const more = count === request.limit;
  const reached = (from: number, parts: Part[] = []) =>
    Math.max(from, ...parts.map(({ last }) => last));
  const cursor = more
    ? formatCursor({
        scope,
        removals: reached(removals, removed),
        groups: groups.map((from, index) => reached(from, records[index])),
      })
    : cursorAtEnd(standing);

  const total = more && !request.cursor ? await countVisible(db, standing) : undefined;
  return { cursor, more, total, records: records.flat(), removed, isEmpty: count === 0, standing };
}

export function pageJson({ cursor, more, total, records, removed }: StoredPage, now: Date) {
  const head = JSON.stringify({ cursor, more, now, total }).slice(0, -1);
  return `${head},"records":${asJson(records)},"removed":${asJson(removed)}}`;
}

const asJson = (parts: Part[]) =>
  `{${parts.map(({ type, items }) => `"${type}":[${items}]`).join()}}`;
