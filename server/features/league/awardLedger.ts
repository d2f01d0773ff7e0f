import type { Award } from '@domain/league/awards';
import { monthIn } from '@domain/league/monthIn';
import { Parameters, runSql } from '@server/db/runSql';
import { sql } from 'kysely';
import { insertRows } from '../sync/saveRecords';
import type { TeamTransaction } from '../sync/writeTeam';

declare module '@server/db/Tables' {
  interface Tables {
    leagueAwards: Omit<Award, 'at'> & { teamId: string; at: Date; month: string };
  }
}

/** One score's place in the league. */
export interface MemberMonth {
  userId: string;
  month: string;
}

/** Swaps what these records had earned for `awards`. Gives the scores that this may change. */
export async function replaceAwards(
  transaction: TeamTransaction,
  recordIds: readonly string[],
  awards: readonly Award[],
  timeZone: string,
): Promise<MemberMonth[]> {
  const withdrawn = await transaction.db
    .deleteFrom('leagueAwards')
    .where('teamId', '=', transaction.teamId)
    .where('recordId', '=', sql<string>`any(${recordIds})`)
    .returning(['userId', 'month'])
    .execute();
  return [...withdrawn, ...(await fileAwards(transaction, awards, timeZone))];
}

/** Refiles the awards that fall in another month there. Gives the scores that this changes. */
export async function moveAwardsToZone(
  transaction: TeamTransaction,
  timeZone: string,
): Promise<MemberMonth[]> {
  const nearMonthEnds = await transaction.db
    .selectFrom('leagueAwards')
    .selectAll()
    .where('teamId', '=', transaction.teamId)
    .where(sql<boolean>`extract(day from timezone('UTC', at)) not between 2 and 27`)
    .execute();
  const moved = nearMonthEnds
    .filter(({ at, month }) => monthIn(timeZone, at) !== month)
    .map((award) => ({ ...award, at: award.at.toISOString() }));
  return [...moved, ...(await fileAwards(transaction, moved, timeZone))];
}

async function fileAwards(
  { db, teamId }: TeamTransaction,
  awards: readonly Award[],
  timeZone: string,
) {
  if (awards.length === 0) return [];
  const rows = awards.map(({ recordId, kind, userId, at }) => ({
    team_id: teamId,
    record_id: recordId,
    kind,
    user_id: userId,
    at,
    month: monthIn(timeZone, at),
  }));
  const parameters = new Parameters();
  // Someone erased has no address. History still names them, but must not bring their score back.
  const text = `
    ${insertRows(parameters, 'league_awards', rows)}
    where user_id in (select id from users where team_id = ${parameters.add(teamId)} and email <> '')
    on conflict (team_id, record_id, kind) do update set month = excluded.month
    returning user_id, month`;
  return runSql<MemberMonth>(db, text, parameters.values);
}
