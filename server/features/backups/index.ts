import type { LastBackup } from '@domain/erasure/terms';
import { DAY } from '@domain/time';
import type { Feature } from '@server/Context';
import type { Job } from '@server/jobs/Job';
import { sql } from 'kysely';
import { leadOf } from '../accounts/caller';
import { dropOldBackups, lastBackupAt } from './backupFiles';
import { appendInquiryJob } from './inquiryLog';
import { logRevokingWrites } from './logRevokingWrites';
import { appendRevocationJob } from './revocationLog';
import { writeBackup } from './writeBackup';

const dayOf = (time: Date | null) => time && Math.floor(time.getTime() / DAY);

/** It looks every hour, so a server that was down at midnight still gets that day's backup. */
const dailyBackupJob: Job = {
  name: 'dailyBackup',
  schedule: '17 * * * *',
  run: ({ db, settings, clock }) =>
    db.transaction().execute(async (lock) => {
      const { rows } = await sql`
        select where pg_try_advisory_xact_lock(hashtext('keyturn backup'))`.execute(lock);
      if (rows.length === 0) return;
      const isDone = dayOf(await lastBackupAt(settings.backupDir)) === dayOf(clock());
      await (isDone ? dropOldBackups(settings.backupDir, clock()) : writeBackup(settings, clock()));
    }),
};

export const backups: Feature = {
  routes(api, { settings }) {
    api.get('/backups/last', async (request): Promise<LastBackup> => {
      leadOf(request);
      return { at: (await lastBackupAt(settings.backupDir))?.toISOString() ?? null };
    });
  },
  jobs: [dailyBackupJob, appendRevocationJob, appendInquiryJob],
  afterSave: logRevokingWrites,
};
