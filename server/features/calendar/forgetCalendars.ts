import type { Database } from '@server/db/connect';
import { forgetSentEvents } from './sentEvents';
import { retireLink } from './retireLink';

/**
 * Ends a user's feed, and queues the removal of their events at Google and of our access to it.
 * That work needs neither the user's rows nor the team's, which may go in the same transaction.
 */
export async function forgetCalendars(db: Database, userId: string) {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  const link = await retireLink(db, userId);
  if (link) {
    // Filed under the link, they are removed before it is revoked.
    await db
      .updateTable('googleEvents')
      .set({ userId: null, retiredLinkId: link.id })
      .where('userId', '=', userId)
      .where('subject', '=', link.subject)
      .execute();
  }
  await forgetSentEvents(db, { userId });
}
