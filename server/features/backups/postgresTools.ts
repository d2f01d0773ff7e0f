import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

const PORTABLE = ['--no-owner', '--no-acl', '--no-comments', '--no-password'];

function start(tool: string, options: string[], databaseUrl: string) {
  // Arguments show in the process list, so the password goes by the environment.
  const [, password] = /^[^:]+:\/\/[^:/]*:([^/]*)@/.exec(databaseUrl) ?? [];
  const address = password ? databaseUrl.replace(`:${password}@`, '@') : databaseUrl;
  const child = spawn(tool, [...PORTABLE, ...options, `--dbname=${address}`], {
    env: { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) },
  });

  const failure = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[status], complaint]) =>
      status === 0 ? undefined : new Error(`${tool} failed. ${complaint.trim()}`),
    () => new Error(`${tool} could not be run. Install PostgreSQL's client programs`),
  );
  return { child, failure };
}

export async function* dumpDatabase(databaseUrl: string) {
  const { child, failure } = start('pg_dump', ['--format=custom'], databaseUrl);
  try {
    yield* child.stdout as AsyncIterable<Buffer>;
    const error = await failure;
    if (error) throw error;
  } finally {
    child.kill();
  }
}

/** Loads all of the dump, or none of it. */
export async function loadDatabase(databaseUrl: string, dump: AsyncIterable<Buffer>) {
  const { child, failure } = start('pg_restore', ['--single-transaction'], databaseUrl);
  // When the tool gives up, its own words say more than the broken pipe does.
  await pipeline(dump, child.stdin).catch(() => {});
  const error = await failure;
  if (error) throw error;
}
