import type { RecordType } from '@domain/records';
import { DELETABLE_TYPES, RESTORABLE_FOR } from '@domain/restorable';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { sql } from 'kysely';
import { tableOf } from '../sync/recordTables';
import { writeTeam } from '../sync/writeTeam';

// The team's lock is let go between batches, so nobody's edit waits long behind a purge.
const BATCH = 500;

/** Erases for good whatever a team deleted longer ago than it can be restored. */
export async function purgeDeleted(context: Context, teamId: string) {
  const cutoff = new Date(context.clock().getTime() - RESTORABLE_FOR);

  async function findExpired(db: Database, limit: number) {
    const selects = DELETABLE_TYPES.map(
      (type) => sql`
        select ${sql.lit(type)} as type, id from ${sql.id(tableOf(type))}
        where team_id = ${teamId} and deleted_at < ${cutoff}`,
    );
    const expired = sql<{ type: RecordType; id: string }>`
      ${sql.join(selects, sql` union all `)} limit ${limit}`;
    return (await expired.execute(db)).rows;
  }

  while ((await findExpired(context.db, 1)).length > 0) {
    await writeTeam(context, teamId, async (transaction) => {
      // Found again under the lock, as a restore may have just arrived.
      const expired = await findExpired(transaction.db, BATCH);
      await transaction.act(null, (deed) => {
        for (const { type, id } of expired) deed.purge(type, id);
      });
    });
  }
}
