import { randomUUID } from 'node:crypto';
import { LIMITS } from '@domain/limits';
import type { Context } from '@server/Context';
import { HttpError } from '@server/http/errors';
import { logRevocation } from '../backups/revocationLog';
import { issueCode, redeemCode, WRONG_CODE } from './codes';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions } from './sessions';

export async function signUp(
  context: Context,
  { name, email, password }: { name: string; email: string; password: string },
) {
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (db) => {
    const account = await db
      .insertInto('accounts')
      .values({ id: randomUUID(), email, name, passwordHash, createdAt: context.clock() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) {
      throw new HttpError(
        409,
        'email_taken',
        'This address has an account. Sign in, with a code if you have no password',
        'email',
      );
    }
    await issueCode(context, db, email);
    return { accountId: account.id };
  });
}

export async function signInByPassword({ db }: Context, email: string, password: string) {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account?.passwordHash || !matches)
    throw new HttpError(401, 'wrong_credentials', 'The e-mail or password is wrong', 'password');
  return { accountId: account.id, passwordHash: account.passwordHash };
}

/** A code proves the address, and so signs up, signs in or replaces a forgotten password. */
export async function signInByCode(
  context: Context,
  email: string,
  code: string,
  newPassword?: string,
) {
  if (!(await redeemCode(context, email, code)))
    throw new HttpError(401, 'wrong_credentials', WRONG_CODE, 'code');
  const newHash = newPassword ? await hashPassword(newPassword) : null;
  const now = context.clock();
  const name = email.slice(0, Math.min(email.indexOf('@'), LIMITS.name));

  return context.db.transaction().execute(async (db) => {
    const account = await db
      .insertInto('accounts')
      .values({ id: randomUUID(), email, name, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'passwordHash', 'emailConfirmedAt'])
      .executeTakeFirstOrThrow();
    // Whoever set a password on an unproved address may not be its owner.
    const unproved = account.emailConfirmedAt === null;
    if (unproved || newHash) {
      await db
        .updateTable('accounts')
        .set({ passwordHash: newHash, emailConfirmedAt: account.emailConfirmedAt ?? now })
        .where('id', '=', account.id)
        .execute();
      await endSessions(db, account.id);
      if (account.passwordHash)
        await logRevocation(context, db, { kind: 'password', userId: account.id });
    }
    return {
      accountId: account.id,
      passwordEnded: unproved && account.passwordHash !== null && !newHash,
    };
  });
}
