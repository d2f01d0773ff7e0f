import type { Generated, Selectable } from 'kysely';
import type { Tables } from '@server/db/Tables';

declare module '@server/db/Tables' {
  interface Tables {
    calendarFeeds: { teamId: string; userId: string; token: string };
    googleLinkAttempts: { sessionId: string; state: string; expiresAt: Date };
    googleLinks: {
      id: Generated<string>;
      teamId: string;
      userId: string | null;
      /** Google's id for the account. */
      subject: string;
      sealedGrant: string;
    };
    /** An event that may exist. It is noted before it is sent, as the reply can be lost. */
    googleEvents: {
      teamId: string;
      appointmentId: string;
      subject: string;
      userId: string | null;
      retiredLinkId: string | null;
      generation: number;
    };
  }
}

export type GoogleLink = Selectable<Tables['googleLinks']>;
export type SentEvent = Tables['googleEvents'];
