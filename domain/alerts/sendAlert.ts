import { derivedId } from '../derivedId';
import type { InboxAlert } from '../records/notification';
import type { Deed } from '../sync/Deed';

const MOST_AT_ONCE = 5;

export interface AlertContent
  extends
    Pick<InboxAlert, 'kind' | 'title' | 'path'>,
    Partial<Pick<InboxAlert, 'body' | 'requestId' | 'subjectId'>> {
  /** What stands for many of these sent at once, as in a hand-over. Their number precedes the title. */
  inBulk?: Pick<InboxAlert, 'title' | 'path'>;
}

/** Puts an alert in each recipient's inbox, never in the actor's own or a former member's. */
export function sendAlert(deed: Deed, recipientIds: readonly string[], content: AlertContent) {
  for (const recipientId of new Set(recipientIds)) {
    if (recipientId === deed.actorId) continue;
    if (deed.records.get('user', recipientId)?.deletedAt === null) post(deed, recipientId, content);
  }
}

function post(deed: Deed, recipientId: string, { inBulk, ...content }: AlertContent) {
  const { records, actorId, now } = deed;
  const envelope = { kind: content.kind, recipientId, actorId, createdAt: now };
  if (!inBulk) return deed.create('notification', { ...envelope, ...content });

  // All deeds in a transaction share one `now`, so by these ids each finds what the others sent.
  const idOf = (place: number | 'summary') =>
    derivedId(recipientId, actorId ?? '', inBulk.title, now, place);
  const summaryOf = (count: number) => ({ count, title: `${count} ${inBulk.title}` });

  const summary = records.get('notification', idOf('summary'));
  if (summary) return deed.update('notification', summary.id, summaryOf(summary.count + 1));

  for (let place = 0; place < MOST_AT_ONCE; place++) {
    const id = idOf(place);
    if (!records.get('notification', id))
      return deed.create('notification', { ...envelope, ...content, id });
  }

  for (let place = 0; place < MOST_AT_ONCE; place++) deed.purge('notification', idOf(place));
  return deed.create('notification', {
    ...envelope,
    ...summaryOf(MOST_AT_ONCE + 1),
    id: idOf('summary'),
    path: inBulk.path,
  });
}
