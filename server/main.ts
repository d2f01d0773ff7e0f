import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { SECOND } from '@domain/time';
import { buildServer } from './buildServer';
import { checkHost } from './checkHost';
import { closeServer } from './http/closeServer';
import { startWorker } from './jobs/worker';
import { openContext } from './openContext';
import { realServices } from './realServices';
import { runCommand } from './runCommand';

// Under the 30 seconds after which process managers commonly kill.
const STOP_DEADLINE = 25 * SECOND;

const webRoot = resolve(import.meta.dirname, '../dist/web');

await runCommand('Keyturn could not start.', async (settings) => {
  if (!existsSync(webRoot)) throw new Error('The web app is not built. Run: npm run build');
  await checkHost(settings);

  const context = await openContext(realServices(settings));
  const server = await buildServer(context, { webRoot, logger: { level: 'warn' } });
  await server.listen({ host: settings.host, port: settings.port });
  const worker = await startWorker(context, server.log);

  const askedToStop = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  console.log(`Keyturn is serving ${settings.publicUrl}`);
  await askedToStop;

  setTimeout(() => {
    server.log.error('Calls or jobs were still running at the deadline for stopping');
    process.exit(1);
  }, STOP_DEADLINE).unref();
  await Promise.all([closeServer(server), worker.stop()]);
  await context.db.destroy();
});
