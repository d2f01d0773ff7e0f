import { SECOND } from '@domain/time';
import type { Api } from './Api';

const GRACE = 15 * SECOND;

/** Lets calls under way finish. A silent connection or a phone that has gone cannot hold it up. */
export async function closeServer(site: Api) {
  const sweep = setInterval(() => site.server.closeIdleConnections(), SECOND / 10);
  const cutOff = setTimeout(() => {
    site.server.closeAllConnections();
    for (const socket of site.websocketServer.clients) socket.terminate();
  }, GRACE);
  await site.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}
