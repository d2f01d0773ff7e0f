import { eraseMember } from '@domain/erasure/eraseMember';
import { planErasure, type Holding } from '@domain/erasure/planErasure';
import { successionOf } from '@domain/erasure/succession';
import { Refusal } from '@domain/Refusal';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import sortBy from 'lodash/sortBy.js';
import { endSessions } from '../accounts/sessions';
import { logRevocation } from '../backups/revocationLog';
import { forgetCalendars } from '../calendar/forgetCalendars';
import { readTeam, writeTeam, type TeamTransaction } from '../sync/writeTeam';
import { replaceInviteCode } from '../teams/inviteCode';
import { eraseTeam } from './eraseTeam';

interface Erasure {
  userId: string;
  successorId?: string;
  /**
   * Done again after a restore. The log names what was erased, so nothing is judged anew from
   * records that lack what colleagues have added since the backup.
   */
  isReplay?: boolean;
}

/** Erases the user from each team they were ever in. The account goes with the present one. */
export async function eraseAccount(context: Context, erasure: Erasure) {
  const places = await context.db
    .selectFrom('users')
    .select(['teamId', 'deletedAt'])
    .where('id', '=', erasure.userId)
    .execute();

  for (const { teamId, deletedAt } of sortBy(places, (place) => !place.deletedAt)) {
    await writeTeam(context, teamId, async (transaction) => {
      if (!deletedAt) await dropAccount(context, transaction.db, erasure, teamId);
      await eraseFromTeam(transaction, erasure, !deletedAt);
    });
  }
  if (places.every(({ deletedAt }) => deletedAt))
    await context.db.transaction().execute((db) => dropAccount(context, db, erasure, null));
}

async function eraseFromTeam(transaction: TeamTransaction, erasure: Erasure, isMember: boolean) {
  const { db, teamId } = transaction;
  const { userId, successorId, isReplay } = erasure;
  const { erasesTeam, heir } = await readTeam(db, teamId, (records) =>
    successionOf(records, { id: userId, teamId }, successorId),
  );
  if (erasesTeam && isMember && !isReplay) return eraseTeam(transaction);

  for (const table of ['leagueAwards', 'imports'] as const)
    await db.deleteFrom(table).where('teamId', '=', teamId).where('userId', '=', userId).execute();
  const goes = ({ type, isErased }: Holding) =>
    isReplay ? type === 'note' || type === 'answer' : isErased;
  await transaction.act(null, (deed) =>
    eraseMember(deed, userId, planErasure(deed.records, userId).filter(goes), heir),
  );
  if (isMember) await replaceInviteCode(transaction, null);
}

async function dropAccount(
  context: Context,
  db: Database,
  { userId, successorId }: Erasure,
  teamId: string | null,
) {
  await forgetCalendars(db, userId);
  await endSessions(db, userId);
  const account = await db
    .deleteFrom('accounts')
    .where('id', '=', userId)
    .returning(['email', 'teamId'])
    .executeTakeFirst();
  if (account && account.teamId !== teamId)
    throw new Refusal('conflict', 'Your team has just changed. Try again');
  if (account) await db.deleteFrom('mailedCodes').where('email', '=', account.email).execute();
  await db
    .insertInto('erasedAccounts')
    .values({ id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await logRevocation(context, db, { kind: 'account', userId, successorId });
}
