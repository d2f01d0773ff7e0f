import { EventEmitter } from 'node:events';
import { SECOND } from '@domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';

export const SIGNAL_CHANNEL = 'keyturn';

/** PostgreSQL refuses a notice of 8,000 bytes, and the topic needs some of them. */
export const MAX_DETAIL_BYTES = 7900;

export const signalText = (topic: string, detail = '') => `${topic} ${detail}`;

/** Wakes the sockets of a team, or of one account, on every process, once the transaction commits. */
export const signal = (topic: string) =>
  sql`select pg_notify(${SIGNAL_CHANNEL}, ${signalText(topic)})`;

export interface Signals {
  /** `topic` is a team's or an account's id. Returns the function that stops listening. */
  on(topic: string, listener: (detail: string) => void): () => void;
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
    client.on('notification', ({ payload = '' }) => {
      const [topic = '', detail = ''] = payload.split(' ');
      for (const listener of topics.listeners(topic)) listener(detail);
    });
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => listen().catch(() => client.end()), SECOND / 2).unref();
    });
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    // Whatever was signalled while the line was down is found by looking.
    for (const topic of topics.eventNames()) topics.emit(topic, '');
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
