import { z } from 'zod';

export const CALENDAR_SETTINGS_PATH = '/settings/calendar';

/** Where Google's consent page leads back to on a phone. */
export const PHONE_RETURN_URL = `keyturn:/${CALENDAR_SETTINGS_PATH}`;

export interface CalendarLinks {
  isGoogleSetUp: boolean;
  googleEmail: string | null;
  feedUrl: string | null;
}

export const startLinkBody = z.object({ device: z.enum(['web', 'phone']).default('web') });

export const finishLinkBody = z.object({
  state: z.string().regex(/^[\w.-]{1,100}$/, 'This link is not valid'),
  code: z.string().min(1).max(2048),
});
