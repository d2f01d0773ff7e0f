import { LIMITS } from '@domain/limits';
import { rememberLostAccess } from '@domain/sync/permissions';
import type { Feature } from '@server/Context';
import { asksForGzip } from '@server/http/compression';
import { z } from 'zod';
import { memberOf } from '../accounts/caller';
import { serveLiveSocket } from './live';
import { pushChanges } from './pushChanges';
import { readingAhead } from './readAhead';
import { pageJson } from './readPage';

const MAX_PUSH_BYTES = 16 * 1024 * 1024;

const pageRequest = z.object({
  cursor: z.string().max(200).nullish(),
  limit: z.coerce.number().int().min(1).max(LIMITS.recordsPerPage).default(LIMITS.recordsPerPage),
});

const pushBody = pageRequest.extend({
  changes: z
    .array(z.unknown())
    .max(LIMITS.changesPerPush, `Send at most ${LIMITS.changesPerPush} changes at a time`),
});

export const sync: Feature = {
  effects: [rememberLostAccess],

  routes(api, context) {
    const readPage = readingAhead(context);
    api.get('/sync', { schema: { querystring: pageRequest } }, async (request, reply) => {
      const { page, gzipped } = await readPage(memberOf(request), request.query);
      reply.type('application/json');
      if (!gzipped || !asksForGzip(request)) return reply.send(pageJson(page, context.clock()));
      return reply.header('content-encoding', 'gzip').send(await gzipped(context.clock()));
    });

    api.post(
      '/sync',
      { schema: { body: pushBody }, bodyLimit: MAX_PUSH_BYTES },
      async (request, reply) => {
        const sender = { ...memberOf(request), syncEpoch: request.caller.syncEpoch };
        return reply
          .type('application/json')
          .send(await pushChanges(context, sender, request.body));
      },
    );
  },

  publicRoutes(api, context, signals) {
    api.get('/live', { websocket: true }, (socket, { log }) =>
      serveLiveSocket(context, signals, socket, log),
    );
  },
};
