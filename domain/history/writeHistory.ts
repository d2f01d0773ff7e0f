import difference from 'lodash/difference.js';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import minBy from 'lodash/minBy.js';
import type { HistoryEvent, HistoryKind, HistoryPayloads } from '../records/historyEvent';
import { fieldNames } from '../records/RecordRules';
import { requestFields, type CustomerRequest } from '../records/request';
import type { Deed } from '../sync/Deed';
import type { Effect } from '../sync/Effect';
import { isLatest } from '../sync/mergeFields';

export function addHistory<Kind extends HistoryKind>(
  deed: Deed,
  requestId: string,
  kind: Kind,
  payload: HistoryPayloads[Kind],
) {
  const event = { requestId, actorId: deed.actorId, at: deed.at, kind, payload };
  deed.create('historyEvent', event as Partial<HistoryEvent>);
  // So that the request alone tells how long it has been quiet.
  const request = deed.records.get('request', requestId);
  if (request && request.updatedAt < deed.at)
    deed.records.put('request', { ...request, updatedAt: deed.at });
}

export const writeRequestHistory: Effect = ({ type, op, before, after, lost }, deed) => {
  if (type !== 'request' || op === 'purge') return;
  const { id, assigneeId, status, lostReason } = after;
  if (!before) return addHistory(deed, id, 'created', { assigneeId, status });
  if (op !== 'update')
    return addHistory(deed, id, 'edited', { action: op === 'delete' ? 'deleted' : 'restored' });

  if (before.assigneeId !== assigneeId) {
    addHistory(deed, id, 'assigned', { from: before.assigneeId, to: assigneeId });
  }
  if (before.status !== status) {
    addHistory(deed, id, 'status', {
      from: before.status,
      to: status,
      lostReason,
      assigneeId: assigneeThen(deed, after),
    });
  }
  const added = difference(after.sharedWith, before.sharedWith);
  const removed = difference(before.sharedWith, after.sharedWith);
  if (added.length + removed.length > 0) addHistory(deed, id, 'shared', { added, removed });

  const changes = otherChanges(before, after);
  if (!isEmpty(changes)) addHistory(deed, id, 'edited', { changes });
  if (!isEmpty(lost)) addHistory(deed, id, 'edited', { superseded: lost });
};

/** A move that waited offline may arrive after the request has changed hands. */
function assigneeThen({ records, at }: Deed, { id, assigneeId }: CustomerRequest) {
  if (isLatest(at, records.stamps('request', id), 'assigneeId')) return assigneeId;
  const since = records
    .where('historyEvent', 'requestId', id)
    .flatMap((event) => (event.kind === 'assigned' && event.at > at ? event : []));
  return minBy(since, 'at')?.payload.from ?? assigneeId;
}

const PLAIN_FIELDS = difference(fieldNames(requestFields), [
  'status',
  'assigneeId',
  'sharedWith',
] as const);

function otherChanges(before: CustomerRequest, after: CustomerRequest) {
  const toldByStatus = (field: string) => field === 'lostReason' && before.status !== after.status;
  return Object.fromEntries(
    PLAIN_FIELDS.filter(
      (field) => !isEqual(before[field], after[field]) && !toldByStatus(field),
    ).map((field) => [field, { from: before[field], to: after[field] }]),
  );
}

const NOTE_ACTIONS = {
  create: 'added',
  update: 'corrected',
  delete: 'deleted',
  restore: 'restored',
} as const;

export const writeNoteHistory: Effect = ({ type, op, before, after }, deed) => {
  if (type !== 'note' || op === 'purge' || after.parentType !== 'request') return;
  if (op === 'update' && before?.text === after.text) return;
  const followsItsRequest = before && before.deletedWith !== after.deletedWith;
  if (followsItsRequest) return;
  addHistory(deed, after.parentId, 'note', { noteId: after.id, action: NOTE_ACTIONS[op] });
};
