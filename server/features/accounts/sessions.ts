import { randomUUID } from 'node:crypto';
import { DAY } from '@domain/time';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { signal } from '@server/db/signals';
import { findCaller, signedOut } from './caller';
import { readRefreshToken, signAccessToken, signRefreshToken, type SessionRef } from './tokens';

export const SESSION_LIFETIME = 90 * DAY;

async function tokensFor(context: Context, session: SessionRef, generation: number) {
  const { user } = await findCaller(context, session);
  const accessToken = await signAccessToken(context, session);
  return { accessToken, refreshToken: signRefreshToken(context, session, generation), user };
}

interface Arrival {
  userAgent?: string;
  /** The stored password that was matched, if that is how they signed in. */
  passwordHash?: string;
}

export async function startSession(
  context: Context,
  accountId: string,
  { userAgent = '', passwordHash }: Arrival = {},
) {
  const now = context.clock();
  const { id, generation } = await context.db.transaction().execute(async (db) => {
    // Checking a password is slow. If it was changed meanwhile, this sign-in would outlive it.
    const account = await db
      .selectFrom('accounts')
      .select('passwordHash')
      .where('id', '=', accountId)
      .forShare()
      .executeTakeFirst();
    if (!account || (passwordHash && passwordHash !== account.passwordHash)) throw signedOut();
    return db
      .insertInto('sessions')
      .values({
        id: randomUUID(),
        accountId,
        userAgent: userAgent.slice(0, 300),
        createdAt: now,
        refreshedAt: now,
        expiresAt: new Date(now.getTime() + SESSION_LIFETIME),
      })
      .returning(['id', 'generation'])
      .executeTakeFirstOrThrow();
  });
  return tokensFor(context, { accountId, sessionId: id }, generation);
}

/**
 * Trades a refresh token for its successor. Until that successor is used, the old token gets it
 * again, since the reply may have been lost. After that the old one can only be a stolen copy.
 */
export async function refreshSession(context: Context, token: string) {
  const claim = readRefreshToken(context, token);
  if (!claim) throw signedOut();
  const next = claim.generation + 1;
  const rotated = await context.db
    .updateTable('sessions')
    .set({ generation: next, refreshedAt: context.clock() })
    .where('id', '=', claim.sessionId)
    .where('generation', 'in', [claim.generation, next])
    .executeTakeFirst();
  if (rotated.numUpdatedRows === 0n)
    await endSessions(context.db, claim.accountId, { only: claim.sessionId });
  return tokensFor(context, claim, next);
}

/** Ends an account's sign-ins and closes their sockets. */
export async function endSessions(
  db: Database,
  accountId: string,
  { only, except }: { only?: string; except?: string } = {},
) {
  let ending = db.deleteFrom('sessions').where('accountId', '=', accountId);
  if (only) ending = ending.where('id', '=', only);
  if (except) ending = ending.where('id', '!=', except);
  await ending.execute();
  await signal(accountId).execute(db);
}
