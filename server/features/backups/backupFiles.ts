import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { BACKUP_DAYS } from '@domain/erasure/terms';
import { DAY } from '@domain/time';

export const UNFINISHED = '.partial';

const NAME = /^keyturn-(.{13})-(\d\d)-(\d\d\.\d{3}Z)\.tar\.age(\.partial)?$/;

export const backupPath = (folder: string, at: Date) =>
  join(folder, `keyturn-${at.toISOString().replaceAll(':', '-')}.tar.age`);

async function listBackups(folder: string) {
  const names = await readdir(folder).catch(() => []);
  return names
    .filter((name) => NAME.test(name))
    .sort()
    .map((name) => ({
      path: join(folder, name),
      at: new Date(name.replace(NAME, '$1:$2:$3')),
      isWhole: !name.endsWith(UNFINISHED),
    }));
}

/** Read from the folder itself, so that a backup that has gone missing is not reported. */
export const lastBackupAt = async (folder: string) =>
  (await listBackups(folder)).findLast(({ isWhole }) => isWhole)?.at ?? null;

export async function dropOldBackups(folder: string, now: Date) {
  for (const { path, at, isWhole } of await listBackups(folder)) {
    const keptFor = (isWhole ? BACKUP_DAYS : 1) * DAY;
    if (now.getTime() - at.getTime() > keptFor) await rm(path, { force: true });
  }
}
