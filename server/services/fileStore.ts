import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { unlessMissing } from './unlessMissing';

/** Each team's files, by name. Removing what is not there is no fault. */
export interface FileStore {
  write(teamId: string, name: string, bytes: Buffer): Promise<void>;
  read(teamId: string, name: string): Promise<Buffer | undefined>;
  remove(teamId: string, name: string): Promise<void>;
  removeTeam(teamId: string): Promise<void>;
}

export const diskFileStore = ({ dataDir }: Settings): FileStore => ({
  async write(teamId, name, bytes) {
    await mkdir(join(dataDir, teamId), { recursive: true, mode: 0o700 });
    // Renamed once whole, so that no reader meets half a file.
    const partial = join(dataDir, teamId, `.${randomUUID()}`);
    try {
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, join(dataDir, teamId, name));
    } finally {
      await rm(partial, { force: true });
    }
  },
  read: (teamId, name) => readFile(join(dataDir, teamId, name)).catch(unlessMissing),
  remove: (teamId, name) => rm(join(dataDir, teamId, name), { force: true }),
  removeTeam: (teamId) => rm(join(dataDir, teamId), { recursive: true, force: true }),
});
