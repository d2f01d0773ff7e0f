import type { Fields } from '@domain/records/RecordRules';
import type { RecordSource } from '@domain/store/RecordSource';
import type { Change } from '@domain/sync/change';

/** The id of the customer whose request a change touches, if it touches one. */
export function customerBehind(records: RecordSource, { type, recordId, set }: Change) {
  const { requestId, parentId }: Fields = { ...records.get(type, recordId), ...set };
  return records.get('request', String(requestId ?? parentId ?? recordId))?.customerId;
}
