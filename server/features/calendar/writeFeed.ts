import { REMINDER_MINUTES } from '@domain/appointments/reminders';
import { DAY, toInstant } from '@domain/time';
import type { Context } from '@server/Context';
import { HttpError } from '@server/http/errors';
import ical, { ICalAlarmType } from 'ical-generator';
import { readTeam } from '../sync/writeTeam';
import { calendarEntry } from './calendarEntry';

const PAST_SHOWN = 90 * DAY;
const REFRESH_SECONDS = 15 * 60;

/** The token's owner's appointments, as iCalendar. */
export async function writeFeed({ db, clock, settings }: Context, token: string) {
  const feed = await db
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('token', '=', token)
    .executeTakeFirst();
  if (!feed) throw new HttpError(404, 'not_found', 'There is no calendar at this address');

  const now = clock();
  const since = toInstant(now.getTime() - PAST_SHOWN);
  const entries = await readTeam(db, feed.teamId, (records) =>
    records
      .where('appointment', 'ownerId', feed.userId)
      .filter(
        ({ deletedAt, outcome, endAt }) => !deletedAt && outcome !== 'cancelled' && endAt > since,
      )
      .flatMap((appointment) => calendarEntry(records, appointment, settings.appUrl) ?? []),
  );
  return ical({
    name: 'Keyturn',
    prodId: { company: 'Keyturn', product: 'Appointments' },
    ttl: REFRESH_SECONDS,
    events: entries.map(({ appointmentId, title, description, place, startAt, endAt }) => ({
      id: appointmentId,
      stamp: now,
      start: new Date(startAt),
      end: new Date(endAt),
      summary: title,
      description,
      location: place,
      alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_MINUTES * 60 }],
    })),
  }).toString();
}
