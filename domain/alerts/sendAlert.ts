import type { InboxAlert } from '../records/notification';
import type { Deed } from '../sync/Deed';

export type AlertContent = Pick<InboxAlert, 'kind' | 'title' | 'path'> &
  Partial<Pick<InboxAlert, 'body' | 'requestId' | 'subjectId'>>;

/** Puts an alert in each recipient's inbox, never in the actor's own. */
export function sendAlert(deed: Deed, recipientIds: readonly string[], content: AlertContent) {
  for (const recipientId of new Set(recipientIds)) {
    if (recipientId === deed.actorId) continue;
    deed.create('notification', {
      ...content,
      recipientId,
      actorId: deed.actorId,
      createdAt: deed.now,
    });
  }
}
