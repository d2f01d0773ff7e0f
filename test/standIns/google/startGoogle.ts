import Fastify from 'fastify';
import escape from 'lodash/escape.js';
import memoize from 'lodash/memoize.js';
import { GoogleAccount } from './GoogleAccount';
import { page } from './page';
import { serveEvents } from './serveEvents';
import { CLIENT, serveOAuth } from './serveOAuth';

/** A server on loopback that speaks Google's OAuth and Calendar protocols. `/` lists its events. */
export async function startGoogle() {
  const accounts: GoogleAccount[] = [];
  const account = memoize((email: string) => {
    const opened = new GoogleAccount(email);
    accounts.push(opened);
    return opened;
  });

  const site = Fastify({ forceCloseConnections: true });
  site.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  serveOAuth(site, accounts, account);
  await site.register(async (scope) => serveEvents(scope, accounts), {
    prefix: '/calendar/v3/calendars/primary/events',
  });
  site.get('/', (_request, reply) =>
    page(
      reply,
      'Calendars',
      accounts.map(listEvents).join('') || '<p>No account is linked yet.</p>',
    ),
  );
  const url = await site.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    account,
    /** The settings and the service with which a Keyturn server reaches it. */
    variables: { GOOGLE_CLIENT_ID: CLIENT.id, GOOGLE_CLIENT_SECRET: CLIENT.secret },
    endpoints: {
      consentUrl: `${url}/o/oauth2/v2/auth`,
      tokenUrl: `${url}/token`,
      revokeUrl: `${url}/revoke`,
      apiUrl: url,
      timeout: 8000,
    },
    stop: () => site.close(),
  };
}

function listEvents({ email, liveEvents }: GoogleAccount) {
  const items = liveEvents.map(
    ({ summary, start, end, location }) =>
      `<li><b>${escape(summary ?? '')}</b><br>${escape(`${start?.dateTime} to ${end?.dateTime}`)}<br>${escape(location ?? '')}</li>`,
  );
  return `<h2>${escape(email)}</h2><ul>${items.join('') || '<li>No events</li>'}</ul>`;
}
