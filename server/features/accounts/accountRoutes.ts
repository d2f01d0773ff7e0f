import { confirmEmailBody, setPasswordBody } from '@domain/accounts';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { logRevocation } from '../backups/revocationLog';
import { findCaller } from './caller';
import { refuseCommonPassword } from './commonPasswords';
import { hashPassword } from './passwords';
import { requireCode, requirePassword } from './proveIdentity';
import { endSessions } from './sessions';

export function accountRoutes(api: Api, context: Context) {
  const { db, clock } = context;

  api.get('/me', ({ caller }) => ({ user: caller.user }));

  api.post('/me/confirm-email', { schema: { body: confirmEmailBody } }, async (request) => {
    const { caller, body } = request;
    await requireCode(context, request, body.code);
    await db
      .updateTable('accounts')
      .set({ emailConfirmedAt: clock() })
      .where('id', '=', caller.accountId)
      .execute();
    return { user: (await findCaller(context, caller)).user };
  });

  api.post('/me/password', { schema: { body: setPasswordBody } }, async (request) => {
    const { caller, body } = request;
    const { accountId, sessionId } = caller;
    refuseCommonPassword(body.password, 'password');
    if (caller.user.hasPassword)
      await requirePassword(context, request, body.currentPassword ?? '', 'currentPassword');
    const passwordHash = await hashPassword(body.password);
    await db.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('accounts')
        .set({ passwordHash })
        .where('id', '=', accountId)
        .execute();
      await endSessions(transaction, accountId, { except: sessionId });
      await logRevocation(context, transaction, { kind: 'password', userId: accountId });
    });
    return { user: (await findCaller(context, caller)).user };
  });
}
