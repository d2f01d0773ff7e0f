import { randomUUID } from 'node:crypto';
import type { calendar_v3 } from '@googleapis/calendar';

export type CalendarEvent = calendar_v3.Schema$Event;

interface Mishap {
  /** The call that it befalls: a method of the events API, or an OAuth endpoint. */
  on: 'GET' | 'POST' | 'PUT' | 'DELETE' | 'token' | 'revoke';
  status?: number;
  reason?: string;
  /** `lost`: the call takes effect and the line drops. `never`: it hangs. */
  reply?: 'lost' | 'never';
  /** Happens just before the call is served. */
  meanwhile?(): void;
}

export class GoogleAccount {
  readonly subject = randomUUID();
  /** Deleted events stay, as cancelled, and their ids stay taken. */
  readonly events = new Map<string, CalendarEvent>();
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  /** Each befalls one call. */
  readonly mishaps: Mishap[] = [];

  constructor(readonly email: string) {}

  get liveEvents() {
    return [...this.events.values()].filter(({ status }) => status !== 'cancelled');
  }

  store(id: string, event: CalendarEvent) {
    const stored = {
      status: 'confirmed',
      ...event,
      kind: 'calendar#event',
      id,
      etag: `"${randomUUID()}"`,
    };
    this.events.set(id, stored);
    return stored;
  }

  /** Ends the whole grant, as removing the app in the account's settings does. */
  revoke() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  takeMishap(call: string) {
    const index = this.mishaps.findIndex(({ on }) => on === call);
    return index < 0 ? undefined : this.mishaps.splice(index, 1)[0];
  }
}
