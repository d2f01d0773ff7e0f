import type { Context } from '@server/Context';
import { writeTeam, type TeamTransaction } from '../sync/writeTeam';

/** As `writeTeam`, for work that was ordered earlier and may have outlived its team. */
export async function writeUnlessErased(
  context: Context,
  teamId: string,
  work: (transaction: TeamTransaction) => Promise<void>,
) {
  const team = await context.db
    .selectFrom('teamCounters')
    .select('teamId')
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  if (team) await writeTeam(context, teamId, work);
}
