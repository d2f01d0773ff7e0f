import { REMINDER_MINUTES } from '@domain/appointments/reminders';
import { calendar, type calendar_v3 } from '@googleapis/calendar';
import escape from 'lodash/escape.js';
import { askGoogle, GoogleFault, hasStatus } from './GoogleFault';
import type { GoogleClient, GoogleEndpoints } from './oauth';

export interface CalendarEntry {
  appointmentId: string;
  title: string;
  /** Plain text. */
  description: string;
  place: string | null;
  startAt: string;
  endAt: string;
  timeZone: string;
}

const PRIMARY = { calendarId: 'primary' };
const QUIETLY = { ...PRIMARY, sendUpdates: 'none' };
const LOOKS = 3;

/** The main calendar of the account that `auth` speaks for. */
export class PrimaryCalendar {
  private readonly events;

  constructor(auth: GoogleClient, { apiUrl }: GoogleEndpoints) {
    this.events = calendar({ version: 'v3', auth, rootUrl: apiUrl }).events;
  }

  /** Creates or updates an event. False if the id is spent: Google never frees a deleted event's. */
  async put(eventId: string, entry: CalendarEntry) {
    for (let look = 0; look < LOOKS; look++) {
      // Looking first, because Google does not promise to notice a repeated id.
      const held = await this.find(eventId);
      if (held?.status === 'cancelled') return false;
      try {
        await (held ? this.update(eventId, held, entry) : this.insert(eventId, entry));
        return true;
      } catch (error) {
        const changedMeanwhile = hasStatus(error, 409, 412);
        if (!changedMeanwhile) throw error;
      }
    }
    throw new GoogleFault('temporary', 'The event keeps changing at Google');
  }

  /** A 404 may be a passing one, so it counts as gone only when `isRetry`. */
  async remove(eventId: string, isRetry: boolean) {
    try {
      await askGoogle(this.events.delete({ ...QUIETLY, eventId }));
    } catch (error) {
      if (!hasStatus(error, 404, 410)) throw error;
      if (hasStatus(error, 404) && !isRetry)
        throw new GoogleFault('temporary', 'Google did not find the event');
    }
  }

  private async find(eventId: string): Promise<calendar_v3.Schema$Event | undefined> {
    try {
      return (await askGoogle(this.events.get({ ...PRIMARY, eventId }))).data;
    } catch (error) {
      if (hasStatus(error, 410)) return { status: 'cancelled' };
      if (hasStatus(error, 404)) return undefined;
      throw error;
    }
  }

  private insert(id: string, entry: CalendarEntry) {
    const requestBody = {
      ...ownFields(entry),
      id,
      extendedProperties: { private: { keyturnAppointmentId: entry.appointmentId } },
      reminders: { useDefault: false, overrides: [{ method: 'popup', minutes: REMINDER_MINUTES }] },
    };
    return askGoogle(this.events.insert({ ...QUIETLY, requestBody }));
  }

  /** An update replaces the whole event, so what the user added at Google is sent back with it. */
  private update(eventId: string, held: calendar_v3.Schema$Event, entry: CalendarEntry) {
    const requestBody = { ...held, ...ownFields(entry) };
    const headers = { 'if-match': held.etag ?? '*' };
    return askGoogle(this.events.update({ ...QUIETLY, eventId, requestBody }, { headers }));
  }
}

const ownFields = ({ title, description, place, startAt, endAt, timeZone }: CalendarEntry) => ({
  summary: title,
  // Google reads it as HTML.
  description: escape(description),
  location: place ?? '',
  start: { dateTime: startAt, timeZone },
  end: { dateTime: endAt, timeZone },
});
