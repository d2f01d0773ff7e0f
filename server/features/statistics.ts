import type { Feature } from '@server/Context';
import { sql } from 'kysely';

const BULK_FROM = 100;

/**
 * A plan made while a table was small may scan a whole team for each foreign key that it checks.
 * Autovacuum renews plans only every minute, and never for the rows of an import under way, so a
 * bulk write does it for each table that has doubled.
 */
export const statistics: Feature = {
  async afterSave({ db }, writes) {
    if (writes.length < BULK_FROM) return;
    const { rows } = await sql<{ name: string }>`
      select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'team_id'
        and pg_relation_size(pg_class.oid) / current_setting('block_size')::int > 2 * relpages + 1
    `.execute(db);
    const grown = rows.map(({ name }) => sql`${sql.id(name)} (team_id)`);
    if (grown.length > 0) await sql`analyze (skip_locked) ${sql.join(grown)}`.execute(db);
  },
};
