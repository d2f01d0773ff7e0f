import helmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { Api } from './Api';
import { isOpenToOtherSites } from './origins';

export async function addSecurityHeaders(site: Api, { publicUrl }: Settings) {
  const directives = {
    // Picked photos are shown and read through blob: addresses.
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'blob:', 'data:', publicUrl.replace(/^http/, 'ws')],
    fontSrc: ["'self'", 'data:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
  };
  const embeddable = {
    contentSecurityPolicy: { directives: { ...directives, frameAncestors: null } },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    xFrameOptions: false,
  } as const;

  await site.register(helmet, { global: false, contentSecurityPolicy: { directives } });
  site.addHook('onRequest', async (request, reply) => {
    reply.helmet(isOpenToOtherSites(request) ? embeddable : undefined);
  });
}
