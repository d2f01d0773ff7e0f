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
  const name = decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1));
  return administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${client.escapeIdentifier(name)}`);
  });
}

export async function createThrowawayDatabase() {
  const name = `keyturn_tmp_${randomBytes(6).toString('hex')}`;
  await administer((client) => client.query(`create database ${name}`));
  return {
    url: urlOf(name),
    drop: () => administer((client) => client.query(`drop database ${name} with (force)`)),
  };
}
