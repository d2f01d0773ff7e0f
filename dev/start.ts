import { buildServer } from '@server/buildServer';
import { startWorker } from '@server/jobs/worker';
import { openContext } from '@server/openContext';
import { realServices } from '@server/realServices';
import { readSettings } from '@server/settings';
import { spawnExpo } from '../scripts/expo';
import { startGoogle } from '../test/standIns/google/startGoogle';
import { devDatabaseUrl, ensureDevDatabase } from './database';
import { startMailbox } from './mailbox';
import { loginOf, SAMPLE_PASSWORD } from './office/staff';
import { seedOffice } from './office/seedOffice';
import { SIZES } from './office/sizes';

const PORT = process.env.PORT ?? '3000';
const APP_PORT = process.env.APP_PORT ?? '8081';

await ensureDevDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

const mailbox = await startMailbox(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text}`),
);

const google = await startGoogle();

const settings = {
  ...readSettings({
    APP_SECRET: 'for development only, never for real data',
    PUBLIC_URL: `http://localhost:${PORT}`,
    MAIL_FROM: 'Keyturn <keyturn@localhost>',
    ...process.env,
    ...google.variables,
    DATABASE_URL: devDatabaseUrl,
    SMTP_URL: mailbox.url,
  }),
  appUrl: `http://localhost:${APP_PORT}`,
};

const context = await openContext({ ...realServices(settings), googleEndpoints: google.endpoints });
const isSeeded = await context.db.selectFrom('accounts').select('id').limit(1).executeTakeFirst();
if (!isSeeded) await seedOffice(context, { size: SIZES.sample, seed: 1 });

const server = await buildServer(context, { logger: { level: 'warn' } });
await startWorker(context, server.log);
await server.listen({ host: settings.host, port: settings.port });

const bundler = spawnExpo(['start', 'dev/app', '--web', '--dev-client', '--port', APP_PORT], {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? settings.publicUrl,
  BROWSER: 'none',
  // Or Expo downloads its DevTools and advertises itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
});
bundler.once('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const)
  process.once(signal, () => bundler.kill(signal));

console.log(`
Keyturn is at ${settings.appUrl}

  Lead      ${loginOf(0)}
  Agents    ${loginOf(1)}, ${loginOf(2)}
  Password  ${SAMPLE_PASSWORD}

Mail is printed here. The Google stand-in shows its events at ${google.url}
`);
