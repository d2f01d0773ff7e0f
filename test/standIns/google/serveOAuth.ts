import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { UnsecuredJWT } from 'jose';
import type { GoogleAccount } from './GoogleAccount';
import { page } from './page';

export const CLIENT = {
  id: 'keyturn.apps.stand-in.example',
  secret: 'known to the stand-in alone',
};

type Values = Partial<Record<string, string>>;
type Call = { Querystring: Values; Body: Values };

const CONSENT_FORM = `<form method="post">
  <p><label>Google account <input name="email" type="email" value="agent@gmail.example" required></label></p>
  <p><label><input name="calendar" type="checkbox" checked> See, create, change and delete events on calendars you own</label></p>
  <button name="decision" value="allow">Allow</button> <button name="decision" value="deny">Cancel</button>
</form>`;

function issue(tokens: Set<string>) {
  const token = randomUUID();
  tokens.add(token);
  return token;
}

export function serveOAuth(
  site: FastifyInstance,
  accounts: GoogleAccount[],
  accountFor: (email: string) => GoogleAccount,
) {
  const codes = new Map<string, { account: GoogleAccount; asked: Values; scope: string }>();

  site.get<Call>('/o/oauth2/v2/auth', ({ query }, reply) =>
    query.client_id === CLIENT.id && query.response_type === 'code'
      ? page(reply, 'Keyturn wants access to your account', CONSENT_FORM)
      : page(reply.code(400), 'Error 400: invalid_request', ''),
  );

  site.post<Call>('/o/oauth2/v2/auth', ({ query: asked, body }, reply) => {
    const answer = new URLSearchParams({ state: asked.state ?? '' });
    if (body.decision === 'allow') {
      const code = `4/${randomUUID()}`;
      const scopes = (asked.scope ?? '')
        .split(' ')
        .filter((scope) => body.calendar || !scope.includes('calendar'));
      codes.set(code, { account: accountFor(body.email ?? ''), asked, scope: scopes.join(' ') });
      answer.set('code', code);
    } else {
      answer.set('error', 'access_denied');
    }
    return reply.redirect(`${asked.redirect_uri}?${answer}`);
  });

  function redeem({ code = '', code_verifier = '', redirect_uri }: Values) {
    const consent = codes.get(code);
    codes.delete(code);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    const fits =
      consent?.asked.code_challenge === challenge && consent.asked.redirect_uri === redirect_uri;
    return fits ? consent : undefined;
  }

  site.post<Call>('/token', ({ body }, reply) => {
    if (body.client_id !== CLIENT.id || body.client_secret !== CLIENT.secret) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    const consent = body.grant_type === 'authorization_code' ? redeem(body) : undefined;
    const account =
      consent?.account ??
      accounts.find(({ refreshTokens }) => refreshTokens.has(body.refresh_token ?? ''));
    if (!account) return reply.code(400).send({ error: 'invalid_grant' });
    const mishap = account.takeMishap('token');
    if (mishap)
      return reply.code(mishap.status ?? 500).send({ error: mishap.reason ?? 'internal_failure' });

    const access = {
      access_token: issue(account.accessTokens),
      expires_in: 3599,
      token_type: 'Bearer',
    };
    if (!consent) return access;
    const { access_type, prompt } = consent.asked;
    const isLasting =
      access_type === 'offline' && (prompt === 'consent' || account.refreshTokens.size === 0);
    return {
      ...access,
      scope: consent.scope,
      id_token: new UnsecuredJWT({ sub: account.subject, email: account.email }).encode(),
      refresh_token: isLasting ? issue(account.refreshTokens) : undefined,
    };
  });

  site.post<Call>('/revoke', ({ query: { token = '' } }, reply) => {
    const account = accounts.find(
      ({ refreshTokens, accessTokens }) => refreshTokens.has(token) || accessTokens.has(token),
    );
    if (!account) return reply.code(400).send({ error: 'invalid_token' });
    const mishap = account.takeMishap('revoke');
    if (!mishap) account.revoke();
    return reply.code(mishap?.status ?? 200).send({});
  });
}
