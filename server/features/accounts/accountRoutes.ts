import { confirmEmailBody, setPasswordBody } from '@domain/accounts';
import { Refusal } from '@domain/Refusal';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { findCaller } from './caller';
import { redeemCode, WRONG_CODE } from './codes';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions } from './sessions';

export function accountRoutes(api: Api, context: Context) {
  const { db, clock } = context;

  api.get('/me', ({ caller }) => ({ user: caller.user }));

  api.post(
    '/me/confirm-email',
    { schema: { body: confirmEmailBody } },
    async ({ caller, body }) => {
      if (!(await redeemCode(context, caller.user.email, body.code)))
        throw new Refusal('invalid', WRONG_CODE, 'code');
      await db
        .updateTable('accounts')
        .set({ emailConfirmedAt: clock() })
        .where('id', '=', caller.accountId)
        .execute();
      return { user: (await findCaller(context, caller)).user };
    },
  );

  api.post('/me/password', { schema: { body: setPasswordBody } }, async ({ caller, body }) => {
    const { accountId, sessionId } = caller;
    const current = await db
      .selectFrom('accounts')
      .select('passwordHash')
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow();
    if (
      current.passwordHash &&
      !(await passwordMatches(current.passwordHash, body.currentPassword ?? ''))
    ) {
      throw new Refusal('forbidden', 'This is not your current password', 'currentPassword');
    }
    const passwordHash = await hashPassword(body.password);
    await db.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('accounts')
        .set({ passwordHash })
        .where('id', '=', accountId)
        .execute();
      await endSessions(transaction, accountId, { except: sessionId });
    });
    return { user: (await findCaller(context, caller)).user };
  });
}
