import { RECORD_TYPES } from '@domain/records';
import { enqueue } from '@server/jobs/Job';
import { sql } from 'kysely';
import { logRevocation } from '../backups/revocationLog';
import { removeTeamFiles } from '../images/photoFiles';
import { tableOf } from '../sync/recordTables';
import type { TeamTransaction } from '../sync/writeTeam';

export async function eraseTeam({ context, db, teamId }: TeamTransaction) {
  await db.updateTable('accounts').set({ teamId: null }).where('teamId', '=', teamId).execute();
  for (const type of RECORD_TYPES)
    await sql`delete from ${sql.id(tableOf(type))} where team_id = ${teamId}`.execute(db);
  // The tables that hold no records cascade from this row.
  await db.deleteFrom('teamCounters').where('teamId', '=', teamId).execute();
  await enqueue(db, removeTeamFiles, [{ payload: { teamId } }]);
  await logRevocation(context, db, { kind: 'team', teamId });
}
