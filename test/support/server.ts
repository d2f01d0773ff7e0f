import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '@server/buildServer';
import { writeTeam } from '@server/features/sync/writeTeam';
import { startWorker, taskListOf } from '@server/jobs/worker';
import { openContext } from '@server/openContext';
import { realServices } from '@server/realServices';
import { readSettings } from '@server/settings';
import getPort from 'get-port';
import { Logger, runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { createThrowawayDatabase } from '../../dev/database';
import { startMailbox } from '../../dev/mailbox';
import { startGoogle } from '../standIns/google/startGoogle';

/** A throwaway database, folder, mailbox and port, as the settings that a server reads. */
export async function prepareHost(createDatabase = createThrowawayDatabase) {
  const [database, mailbox, folder, port] = await Promise.all([
    createDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'keyturn-')),
    getPort({ host: '127.0.0.1' }),
  ]);
  const variables = {
    DATABASE_URL: database.url,
    APP_SECRET: 'a secret that only the tests ever use',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    TRUSTED_PROXIES: 'loopback',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'keyturn@office.example',
    DATA_DIR: join(folder, 'files'),
    BACKUP_DIR: join(folder, 'backups'),
  };
  const dispose = () =>
    Promise.all([database.drop(), mailbox.stop(), rm(folder, { recursive: true })]);
  return { variables, mailbox, dispose };
}

/**
 * The real server on such a host. Without `worker`, jobs wait for `runJobs`. `services` is given
 * the settings and returns what to hand in instead of the real thing.
 */
export async function startServer({
  webRoot = undefined,
  worker = false,
  withGoogle = false,
  variables = {},
  services = (_settings) => ({}),
  logger = { level: 'error' },
} = {}) {
  const host = await prepareHost();
  const google = withGoogle ? await startGoogle() : undefined;
  const settings = readSettings({ ...host.variables, ...google?.variables, ...variables });
  let skipped = 0;
  const clock = () => new Date(Date.now() + skipped);

  const context = await openContext({
    ...realServices(settings),
    clock,
    ...(google && { googleEndpoints: google.endpoints }),
    ...services(settings),
  });
  const site = await buildServer(context, { webRoot, logger });
  const runner = worker ? await startWorker(context, site.log) : undefined;
  await site.listen({ host: settings.host, port: settings.port });

  return {
    url: settings.publicUrl,
    context,
    site,
    mailbox: host.mailbox,
    google,
    clock,
    skipAhead: (duration) => (skipped += duration),
    resetClock: () => (skipped = 0),
    /** Writes records through a `Deed`, as the server itself unless an actor is given. */
    act: (teamId, work, actorId = null) =>
      writeTeam(context, teamId, (transaction) => transaction.act(actorId, work)),
    /** Runs every job that is due by the server's clock. */
    async runJobs() {
      await sql`
        select graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs where run_at between now() and ${clock()}), run_at := now())`.execute(
        context.db,
      );
      const quiet = new Logger(() => () => {});
      const due = sql`select from graphile_worker.jobs
        where run_at <= now() and attempts < max_attempts and locked_at is null`;
      // One run can end while a named queue is still being unlocked.
      do {
        await runOnce({
          connectionString: settings.databaseUrl,
          taskList: taskListOf(context),
          noHandleSignals: true,
          logger: quiet,
        });
      } while ((await due.execute(context.db)).rows.length > 0);
    },
    async stop() {
      const closed = Promise.all([site.close(), runner?.stop()]);
      site.server.closeAllConnections();
      await closed;
      await context.db.destroy();
      await Promise.all([host.dispose(), google?.stop()]);
    },
  };
}
