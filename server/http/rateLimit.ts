import { createHmac } from 'node:crypto';
import { countOf } from '@domain/text/plural';
import { HOUR, MINUTE, SECOND } from '@domain/time';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../Context';
import { HttpError } from './errors';

declare module '@server/db/Tables' {
  interface Tables {
    rateLimits: { key: string; used: number; resetsAt: Date };
  }
}

/** At most `max` uses in `per` milliseconds. Counted in PostgreSQL, so it holds across processes. */
export interface RateLimit {
  /** What is counted, and for whom. */
  key: string;
  max: number;
  per: number;
}

/** One IPv6 subscriber holds a whole /64, so that counts as one client. */
export const clientOf = (request: FastifyRequest) => normalizeIP(request.ip ?? '');

const storedKey = ({ keyFor }: Context, { key }: RateLimit) =>
  createHmac('sha256', keyFor('rate limits')).update(key).digest('base64url');

/** Counts one use of each limit in turn, and throws a 429 at the first that is used up. */
export async function countUse(context: Context, ...limits: RateLimit[]) {
  const now = context.clock();
  const isOver = sql`rate_limits.resets_at <= ${now}`;
  for (const limit of limits) {
    const { used, resetsAt } = await context.db
      .insertInto('rateLimits')
      .values({
        key: storedKey(context, limit),
        used: 1,
        resetsAt: new Date(now.getTime() + limit.per),
      })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          used: sql`case when ${isOver} then 1 else rate_limits.used + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
        }),
      )
      .returning(['used', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (used > limit.max) throw tooManyTries(resetsAt.getTime() - now.getTime());
  }
}

/** Counts `guess` only if it throws. It pays first, so that guesses sent at once gain nothing. */
export async function countFailure<Result>(
  context: Context,
  limits: RateLimit[],
  guess: () => Promise<Result>,
) {
  await countUse(context, ...limits);
  const result = await guess();
  for (const limit of limits) {
    await context.db
      .updateTable('rateLimits')
      .set({ used: sql`greatest(used - 1, 0)` })
      .where('key', '=', storedKey(context, limit))
      .execute();
  }
  return result;
}

function tooManyTries(wait: number) {
  const inWords =
    wait > HOUR
      ? countOf(Math.ceil(wait / HOUR), 'hour')
      : countOf(Math.ceil(wait / MINUTE), 'minute');
  const error = new HttpError(429, 'rate_limited', `Too many tries. Try again in ${inWords}`);
  error.headers['retry-after'] = String(Math.ceil(wait / SECOND));
  return error;
}
