import { readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { unlessMissing } from '@server/services/unlessMissing';
import type { Settings } from '@server/settings';
import { DUMP_FOLDER, FILES_FOLDER, writeArchive, type Entry } from './archive';
import { backupPath, dropOldBackups, UNFINISHED } from './backupFiles';
import { appendLines } from './jsonLines';
import { dumpDatabase } from './postgresTools';
import { revocationLogIn } from './revocationLog';

const PART_BYTES = 1024 * 1024;

/** Gives the new file's path. It takes its final name only once it is whole and on disk. */
export async function writeBackup(settings: Settings, now: Date) {
  const { backupDir, secret } = settings;
  const file = backupPath(backupDir, now);
  // An empty log tells a restore that nothing was revoked, and not that the log was lost.
  await appendLines(revocationLogIn(backupDir), []);
  try {
    await writeArchive(file + UNFINISHED, secret, everything(settings));
    await rename(file + UNFINISHED, file);
  } finally {
    await rm(file + UNFINISHED, { force: true });
  }
  await dropOldBackups(backupDir, now);
  return file;
}

// A photo is stored before its record says so. Read after the dump, none that it names is missed.
async function* everything({ databaseUrl, dataDir, backupDir }: Settings) {
  yield* inParts(dumpDatabase(databaseUrl));
  yield* filesUnder(dataDir, FILES_FOLDER, backupDir);
}

/** tar needs an entry's size beforehand, and the dump's is known only at its end. */
async function* inParts(dump: AsyncIterable<Buffer>) {
  const chunks: Buffer[] = [];
  let [size, count] = [0, 0];
  const nextPart = (): Entry => ({
    name: DUMP_FOLDER + String(++count).padStart(8, '0'),
    content: Buffer.concat(chunks.splice(0)),
  });
  for await (const chunk of dump) {
    chunks.push(chunk);
    size += chunk.length;
    if (size < PART_BYTES) continue;
    size = 0;
    yield nextPart();
  }
  yield nextPart();
}

async function* filesUnder(folder: string, prefix: string, except: string): AsyncGenerator<Entry> {
  for (const item of (await readdir(folder, { withFileTypes: true }).catch(unlessMissing)) ?? []) {
    const path = join(folder, item.name);
    // A dot marks a file that is still being written.
    if (item.name.startsWith('.') || path === except) continue;
    if (item.isDirectory()) {
      yield* filesUnder(path, `${prefix}${item.name}/`, except);
    } else {
      const content = await readFile(path).catch(unlessMissing);
      if (content) yield { name: prefix + item.name, content };
    }
  }
}
