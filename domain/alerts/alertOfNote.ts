import truncate from 'lodash/truncate.js';
import { peopleOn } from '../access';
import type { Note } from '../records/note';
import type { Effect } from '../sync/Effect';
import { sendAlert } from './sendAlert';

const quote = ({ text }: Note) =>
  truncate(text.replace(/\s+/g, ' '), { length: 160, omission: '…' });

export const alertOfNote: Effect = ({ type, before, after }, deed) => {
  // A note with no author came in an import.
  if (type !== 'note' || after.parentType !== 'request' || !after.authorId) return;
  const { records } = deed;

  if (before) {
    if (before.text === after.text) return;
    for (const { id } of records.where('notification', 'subjectId', after.id))
      deed.update('notification', id, { body: quote(after) });
    return;
  }

  const request = records.get('request', after.parentId);
  if (!request || after.deletedAt) return;
  const others = peopleOn(request).filter((id) => id !== deed.actorId);
  if (others.length === 0) return;
  const name = records.get('customer', request.customerId)?.name;
  sendAlert(deed, others, {
    kind: 'note',
    title: after.callOutcome ? `Call to ${name} logged` : `New note on ${name}`,
    body: quote(after),
    path: `/requests/${request.id}?tab=notes`,
    requestId: request.id,
    subjectId: after.id,
  });
};
