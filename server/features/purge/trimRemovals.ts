import { DAY } from '@domain/time';
import type { Context } from '@server/Context';
import { sql } from 'kysely';

const REMOVALS_KEPT_FOR = 90 * DAY;

/** Forgets old removals. A device that never heard of them is made to fetch a fresh copy. */
export async function trimRemovals({ db, clock }: Context, teamId: string) {
  const cutoff = new Date(clock().getTime() - REMOVALS_KEPT_FOR);
  await sql`
    with trimmed as (
      delete from removals where team_id = ${teamId} and removed_at < ${cutoff} returning version
    )
    update team_counters set removals_from = (select max(version) from trimmed)
    where team_id = ${teamId} and removals_from < (select max(version) from trimmed)`.execute(db);
}
