import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { PrimaryCalendar, type CalendarEntry } from '@server/services/google/PrimaryCalendar';
import { withGrant } from './grants';
import type { GoogleLink, SentEvent } from './tables';

// The id follows from the appointment, so sending it again can never make a second event.
const eventIdOf = ({ appointmentId, generation }: SentEvent) =>
  appointmentId.replaceAll('-', '') + generation;

export const findSentEvents = (db: Database, match: Partial<SentEvent>) =>
  db
    .selectFrom('googleEvents')
    .selectAll()
    .where((column) => column.and(match))
    .execute();

export const forgetSentEvents = (db: Database, match: Partial<SentEvent>) =>
  db
    .deleteFrom('googleEvents')
    .where((column) => column.and(match))
    .execute();

/** Gives the id of the event that now shows the entry. */
export function sendEvent(
  context: Context,
  link: GoogleLink,
  userId: string,
  entry: CalendarEntry,
) {
  const { db, googleEndpoints } = context;
  const key = { teamId: link.teamId, appointmentId: entry.appointmentId, subject: link.subject };
  return withGrant(context, link, async (client) => {
    const calendar = new PrimaryCalendar(client, googleEndpoints);
    const [known] = await findSentEvents(db, key);
    for (let generation = known?.generation ?? 0; ; generation++) {
      const event = { ...key, userId, retiredLinkId: null, generation };
      await db
        .insertInto('googleEvents')
        .values(event)
        .onConflict((conflict) =>
          conflict.columns(['teamId', 'appointmentId', 'subject']).doUpdateSet(event),
        )
        .execute();
      if (await calendar.put(eventIdOf(event), entry)) return eventIdOf(event);
    }
  });
}

export const withdrawEvents = (
  context: Context,
  link: GoogleLink,
  events: readonly SentEvent[],
  isRetry: boolean,
) =>
  withGrant(context, link, async (client) => {
    const calendar = new PrimaryCalendar(client, context.googleEndpoints);
    for (const event of events) {
      await calendar.remove(eventIdOf(event), isRetry);
      await forgetSentEvents(context.db, event);
    }
  });
