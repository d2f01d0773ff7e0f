import { INBOX_DAYS, INBOX_SIZE } from '@domain/records/notification';
import { DAY } from '@domain/time';
import type { Job } from '@server/jobs/Job';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import { writeUnlessErased } from '../teams/writeUnlessErased';

// The team's lock is let go between batches.
const BATCH = 1000;

/** Every device holds its user's whole inbox, so that must not grow for ever. */
export const trimInboxesJob: Job<void> = {
  name: 'trimInboxes',
  schedule: '50 2 * * *',
  async run(context) {
    const cutoff = new Date(context.clock().getTime() - INBOX_DAYS * DAY);
    const { rows } = await sql<{ team: string; ids: string[] }>`
      select team_id as team, array_agg(id) as ids
      from (
        select team_id, id, created_at,
          row_number() over (partition by team_id, recipient_id order by created_at desc) as place
        from notifications
      ) inboxes
      where created_at < ${cutoff} or place > ${INBOX_SIZE}
      group by team_id`.execute(context.db);

    for (const { team, ids } of rows) {
      for (const batch of chunk(ids, BATCH)) {
        await writeUnlessErased(context, team, (transaction) =>
          transaction.act(null, (deed) => batch.forEach((id) => deed.purge('notification', id))),
        );
      }
    }
  },
};
