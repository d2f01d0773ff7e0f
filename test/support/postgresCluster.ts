import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';

const outputOf = (program, ...options) =>
  execFileSync(program, options, { encoding: 'utf8' }).trim();

/** A PostgreSQL server of its own, on loopback and in a temporary folder, that may be crashed. */
export async function startCluster() {
  const programs = outputOf('pg_config', '--bindir');
  const folder = await mkdtemp(join(tmpdir(), 'keyturn-cluster-'));
  const port = await getPort({ host: '127.0.0.1' });

  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 && {
    uid: Number(outputOf('id', '-u', 'nobody')),
    gid: Number(outputOf('id', '-g', 'nobody')),
  };
  if (user) await chown(folder, user.uid, user.gid);

  const run = (program, ...options) =>
    promisify(execFile)(join(programs, program), ['-D', join(folder, 'data'), ...options], {
      cwd: folder,
      ...user,
    });
  const listening = `-p ${port} -h 127.0.0.1 -k ''`;
  const start = () => run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', listening);
  const stop = (mode) => run('pg_ctl', 'stop', '-m', mode);

  await run(
    'initdb',
    '--username=keyturn',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://keyturn@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async drop() {
      await stop('immediate').catch(() => {});
      await rm(folder, { recursive: true });
    },
  };
}
