import { isLead, type Actor } from '@domain/access';
import { TEAM_HEADER, type AccountUser } from '@domain/accounts';
import type { Context } from '@server/Context';
import { runSql } from '@server/db/runSql';
import type { Api } from '@server/http/Api';
import { HttpError } from '@server/http/errors';
import type { FastifyRequest } from 'fastify';
import { readAccessToken, type SessionRef } from './tokens';

export interface Caller extends SessionRef {
  user: AccountUser;
  wasRemoved: boolean;
  syncEpoch: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export const signedOut = () => new HttpError(401, 'unauthorized', 'Sign in again');
export const removedFromTeam = () =>
  new HttpError(403, 'removed', 'You are no longer in this team');

type CallerRow = AccountUser & { removedAt: Date | null; syncEpoch: string };

const SELECT_CALLER = `
  select accounts.id, accounts.email, accounts.team_id, removed_at, sync_epoch, role,
    coalesce(users.name, accounts.name) as name,
    email_confirmed_at is not null as email_confirmed, password_hash is not null as has_password
  from sessions join accounts on accounts.id = account_id
    left join users on users.team_id = accounts.team_id and users.id = accounts.id
  where sessions.id = $1 and expires_at > $2`;

/** Team and role come from the database on every call, so a change to either holds at once. */
export async function findCaller(
  { db, clock }: Context,
  { accountId, sessionId }: SessionRef,
): Promise<Caller> {
  const [row] = await runSql<CallerRow>(db, SELECT_CALLER, [sessionId, clock()]);
  if (!row) {
    const erased = await db
      .selectFrom('erasedAccounts')
      .select('id')
      .where('id', '=', accountId)
      .executeTakeFirst();
    throw erased ? new HttpError(401, 'removed', 'This account was deleted') : signedOut();
  }
  const { removedAt, syncEpoch, ...user } = row;
  return { accountId, sessionId, user, syncEpoch, wasRemoved: removedAt !== null };
}

export async function callerFromToken(context: Context, token: string) {
  const session = await readAccessToken(context, token);
  if (!session) throw signedOut();
  return findCaller(context, session);
}

export function requireSignIn(api: Api, context: Context) {
  api.decorateRequest('caller');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  api.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = await callerFromToken(context, token);
  });
}

export function asMember({ user: { id, teamId, role }, wasRemoved }: Caller): Actor {
  if (teamId && role) return { id, teamId, role };
  throw wasRemoved
    ? removedFromTeam()
    : new HttpError(403, 'no_team', 'Create or join a team first');
}

/** The caller as a member of their team. Refuses anyone else. */
export function memberOf({ caller, headers }: FastifyRequest) {
  const member = asMember(caller);
  if ((headers[TEAM_HEADER] ?? member.teamId) !== member.teamId) throw removedFromTeam();
  return member;
}

export function leadOf(request: FastifyRequest) {
  const member = memberOf(request);
  if (!isLead(member)) throw new HttpError(403, 'forbidden', 'Only a lead can do this');
  return member;
}
