import type { Database } from '@server/db/connect';
import { enqueue, type Job } from '@server/jobs/Job';
import { ignoreIfFinal } from '@server/services/google/GoogleFault';
import { revokeGrant } from '@server/services/google/oauth';
import { googleQueue, withGrant } from './grants';
import { findSentEvents, withdrawEvents } from './sentEvents';

export const revokeLinkJob: Job<{ linkId: string }> = {
  name: 'revokeGoogleLink',
  async run(context, { linkId }, attempt) {
    const { db } = context;
    const links = db.selectFrom('googleLinks').selectAll();
    const link = await links.where('id', '=', linkId).executeTakeFirst();
    if (!link) return;

    const events = await findSentEvents(db, { retiredLinkId: linkId });
    await withdrawEvents(context, link, events, attempt > 1).catch(ignoreIfFinal);

    // Revoking ends the Google account's whole grant, so it is left to that account's last link.
    const other = await links
      .where('subject', '=', link.subject)
      .where('id', '!=', linkId)
      .executeTakeFirst();
    if (!other) await withGrant(context, link, revokeGrant).catch(ignoreIfFinal);
    await db.deleteFrom('googleLinks').where('id', '=', linkId).execute();
  },
};

/** Takes a link from its user at once. A job revokes it, so Google being down holds nothing up. */
export async function retireLink(db: Database, userId: string) {
  const link = await db
    .updateTable('googleLinks')
    .set({ userId: null })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (link)
    await enqueue(db, revokeLinkJob, [
      { payload: { linkId: link.id }, queue: googleQueue(link.teamId) },
    ]);
  return link;
}
