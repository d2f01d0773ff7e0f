import difference from 'lodash/difference.js';
import { isLead, peopleOn } from '../access';
import type { InboxAlert } from '../records/notification';
import type { RecordSource } from '../store/RecordSource';
import type { Effect, RecordEvent } from '../sync/Effect';
import { maySee } from '../sync/permissions';

/** An alert quotes what it is about, so it cannot stay with someone who has lost sight of that. */
export const withdrawAlerts: Effect = (event, deed) => {
  for (const { id } of outdatedBy(event, deed.records)) deed.purge('notification', id);
};

function outdatedBy({ type, op, before, after }: RecordEvent, records: RecordSource) {
  if (!before || type === 'notification' || type === 'historyEvent') return [];
  const whose = (field: 'subjectId' | 'requestId' | 'recipientId') =>
    records.where('notification', field, after.id);

  function isShutOut({ recipientId, requestId }: InboxAlert) {
    const recipient = records.get('user', recipientId);
    const request = requestId && records.get('request', requestId);
    return recipient && request && !maySee(records, recipient, 'request', request);
  }

  if (op === 'purge') return whose('subjectId');
  // Deleted with its request, it takes its alerts along, and brings them back if restored.
  if ((type === 'note' || type === 'task') && op === 'delete' && !after.deletedWith)
    return whose('subjectId');
  if (type === 'task' && before.assigneeId !== after.assigneeId)
    return whose('subjectId').filter(({ recipientId }) => recipientId !== after.assigneeId);
  if (type === 'request' && difference(peopleOn(before), peopleOn(after)).length > 0)
    return whose('requestId').filter(isShutOut);
  if (type === 'user' && isLead(before) && !isLead(after))
    return whose('recipientId').filter(isShutOut);
  return [];
}
