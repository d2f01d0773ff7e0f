import { access, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context, Services } from '@server/Context';
import { connect } from '@server/db/connect';
import { openContext } from '@server/openContext';
import type { Settings } from '@server/settings';
import { sql } from 'kysely';
import { DUMP_FOLDER, FILES_FOLDER, readArchive } from './archive';
import { replayInquiries } from './inquiryLog';
import { loadDatabase } from './postgresTools';
import { replayRevocations } from './replayRevocations';
import { beginRestore, finishRestore } from './restoreTarget';
import { readRevocations } from './revocationLog';

const NO_LOG =
  'No revocations.log was found, so any removal, erasure or change of a password, code or key since the backup is undone.';

/** Gives what whoever ran it should be told. */
export async function restoreBackup(services: Services, file: string) {
  const { settings } = services;
  await checkWhole(file, settings);
  const folders = [...new Set([settings.backupDir, dirname(file)])];
  const revocations = await readRevocations(folders);

  const target = connect(settings.databaseUrl);
  await beginRestore(target).finally(() => target.destroy());
  await loadDatabase(settings.databaseUrl, dumpIn(file, settings));
  await unpackFiles(file, settings);

  // This also migrates a backup that an older version wrote.
  const context = await openContext(services);
  try {
    await startAfresh(context);
    if (revocations) {
      // First, so that an inquiry whose agent has since left is handed over with the rest.
      await replayInquiries(context, folders, revocations);
      await replayRevocations(context, revocations);
    }
    await finishRestore(context.db);
    return [...(revocations ? [] : [NO_LOG]), ...(await teamsLeftEmpty(context))];
  } finally {
    await context.db.destroy();
  }
}

/** Reads the file to its end before anything is changed. */
async function checkWhole(file: string, { secret }: Settings) {
  await access(file);
  try {
    for await (const { name } of readArchive(file, secret))
      if (name.split('/').includes('..')) throw new Error(`${name} leaves its folder`);
  } catch (cause) {
    throw new Error('The file is damaged, or was written with another APP_SECRET', { cause });
  }
}

async function* dumpIn(file: string, { secret }: Settings) {
  for await (const { name, content } of readArchive(file, secret)) {
    if (!name.startsWith(DUMP_FOLDER)) return;
    yield content;
  }
}

async function unpackFiles(file: string, { secret, dataDir }: Settings) {
  for await (const { name, content } of readArchive(file, secret)) {
    if (!name.startsWith(FILES_FOLDER)) continue;
    const path = join(dataDir, name.slice(FILES_FOLDER.length));
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, content, { mode: 0o600 });
  }
}

async function startAfresh({ db }: Context) {
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('mailedCodes').execute();
  // Versions are about to be given out a second time, so no device's cursor may stand.
  await db
    .updateTable('accounts')
    .set({ syncEpoch: sql`gen_random_uuid()` })
    .execute();
  // Jobs that were running during the backup are held by workers that no longer exist.
  await sql`
    select graphile_worker.force_unlock_workers(
      array(select locked_by from graphile_worker.jobs where locked_by is not null))`.execute(db);
  await sql`analyze`.execute(db);
}

async function teamsLeftEmpty({ db }: Context) {
  const teams = await db
    .selectFrom('teams')
    .leftJoin('accounts', 'accounts.teamId', 'teams.id')
    .select(['teams.name', 'inviteCode'])
    .where('accounts.id', 'is', null)
    .execute();
  return teams.map(
    ({ name, inviteCode }) =>
      `"${name}" has no member left from before the backup. The first to join with ${inviteCode} leads it.`,
  );
}
