import { readdir, readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connect';

const FOLDER = join(import.meta.dirname, '../migrations');

async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(FOLDER)) {
    migrations[parse(file).name] = {
      async up(db) {
        await sql.raw(await readFile(join(FOLDER, file), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

export async function migrate(db: Database, connectionString: string) {
  await db.transaction().execute(async (lock) => {
    // Processes that start together take turns.
    await sql`select pg_advisory_xact_lock(hashtext('keyturn migrations'))`.execute(lock);
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
    const migrator = new Migrator({
      db,
      provider: { getMigrations },
      allowUnorderedMigrations: true,
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
