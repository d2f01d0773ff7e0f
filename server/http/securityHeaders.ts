import helmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { Api } from './Api';

export async function addSecurityHeaders(site: Api, { publicUrl }: Settings) {
  await site.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Picked photos are shown and read through blob: addresses.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:', publicUrl.replace(/^http/, 'ws')],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
}
