import { createHmac, timingSafeEqual, webcrypto } from 'node:crypto';
import { MINUTE, SECOND } from '@domain/time';
import type { Context } from '@server/Context';
import { jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize.js';

const ACCESS_LIFETIME = 15 * MINUTE;

export interface SessionRef {
  accountId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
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

// A device shows the same token for a quarter of an hour, and checking it waits for a thread.
const MAX_REMEMBERED = 10_000;
const verifiedTokens = memoize((_context: Context) => new Map<string, Claims>());

export async function readAccessToken(
  context: Context,
  token: string,
): Promise<SessionRef | undefined> {
  const verified = verifiedTokens(context);
  const claims = verified.get(token) ?? (await verify(context, token));
  if (!claims || claims.exp * SECOND <= context.clock().getTime()) return undefined;
  if (verified.size >= MAX_REMEMBERED) verified.clear();
  verified.set(token, claims);
  return { accountId: claims.sub, sessionId: claims.sid };
}

async function verify(context: Context, token: string) {
  const options = { algorithms: ['HS256'], currentDate: context.clock(), requiredClaims: ['exp'] };
  return jwtVerify<Claims>(token, await accessKey(context), options).then(
    ({ payload }) => payload,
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
