import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import type { Api } from './Api';
import { HttpError } from './errors';

const PREFLIGHT_SECONDS = 3600;

/** The inquiry form and its call, which an office puts on its own website. */
export const isOpenToOtherSites = ({ url }: FastifyRequest) =>
  /^\/(inquiry|api\/intake)\//.test(url);

/** Refuses writes and sockets that another site's page asks a browser for. */
export async function checkOrigins(site: Api, { publicUrl, appUrl }: Settings) {
  await site.register(cors, {
    delegator: async (request: FastifyRequest) => ({
      ...(isOpenToOtherSites(request) ? { origin: '*' } : { origin: appUrl, credentials: true }),
      maxAge: PREFLIGHT_SECONDS,
    }),
  });

  site.addHook('onRequest', async (request) => {
    const { origin, upgrade } = request.headers;
    const onlyReads = ['GET', 'HEAD'].includes(request.method) && !upgrade;
    if (!origin || onlyReads || isOpenToOtherSites(request)) return;
    // A phone's socket gives the address that it called as its origin.
    const ours = [publicUrl, appUrl, `${request.protocol}://${request.host}`];
    if (!ours.includes(origin))
      throw new HttpError(403, 'forbidden', 'This call is not open to other sites');
  });
}
