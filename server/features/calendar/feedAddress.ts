import { randomBytes } from 'node:crypto';
import type { Actor } from '@domain/access';
import type { Context } from '@server/Context';
import { loggedKeys, logRevocation } from '../backups/revocationLog';
import { readTeam, writeTeam, type TeamTransaction } from '../sync/writeTeam';

export async function feedUrlOf({ db, settings }: Context, { teamId, id: userId }: Actor) {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('token')
    .where((column) => column.and({ teamId, userId }))
    .executeTakeFirst();
  return feed ? `${settings.publicUrl}/api/calendar/feed/${feed.token}.ics` : null;
}

export const openFeed = (context: Context, { teamId, id }: Actor) =>
  writeTeam(context, teamId, (transaction) =>
    replaceFeed(transaction, id, randomBytes(24).toString('hex')),
  );

export const closeFeed = (context: Context, { teamId, id }: Actor) =>
  writeTeam(context, teamId, (transaction) => replaceFeed(transaction, id, null));

/** Any earlier address stops working. Someone who has left the team gets no new one. */
export async function replaceFeed(
  { context, db, teamId }: TeamTransaction,
  userId: string,
  token: string | null,
) {
  const owner = { teamId, userId };
  const member = await readTeam(db, teamId, (records) => records.get('user', userId));
  if (!member || member.deletedAt) return;

  await db
    .deleteFrom('calendarFeeds')
    .where((column) => column.and(owner))
    .execute();
  if (token) {
    await db
      .insertInto('calendarFeeds')
      .values({ ...owner, token })
      .execute();
  }
  const sealedKey = loggedKeys.seal(context, token);
  await logRevocation(context, db, { kind: 'calendarFeed', ...owner, sealedKey });
}
