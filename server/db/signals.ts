import { EventEmitter } from 'node:events';
import type { Audience } from '@domain/access';
import { SECOND } from '@domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'keyturn';

// A notice holds at most 8,000 bytes; past this many people it is for the whole team.
const MAX_NAMED = 100;

/** Wakes the sockets of a team, or of one account, on every process, once the transaction commits. */
export function signal(topic: string, audience: Audience = null) {
  const named = audience && audience.length <= MAX_NAMED ? audience : null;
  return sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic, named])})`;
}

export interface Signals {
  /** `topic` is a team's or an account's id. Returns the function that stops listening. */
  on(topic: string, listener: (audience: Audience) => void): () => void;
  close(): Promise<void>;
}

export async function listenForSignals(
  connectionString: string,
  log: FastifyBaseLogger,
): Promise<Signals> {
  const topics = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen() {
    client = new pg.Client({
      connectionString,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
    });
    client.on('error', (error) => log.warn(`Lost the database's signals: ${error.message}`));
    client.on('notification', ({ payload = '' }) =>
      topics.emit(...(JSON.parse(payload) as [string, Audience])),
    );
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => listen().catch(() => client.end()), SECOND / 2).unref();
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Whatever was signalled while the line was down is found by looking.
    for (const topic of topics.eventNames()) topics.emit(topic, null);
  }
  await listen();

  return {
    on(topic, listener) {
      topics.on(topic, listener);
      return () => void topics.off(topic, listener);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
