import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** The production entry, as `npm start` runs it. It needs `npm run build` first. */
export async function startServerProcess(variables, ending = undefined) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  ending?.addEventListener('abort', () => child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) throw new Error('The server did not start');
  child.stdout.pipe(process.stdout);
  return {
    url: `http://127.0.0.1:${variables.PORT}`,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
