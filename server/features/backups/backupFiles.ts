import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { BACKUP_DAYS } from '@domain/erasure/terms';
import { DAY } from '@domain/time';

export const UNFINISHED = '.partial';

const BACKUP_NAME = /^keyturn-(.{13})-(\d\d)-(\d\d\.\d{3}Z)\.tar\.age(\.partial)?$/;
const INQUIRY_LOG_NAME = /^inquiries-(.{10})\.log$/;

export const backupPath = (folder: string, at: Date) =>
  join(folder, `keyturn-${at.toISOString().replaceAll(':', '-')}.tar.age`);

/** One for each day, so that an erased inquiry lasts no longer here than in a backup. */
export const inquiryLogPath = (folder: string, at: Date) =>
  join(folder, `inquiries-${at.toISOString().slice(0, 10)}.log`);

/** Oldest first. `time` spells a file's time from the parts of its name. */
async function listDated(folder: string, pattern: RegExp, time: string) {
  const names = await readdir(folder).catch(() => []);
  return names
    .filter((name) => pattern.test(name))
    .sort()
    .map((name) => ({
      path: join(folder, name),
      at: new Date(name.replace(pattern, time)),
      isWhole: !name.endsWith(UNFINISHED),
    }));
}

const listBackups = (folder: string) => listDated(folder, BACKUP_NAME, '$1:$2:$3');
export const listInquiryLogs = (folder: string) => listDated(folder, INQUIRY_LOG_NAME, '$1');

/** Read from the folder itself, so that a backup that has gone missing is not reported. */
export const lastBackupAt = async (folder: string) =>
  (await listBackups(folder)).findLast(({ isWhole }) => isWhole)?.at ?? null;

export async function dropOldBackups(folder: string, now: Date) {
  const files = [...(await listBackups(folder)), ...(await listInquiryLogs(folder))];
  for (const { path, at, isWhole } of files) {
    const keptFor = (isWhole ? BACKUP_DAYS : 1) * DAY;
    if (now.getTime() - at.getTime() > keptFor) await rm(path, { force: true });
  }
}
