import { isLead, type Actor } from '@domain/access';
import type { PastImport } from '@domain/transfer/imports';
import type { Database } from '@server/db/connect';
import type { TeamTransaction } from '../../sync/writeTeam';

declare module '@server/db/Tables' {
  interface Tables {
    imports: Omit<PastImport, 'createdAt'> & {
      teamId: string;
      createdAt: Date;
      /** The team's version as it ended: a record with a higher one was worked on since. */
      version: number;
    };
  }
}

const IMPORTS_LISTED = 50;

export async function recordImport(
  { db, teamId, context }: TeamTransaction,
  done: Omit<PastImport, 'createdAt' | 'kept'>,
) {
  const version = db.selectFrom('teamCounters').select('version').where('teamId', '=', teamId);
  await db
    .insertInto('imports')
    .values({ ...done, teamId, version, createdAt: context.clock() })
    .execute();
}

export const findImport = (db: Database, teamId: string, id: string) =>
  db
    .selectFrom('imports')
    .selectAll()
    .where((row) => row.and({ teamId, id }))
    .executeTakeFirst();

/** A lead sees the team's imports, and an agent their own. */
export const listImports = (db: Database, member: Actor) =>
  db
    .selectFrom('imports')
    .select(['id', 'userId', 'kind', 'fileName', 'added', 'createdAt', 'kept'])
    .where('teamId', '=', member.teamId)
    .$if(!isLead(member), (query) => query.where('userId', '=', member.id))
    .orderBy('createdAt', 'desc')
    .limit(IMPORTS_LISTED)
    .execute();
