import {
  CALENDAR_SETTINGS_PATH,
  finishLinkBody,
  PHONE_RETURN_URL,
  startLinkBody,
  type CalendarLinks,
} from '@domain/appointments/calendarLinks';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { HttpError } from '@server/http/errors';
import { GoogleFault } from '@server/services/google/GoogleFault';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { memberOf } from '../accounts/caller';
import { closeFeed, feedUrlOf, openFeed } from './feedAddress';
import { linkOf, openGrant } from './grants';
import { finishLinking, startLinking, unlinkGoogle } from './linkGoogle';
import { writeFeed } from './writeFeed';

const consentAnswer = z.object({ state: z.string().default(''), code: z.string().default('') });
const feedAddress = z.object({ token: z.hex('There is no calendar at this address') });

export function publicCalendarRoutes(api: Api, context: Context) {
  // It only passes Google's answer on to the app, which alone can show that it began the linking.
  api.get('/google/callback', { schema: { querystring: consentAnswer } }, ({ query }, reply) => {
    const app = query.state.startsWith('phone.')
      ? PHONE_RETURN_URL
      : context.settings.appUrl + CALENDAR_SETTINGS_PATH;
    return reply.redirect(
      `${app}?${new URLSearchParams({ attempt: query.state, code: query.code })}`,
    );
  });

  api.get(
    '/calendar/feed/:token.ics',
    { schema: { params: feedAddress } },
    async ({ params }, reply) => {
      const feed = await writeFeed(context, params.token);
      return reply.type('text/calendar; charset=utf-8').send(feed);
    },
  );
}

export function calendarRoutes(api: Api, context: Context) {
  async function linksFor(request: FastifyRequest): Promise<CalendarLinks> {
    const member = memberOf(request);
    const link = await linkOf(context.db, member.id);
    return {
      isGoogleSetUp: context.settings.google !== undefined,
      googleEmail: (link && openGrant(context, link)?.email) ?? null,
      feedUrl: await feedUrlOf(context, member),
    };
  }

  api.get('/calendar/links', linksFor);

  api.post('/google/link', { schema: { body: startLinkBody } }, async ({ caller, body }) => ({
    url: await startLinking(context, caller.sessionId, body.device).catch(passOn),
  }));

  api.post('/google/link/finish', { schema: { body: finishLinkBody } }, async (request) => {
    const { sessionId } = request.caller;
    await finishLinking(context, memberOf(request), { ...request.body, sessionId }).catch(passOn);
    return linksFor(request);
  });

  const plainCalls = {
    '/google/unlink': unlinkGoogle,
    '/calendar/feed': openFeed,
    '/calendar/feed/revoke': closeFeed,
  };
  for (const [path, act] of Object.entries(plainCalls)) {
    api.post(path, async (request) => {
      await act(context, memberOf(request));
      return linksFor(request);
    });
  }
}

function passOn(error: unknown): never {
  if (!(error instanceof GoogleFault)) throw error;
  throw error.kind === 'temporary'
    ? new HttpError(502, 'google_unavailable', `${error.message}. Try again shortly`)
    : new HttpError(400, 'google_refused', error.message);
}
