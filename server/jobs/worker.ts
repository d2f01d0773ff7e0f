import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Context } from '../Context';
import { openPool } from '../db/connect';

const CONCURRENCY = 4;

const jobsOf = ({ features }: Context) => features.flatMap(({ jobs = [] }) => jobs);

export const taskListOf = (context: Context): TaskList =>
  Object.fromEntries(
    jobsOf(context).map((job) => [
      job.name,
      (payload, { job: { attempts, max_attempts } }) =>
        job.run(context, payload as never, { number: attempts, isLast: attempts >= max_attempts }),
    ]),
  );

export async function startWorker(context: Context, log: FastifyBaseLogger) {
  const pgPool = openPool(context.settings.databaseUrl, CONCURRENCY);
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: taskListOf(context),
    parsedCronItems: parseCronItems(
      jobsOf(context).flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule }] : [],
      ),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
