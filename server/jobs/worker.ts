import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Context } from '../Context';
import { openPool } from '../db/connect';
import { withoutValues } from '../http/logging';
import { releaseAbandonedJobs, showSignOfLife } from './releaseAbandonedJobs';

const CONCURRENCY = 4;

const jobsOf = ({ features }: Context) => [
  releaseAbandonedJobs,
  ...features.flatMap(({ jobs = [] }) => jobs),
];

export const taskListOf = (context: Context): TaskList =>
  Object.fromEntries(
    jobsOf(context).map((job) => [
      job.name,
      (payload, { job: { attempts } }) =>
        job.run(context, payload as never, attempts).catch(rethrowWithoutValues),
    ]),
  );

/** The queue stores a failure's message, where an erasure would never find it. */
function rethrowWithoutValues(error: unknown): never {
  const stack = withoutValues((error instanceof Error && error.stack) || '');
  throw Object.assign(new Error(withoutValues(String(error))), { stack });
}

export async function startWorker(context: Context, log: FastifyBaseLogger) {
  // One connection only listens for new jobs.
  const pgPool = openPool(context.settings.databaseUrl, CONCURRENCY + 1);
  const start = () =>
    run({
      pgPool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      events: showSignOfLife((error) => log.error(error)),
      taskList: taskListOf(context),
      parsedCronItems: parseCronItems(
        jobsOf(context).flatMap(({ name, schedule }) =>
          schedule ? [{ task: name, match: schedule, options: { maxAttempts: 3 } }] : [],
        ),
      ),
      logger: new Logger(() => (level, message) => {
        if (level === 'error') log.error(message);
      }),
    });

  let runner: Promise<Runner | void> = Promise.resolve(await start());
  let stopping = false;

  // A runner gives up when the database stays away for long, and the process must not go on without.
  async function keepRunning() {
    for (;;) {
      await (await runner)?.promise.catch((error) => log.error(error));
      await pause(SECOND, undefined, { ref: false });
      if (stopping) return;
      runner = start().catch((error) => log.error(error));
    }
  }
  void keepRunning();

  return {
    async stop() {
      stopping = true;
      await (await runner)?.stop().catch((error) => log.error(error));
      await pgPool.end();
    },
  };
}
