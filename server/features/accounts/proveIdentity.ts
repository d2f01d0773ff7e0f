import { Refusal } from '@domain/Refusal';
import type { Context } from '@server/Context';
import { countFailure } from '@server/http/rateLimit';
import type { FastifyRequest } from 'fastify';
import { redeemCode, WRONG_CODE } from './codes';
import { codeLimits, passwordLimits } from './limits';
import { passwordMatches } from './passwords';

// Whoever finds an unlocked phone is signed in too, so these share the limits of signing in.

export function requirePassword(
  context: Context,
  request: FastifyRequest,
  password: string,
  field: string,
) {
  const { id, email } = request.caller.user;
  return countFailure(context, passwordLimits(request, email), async () => {
    const account = await context.db
      .selectFrom('accounts')
      .select('passwordHash')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!(await passwordMatches(account?.passwordHash, password)))
      throw new Refusal('forbidden', 'This is not your current password', field);
  });
}

export function requireCode(context: Context, request: FastifyRequest, code: string) {
  const { email } = request.caller.user;
  return countFailure(context, codeLimits(request, email), async () => {
    if (!(await redeemCode(context, email, code))) throw new Refusal('invalid', WRONG_CODE, 'code');
  });
}
