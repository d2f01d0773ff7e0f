import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import type { Api } from './Api';
import { HttpError } from './errors';

export const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the built app, and its one page at every address that is neither a call nor a file. */
export async function serveWebApp(site: Api, root: string | undefined) {
  if (root) {
    await site.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  site.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isAppAddress =
      ['GET', 'HEAD'].includes(request.method) && !path.startsWith('/api/') && !extname(path);
    if (root && isAppAddress) return reply.code(200).sendFile('index.html');
    throw new HttpError(404, 'not_found', 'There is nothing at this address');
  });
}
