import { createHmac, timingSafeEqual, webcrypto } from 'node:crypto';
import { MINUTE } from '@domain/time';
import type { Context } from '@server/Context';
import { jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize.js';

const ACCESS_LIFETIME = 15 * MINUTE;

export interface SessionRef {
  accountId: string;
  sessionId: string;
}

const importKey = memoize((key: Buffer) =>
  webcrypto.subtle.importKey('raw', key, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);
const accessKey = ({ keyFor }: Context) => importKey(keyFor('access tokens'));

export const signAccessToken = async (context: Context, { accountId, sessionId }: SessionRef) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(accountId)
    .setIssuedAt(context.clock())
    .setExpirationTime(new Date(context.clock().getTime() + ACCESS_LIFETIME))
    .sign(await accessKey(context));

export async function readAccessToken(
  context: Context,
  token: string,
): Promise<SessionRef | undefined> {
  const options = { algorithms: ['HS256'], currentDate: context.clock() };
  return jwtVerify<{ sub: string; sid: string }>(token, await accessKey(context), options).then(
    ({ payload }) => ({ accountId: payload.sub, sessionId: payload.sid }),
    () => undefined,
  );
}

/** Derived rather than stored, so that the same token can be given again when a reply is lost. */
export function signRefreshToken(
  { keyFor }: Context,
  { accountId, sessionId }: SessionRef,
  generation: number,
) {
  const claim = [accountId, sessionId, generation].join('.');
  return `${claim}.${createHmac('sha256', keyFor('refresh tokens')).update(claim).digest('base64url')}`;
}

export function readRefreshToken(context: Context, token: string) {
  const [accountId = '', sessionId = '', generation] = token.split('.');
  const claim = { accountId, sessionId, generation: Number(generation) };
  const given = Buffer.from(token);
  const expected = Buffer.from(signRefreshToken(context, claim, claim.generation));
  return given.length === expected.length && timingSafeEqual(given, expected) ? claim : undefined;
}
