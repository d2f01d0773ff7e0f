import { EventEmitter } from 'node:events';
import type { WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Job } from './Job';

/** Names a runner's listening connection after it, which shows other processes that it lives. */
export function showSignOfLife(onError: (error: unknown) => void) {
  const events: WorkerEvents = new EventEmitter();
  return events.on('pool:listen:success', ({ workerPool, client }) => {
    const naming = "select set_config('application_name', $1, false)";
    // The runner is about to send its own query, and a connection takes one at a time.
    client.once('drain', () => client.query(naming, [workerPool.id]).catch(onError));
  });
}

/** Left to itself, the queue waits four hours before it retries a killed process's jobs. */
export const releaseAbandonedJobs: Job = {
  name: 'releaseAbandonedJobs',
  schedule: '*/2 * * * *',
  async run({ db }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'
        except select application_name from pg_stat_activity))`.execute(db);
  },
};
