import type { InboxAlert } from '@domain/records/notification';
import { countOf } from '@domain/text/plural';
import compact from 'lodash/compact.js';
import sumBy from 'lodash/sumBy.js';

const MOST_LISTED = 10;

// A name may come from the public form, and must not pass for a paragraph of ours.
const oneLine = (text: string) => text.replace(/\s+/g, ' ');

export function unreadMail(alerts: readonly InboxAlert[], appUrl: string) {
  const entries = alerts.slice(0, MOST_LISTED).map(({ title, body, path }) =>
    compact([title, body, appUrl + path])
      .map(oneLine)
      .join('\n'),
  );
  return {
    subject: `${countOf(sumBy(alerts, 'count'), 'request is', 'requests are')} waiting for you in Keyturn`,
    text: [
      ...entries,
      `${alerts.length > MOST_LISTED ? 'The rest are in your inbox' : 'Your inbox'}: ${appUrl}/notifications`,
      `To stop these messages, turn off “E-mail” under Notifications in ${appUrl}/settings`,
    ].join('\n\n'),
  };
}
