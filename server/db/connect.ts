import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { preparing } from './preparing';
import type { Tables } from './Tables';

export type Database = Kysely<Tables>;

// Versions and counts stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const ignore = () => {};

export function openPool(connectionString: string, max: number) {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    // With less memory, a full page of records is sorted on disk.
    options: '-c jit=off -c work_mem=16MB',
  });
  // A broken connection fails its query and is replaced. Unheard, its event would end the process.
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export const databaseOver = (pool: pg.Pool): Database =>
  new Kysely({
    dialect: new PostgresDialect({ pool: preparing(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

export const connect = (connectionString: string) => databaseOver(openPool(connectionString, 10));
