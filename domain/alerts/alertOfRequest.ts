import difference from 'lodash/difference.js';
import { leavesPeopleAlone, peopleOn } from '../access';
import { describeRequest } from '../requests/describeRequest';
import type { Effect } from '../sync/Effect';
import { sendAlert, type AlertContent } from './sendAlert';

type News = Pick<AlertContent, 'kind' | 'title' | 'subjectId'> & { many: string };

const NEW: News = { kind: 'request_new', title: 'New request', many: 'new requests' };

const ASSIGNED: News = {
  kind: 'request_assigned',
  title: 'Request assigned to you',
  many: 'requests assigned to you',
};

const SHARED: News = {
  kind: 'request_shared',
  title: 'Request shared with you',
  many: 'requests shared with you',
};

export const alertOfRequest: Effect = ({ type, before, after }, deed) => {
  if (type !== 'request' || after.deletedAt) return;
  const { id, assigneeId, customerId } = after;
  if (before && leavesPeopleAlone(before, after)) return;

  const tell = (recipientIds: string[], { many, ...news }: News) => {
    if (recipientIds.every((recipientId) => recipientId === deed.actorId)) return;
    sendAlert(deed, recipientIds, {
      ...news,
      body: `${deed.records.get('customer', customerId)?.name} · ${describeRequest(after)}`,
      path: `/requests/${id}`,
      requestId: id,
      inBulk: { title: many, path: '/requests' },
    });
  };

  if (!before) return after.importId ? undefined : tell(peopleOn(after), NEW);

  const newcomers = difference(after.sharedWith, peopleOn(before), [assigneeId]);
  tell(newcomers, SHARED);
  if (before.assigneeId === assigneeId) return;
  tell([assigneeId], ASSIGNED);
  tell(difference(after.sharedWith, newcomers, [assigneeId]), {
    kind: 'request_assigned',
    title: `Request assigned to ${deed.records.get('user', assigneeId)?.name}`,
    many: 'shared requests changed hands',
    subjectId: assigneeId,
  });
};
