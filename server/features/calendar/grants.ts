import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { sealerFor } from '@server/sealing';
import { ACCESS_ENDED, GoogleFault } from '@server/services/google/GoogleFault';
import { googleClient, type GoogleClient } from '@server/services/google/oauth';
import pick from 'lodash/pick.js';
import type { GoogleLink } from './tables';

interface Grant {
  email: string;
  tokens: GoogleClient['credentials'];
}

/** A team's calls to Google take turns, so they stay in order and a slow one holds one worker. */
export const googleQueue = (teamId: string) => `google:${teamId}`;

export const linkOf = (db: Database, userId: string) =>
  db.selectFrom('googleLinks').selectAll().where('userId', '=', userId).executeTakeFirst();

const grants = sealerFor<Grant>('google grants');

export const sealGrant = (context: Context, { email, tokens }: Grant) =>
  grants.seal(context, {
    email,
    tokens: pick(tokens, 'refresh_token', 'access_token', 'expiry_date'),
  });

export const openGrant = (context: Context, { sealedGrant }: GoogleLink) =>
  grants.open(context, sealedGrant);

/** Calls Google as the linked account, and keeps the access token if it was renewed on the way. */
export async function withGrant<Result>(
  context: Context,
  link: GoogleLink,
  work: (client: GoogleClient) => Promise<Result>,
) {
  const grant = openGrant(context, link);
  if (!grant) throw new GoogleFault('revoked', ACCESS_ENDED);
  const client = googleClient(context, { ...grant.tokens });
  try {
    return await work(client);
  } finally {
    if (client.credentials.access_token !== grant.tokens.access_token) {
      const sealedGrant = sealGrant(context, {
        email: grant.email,
        tokens: client.credentials,
      });
      await context.db
        .updateTable('googleLinks')
        .set({ sealedGrant })
        .where('id', '=', link.id)
        .execute();
    }
  }
}
