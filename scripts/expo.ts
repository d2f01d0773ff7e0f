import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its calls to Expo's servers. */
export const spawnExpo = (args: string[], env: Record<string, string> = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  });

export async function runExpo(args: string[], env?: Record<string, string>) {
  const [code] = await once(spawnExpo(args, env), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
