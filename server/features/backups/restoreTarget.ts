import type { Database } from '@server/db/connect';
import { sql } from 'kysely';

// An empty schema. It stands while the database may hold people who are yet to be erased again.
const MARK = 'unfinished_restore';

// A server that merely started has filled these.
const BOOKKEEPING = /^(graphile_worker\..*|public\.(kysely_.*|rate_limits|mailed_codes))$/;

export async function hasUnfinishedRestore(db: Database) {
  const { rows } = await sql`select from pg_namespace where nspname = ${MARK}`.execute(db);
  return rows.length > 0;
}

async function holdsData(db: Database) {
  for (const { schema = 'public', name, isView } of await db.introspection.getTables()) {
    if (isView || BOOKKEEPING.test(`${schema}.${name}`)) continue;
    const { rows } = await sql`select from ${sql.id(schema, name)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Clears away empty tables, or what a broken restore left. Refuses to touch anything else. */
export async function beginRestore(db: Database) {
  if (!(await hasUnfinishedRestore(db)) && (await holdsData(db.withoutPlugins())))
    throw new Error('The database holds data. Create an empty one and set DATABASE_URL to it');
  await sql`
    drop schema if exists public, graphile_worker cascade;
    create schema public;
    create schema if not exists ${sql.id(MARK)}`.execute(db);
}

export const finishRestore = (db: Database) => sql`drop schema ${sql.id(MARK)}`.execute(db);
