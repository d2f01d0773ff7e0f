import type { Inquiry } from '@domain/intake/inquiry';
import { takeInquiry } from '@domain/intake/takeInquiry';
import type { Team } from '@domain/records/team';
import { MINUTE } from '@domain/time';
import type { Context } from '@server/Context';
import { enqueue } from '@server/jobs/Job';
import { logInquiry } from '../backups/inquiryLog';
import { readTeam, writeTeam } from '../sync/writeTeam';
import { alertLeadsJob } from './alertLeadsJob';

declare module '@server/db/Tables' {
  interface Tables {
    rotations: { teamId: string; lastMemberId: string };
  }
}

export async function teamWithKey({ db }: Context, key: string) {
  const found =
    /^[0-9a-f]{32}$/.test(key) &&
    (await db
      .selectFrom('teams')
      .select('id')
      .where('intakeKey', '=', key)
      .where('intakeEnabled', '=', true)
      .executeTakeFirst());
  return found ? readTeam(db, found.id, (records) => records.get('team', found.id)) : undefined;
}

/** Under the team's lock, so that inquiries arriving together still take turns. */
export function receiveInquiry(
  context: Context,
  { id: teamId, responseMinutes }: Team,
  inquiry: Inquiry,
) {
  return writeTeam(context, teamId, async (transaction) => {
    const { db } = transaction;
    const rotation = await db
      .selectFrom('rotations')
      .select('lastMemberId')
      .where('teamId', '=', teamId)
      .executeTakeFirst();
    const taken = await transaction.act(null, (deed) =>
      takeInquiry(deed, inquiry, rotation?.lastMemberId),
    );
    if (!taken) return;
    await logInquiry(transaction, { inquiry, request: taken.request });

    const { id: requestId, assigneeId: lastMemberId, createdAt } = taken.request;
    if (taken.tookTurn) {
      await db
        .insertInto('rotations')
        .values({ teamId, lastMemberId })
        .onConflict((conflict) => conflict.column('teamId').doUpdateSet({ lastMemberId }))
        .execute();
    }
    const runAt = new Date(Date.parse(createdAt) + responseMinutes * MINUTE);
    await enqueue(db, alertLeadsJob, [{ payload: { teamId, requestId }, runAt }]);
  });
}
