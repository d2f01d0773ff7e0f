import { execFile } from 'node:child_process';
import { access, constants, mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { connect } from './db/connect';
import { hasUnfinishedRestore } from './features/backups/restoreTarget';
import { WrongSettings, type Settings } from './settings';

/** Tries what the settings name, so that a mistake shows at the start and not at the first backup. */
export async function checkHost(settings: Settings) {
  const { databaseUrl, dataDir, backupDir, publicUrl, trustedProxies } = settings;
  const found = await Promise.all([
    databaseFault(databaseUrl),
    folderFault('DATA_DIR', dataDir),
    folderFault('BACKUP_DIR', backupDir),
    dataDir === backupDir && 'BACKUP_DIR must not be the same folder as DATA_DIR',
  ]);
  const faults = found.filter((fault) => typeof fault === 'string');
  if (faults.length > 0) throw new WrongSettings(faults);

  if (publicUrl.startsWith('https:') && trustedProxies.length === 0)
    console.warn('TRUSTED_PROXIES is not set, so all users behind your proxy share one rate limit');
  await promisify(execFile)('pg_dump', ['--version']).catch(() =>
    console.warn("pg_dump is missing, so backups will fail. Install PostgreSQL's client programs"),
  );
}

const reasonOf = ({ message, code }: NodeJS.ErrnoException) => message || code;

function databaseFault(url: string) {
  const db = connect(url);
  return hasUnfinishedRestore(db)
    .then(
      (unfinished) => unfinished && 'DATABASE_URL holds an unfinished restore: run it again',
      (error) => `DATABASE_URL cannot be opened: ${reasonOf(error)}`,
    )
    .finally(() => db.destroy());
}

const folderFault = (name: string, folder: string) =>
  mkdir(folder, { recursive: true, mode: 0o700 })
    .then(() => access(folder, constants.W_OK))
    .catch((error) => `${name} cannot be written: ${reasonOf(error)}`);
