import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The whole database as text, to search for what must be gone. */
export async function dumpOf({ context }) {
  const options = { maxBuffer: Infinity };
  return (await promisify(execFile)('pg_dump', [context.settings.databaseUrl], options)).stdout;
}
