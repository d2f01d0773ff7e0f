import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildServer } from './buildServer';
import { startWorker } from './jobs/worker';
import { openContext } from './openContext';
import { realServices } from './realServices';
import { readSettings } from './settings';

const webRoot = resolve(import.meta.dirname, '../dist/web');

try {
  const settings = readSettings(process.env);
  if (!existsSync(webRoot)) throw new Error('The web app is not built. Run: npm run build');

  const context = await openContext(realServices(settings));
  const server = await buildServer(context, { webRoot, logger: { level: 'warn' } });
  const worker = await startWorker(context, server.log);
  await server.listen({ host: settings.host, port: settings.port });
  console.log(`Keyturn is serving ${settings.publicUrl}`);

  const stop = async () => {
    await Promise.all([server.close(), worker.stop()]);
    await context.db.destroy();
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
} catch (error) {
  console.error(`Keyturn could not start. ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
