import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/keyturn_dev`;

function urlOf(name: string) {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

async function administer(work: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(urlOf('postgres'));
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Could not use PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${message || code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to a role that may create databases:\n' +
        '  export DATABASE_URL=postgres://USER:PASSWORD@localhost/keyturn_dev',
    );
  } finally {
    await client.end();
  }
}

export function ensureDevDatabase() {
  const name = nameOf(devDatabaseUrl);
  return administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${client.escapeIdentifier(name)}`);
  });
}

export const dropDatabase = (url: string) =>
  administer((client) => client.query(`drop database ${nameOf(url)} with (force)`));

/** Empty, or a copy of the throwaway database at `originalUrl`. */
export async function createThrowawayDatabase(originalUrl?: string) {
  const url = urlOf(`keyturn_tmp_${randomBytes(6).toString('hex')}`);
  const template = originalUrl ? nameOf(originalUrl) : 'default';
  await administer((client) => client.query(`create database ${nameOf(url)} template ${template}`));
  return { url, drop: () => dropDatabase(url) };
}
