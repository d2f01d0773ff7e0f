import { createHash } from 'node:crypto';
import { SECOND } from '@domain/time';
import { auth } from '@googleapis/calendar';
import type { Services } from '@server/Context';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import { askGoogle, GoogleFault, hasStatus } from './GoogleFault';

const EVENTS_SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';

export const GOOGLE_ENDPOINTS = {
  consentUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revokeUrl: 'https://oauth2.googleapis.com/revoke',
  apiUrl: 'https://www.googleapis.com/',
  timeout: 8 * SECOND,
};
export type GoogleEndpoints = typeof GOOGLE_ENDPOINTS;

export type GoogleClient = InstanceType<typeof auth.OAuth2>;
type ConsentOptions = NonNullable<Parameters<GoogleClient['generateAuthUrl']>[0]>;

export function googleClient(
  { settings, googleEndpoints }: Services,
  credentials?: GoogleClient['credentials'],
) {
  if (!settings.google)
    throw new GoogleFault('refused', 'Calendar sync is not set up on this server');
  const { consentUrl, tokenUrl, revokeUrl, timeout } = googleEndpoints;
  return new auth.OAuth2({
    ...settings.google,
    credentials,
    redirectUri: `${settings.publicUrl}/api/google/callback`,
    endpoints: {
      oauth2AuthBaseUrl: consentUrl,
      oauth2TokenUrl: tokenUrl,
      oauth2RevokeUrl: revokeUrl,
    },
    forceRefreshOnFailure: true,
    // Trying again is left to jobs, which wait without holding a worker.
    transporterOptions: { timeout, retryConfig: { retry: 0 } },
  });
}

export const consentUrl = (client: GoogleClient, state: string, verifier: string) =>
  client.generateAuthUrl({
    scope: ['openid', 'email', EVENTS_SCOPE],
    access_type: 'offline',
    // Without it, only an account's first consent brings a refresh token.
    prompt: 'consent',
    state,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256' as ConsentOptions['code_challenge_method'],
  });

const identity = z.object({ sub: z.string(), email: z.string() });

export async function redeemConsent(client: GoogleClient, code: string, codeVerifier: string) {
  const { tokens } = await askGoogle(client.getToken({ code, codeVerifier }));
  if (!tokens.scope?.split(' ').includes(EVENTS_SCOPE)) {
    throw new GoogleFault(
      'refused',
      'Keyturn needs access to your calendar. Try again and leave that box ticked',
    );
  }
  // It came straight from Google over TLS, so its signature needs no check.
  const { sub: subject, email } = identity.parse(decodeJwt(tokens.id_token ?? ''));
  return { subject, email, tokens };
}

export async function revokeGrant(client: GoogleClient) {
  try {
    await askGoogle(client.revokeToken(client.credentials.refresh_token ?? ''));
  } catch (error) {
    const wasRevoked = hasStatus(error, 400);
    if (!wasRevoked) throw error;
  }
}
