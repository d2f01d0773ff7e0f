import { INBOX_DAYS } from '@domain/records/notification';
import { DAY } from '@domain/time';
import type { Context } from '@server/Context';
import { mailUnreadJob } from '@server/features/alerts/mailUnread';
import { alertToMatches } from '@server/features/matching/alertToMatches';
import { sql } from 'kysely';
import type { Story } from './Story';

const UNREAD_DAYS = 3;

/** Leaves the inboxes as the years would have. No device has synced yet, so none needs telling. */
export async function settleInboxes({ db }: Context, { teamId, now }: Story) {
  const olderThan = (days: number) =>
    sql`team_id = ${teamId} and created_at < ${new Date(now - days * DAY)}`;
  await sql`delete from notifications where ${olderThan(INBOX_DAYS)}`.execute(db);
  await sql`update notifications set read_at = created_at where ${olderThan(UNREAD_DAYS)}`.execute(
    db,
  );

  // Or every listing that the office ever took on would be announced today.
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier in (${alertToMatches.name}, ${mailUnreadJob.name})))`.execute(db);
}
