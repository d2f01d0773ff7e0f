import type { Actor } from '@domain/access';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  cursorAtEnd,
  formatCursor,
  parseCursor,
  readStanding,
  STREAMS,
  type Standing,
} from './cursor';
import { countVisible, readParts, type Part } from './pageQueries';

export interface PageRequest {
  cursor?: string | null;
  limit: number;
}

type Items = Pick<Part, 'type' | 'items'>[];

export interface StoredPage {
  cursor: string;
  more: boolean;
  total?: number;
  records: Items;
  removed: Items;
  /** The reader's, at the moment that the page shows. */
  standing: Standing;
}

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

async function readUnlessOvertaken(
  db: Database,
  member: Actor,
  request: PageRequest,
): Promise<StoredPage> {
  const standing = await readStanding(db, member);
  const { scope, positions } = parseCursor(request.cursor, standing);
  const streams = STREAMS.map((sources, index) => {
    const after = positions[index] ?? 0;
    return { after, sources: sources.filter((source) => (standing.latest[source] ?? 0) > after) };
  });
  const mayStartRun = !request.cursor && standing.version >= request.limit;
  const [parts, inSight] = await Promise.all([
    readParts(db, standing, streams, request.limit),
    mayStartRun ? countVisible(db, standing) : undefined,
  ]);
  if (!parts) throw new Overtaken();

  const [removed = [], ...records] = parts;
  const more = sumBy(parts.flat(), 'count') === request.limit;
  const reached = positions.map((from, index) => maxBy(parts[index], 'last')?.last ?? from);
  const cursor = more ? formatCursor({ scope, positions: reached }) : cursorAtEnd(standing);
  const total = more ? inSight : undefined;
  return { cursor, more, total, records: records.flat(), removed, standing };
}

export const pageJson = (page: StoredPage, now: Date) => pageBody(page) + pageEnding(now);

export const pageEnding = (now: Date) => `,"now":"${now.toISOString()}"}`;

export function pageBody({ cursor, more, total, records, removed }: StoredPage) {
  const head = JSON.stringify({ cursor, more, total }).slice(0, -1);
  return `${head},"records":${asJson(records)},"removed":${asJson(removed)}`;
}

const asJson = (parts: Items) =>
  `{${parts.map(({ type, items }) => `"${type}":[${items}]`).join()}}`;
