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
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { issueCode } from './codes';
import { endSessions, refreshSession, SESSION_LIFETIME, startSession } from './sessions';
import { signInByCode, signInByPassword, signUp } from './signIn';
import { readRefreshToken } from './tokens';

const COOKIE = 'keyturn_refresh';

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

  async function welcome(
    reply: FastifyReply,
    { accountId, ...news }: { accountId: string; passwordEnded?: boolean },
  ) {
    const tokens = await startSession(context, accountId, reply.request.headers['user-agent']);
    return deliver(reply, { ...tokens, ...news });
  }

  api.post('/auth/sign-up', { schema: { body: signUpBody } }, async ({ body }, reply) =>
    welcome(reply, await signUp(context, body)),
  );

  api.post('/auth/code', { schema: { body: codeRequestBody } }, async ({ body }) => {
    await context.db.transaction().execute((db) => issueCode(context, db, body.email));
    return {};
  });

  api.post('/auth/sign-in', { schema: { body: signInBody } }, async ({ body }, reply) => {
    const { email, code, password = '', newPassword } = body;
    return welcome(
      reply,
      code
        ? await signInByCode(context, email, code, newPassword)
        : await signInByPassword(context, email, password),
    );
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
