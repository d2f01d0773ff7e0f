import { sql } from 'kysely';
import type { Context } from '../Context';
import type { Database } from '../db/connect';

/** Background work. A throw means "try again later", so it must be safe to run twice. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab time, in UTC, for work that recurs. */
  schedule?: string;
  /** The first `attempt` is 1. */
  run(context: Context, payload: Payload, attempt: number): Promise<void>;
}

interface Order<Payload> {
  /** Ids, or sealed values: payloads sit in the database and in backups. */
  payload: Payload;
  runAt?: Date;
  /** Replaces the waiting job that has the same key. */
  key?: string;
  /** Jobs in one queue run one at a time. */
  queue?: string;
  maxAttempts?: number;
}

/** Given a transaction, the jobs exist exactly if it commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  orders: readonly Order<Payload>[],
) {
  if (orders.length === 0) return;
  const specs = orders.map(({ payload, runAt, key, queue, maxAttempts }) => ({
    identifier: job.name,
    payload,
    run_at: runAt,
    job_key: key && `${job.name}:${key}`,
    queue_name: queue,
    max_attempts: maxAttempts,
  }));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})))
  `.execute(db);
}
