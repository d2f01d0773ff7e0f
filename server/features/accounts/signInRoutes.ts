import {
  codeRequestBody,
  COOKIE_HEADER,
  signInBody,
  signUpBody,
  type SignedIn,
} from '@domain/accounts';
import { SECOND } from '@domain/time';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { countFailure, countUse } from '@server/http/rateLimit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { issueCode } from './codes';
import { refuseCommonPassword } from './commonPasswords';
import { addressMailLimit, clientMailLimit, codeLimits, passwordLimits } from './limits';
import { endSessions, refreshSession, SESSION_LIFETIME, startSession } from './sessions';
import { signInByCode, signInByPassword, signUp } from './signIn';
import { readRefreshToken } from './tokens';

const COOKIE = 'keyturn_refresh';

interface Entrant {
  accountId: string;
  passwordHash?: string;
  passwordEnded?: boolean;
}

const refreshBody = z.object({ refreshToken: z.string().max(500).optional() }).nullish();

export function signInRoutes(api: Api, context: Context) {
  const cookieOptions = {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.settings.publicUrl.startsWith('https:'),
  } as const;

  // Another site cannot set the header, so it cannot spend the cookie.
  const usesCookie = (request: FastifyRequest) => COOKIE_HEADER in request.headers;

  const tokenOf = (request: FastifyRequest<{ Body: z.infer<typeof refreshBody> }>) =>
    (usesCookie(request) ? request.cookies[COOKIE] : request.body?.refreshToken) ?? '';

  function deliver(reply: FastifyReply, signedIn: SignedIn): SignedIn {
    const { refreshToken = '', ...rest } = signedIn;
    if (!usesCookie(reply.request)) return signedIn;
    reply.setCookie(COOKIE, refreshToken, { ...cookieOptions, maxAge: SESSION_LIFETIME / SECOND });
    return rest;
  }

  async function welcome(reply: FastifyReply, { accountId, passwordHash, passwordEnded }: Entrant) {
    const userAgent = reply.request.headers['user-agent'];
    const tokens = await startSession(context, accountId, { userAgent, passwordHash });
    return deliver(reply, { ...tokens, passwordEnded });
  }

  api.post('/auth/sign-up', { schema: { body: signUpBody } }, async (request, reply) => {
    refuseCommonPassword(request.body.password, 'password');
    await countUse(context, clientMailLimit(request));
    return welcome(reply, await signUp(context, request.body));
  });

  api.post('/auth/code', { schema: { body: codeRequestBody } }, async (request) => {
    const { email } = request.body;
    await countUse(context, clientMailLimit(request), addressMailLimit(email));
    await context.db.transaction().execute((db) => issueCode(context, db, email));
    return {};
  });

  api.post('/auth/sign-in', { schema: { body: signInBody } }, async (request, reply) => {
    const { email, code, password = '', newPassword } = request.body;
    if (newPassword) refuseCommonPassword(newPassword, 'newPassword');
    const limits = (code ? codeLimits : passwordLimits)(request, email);
    const proved = await countFailure<Entrant>(context, limits, () =>
      code
        ? signInByCode(context, email, code, newPassword)
        : signInByPassword(context, email, password),
    );
    return welcome(reply, proved);
  });

  api.post('/auth/refresh', { schema: { body: refreshBody } }, async (request, reply) =>
    deliver(reply, await refreshSession(context, tokenOf(request))),
  );

  api.post('/auth/sign-out', { schema: { body: refreshBody } }, async (request, reply) => {
    const claim = readRefreshToken(context, tokenOf(request));
    if (claim) await endSessions(context.db, claim.accountId, { only: claim.sessionId });
    if (usesCookie(request)) reply.clearCookie(COOKIE, cookieOptions);
    return {};
  });
}
