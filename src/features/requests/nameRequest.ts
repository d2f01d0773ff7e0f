import { describeNeed } from '@domain/requests/describeRequest';
import type { RecordSource } from '@domain/store/RecordSource';

/** `Maya Collins · Flat to rent`, or nothing if the request is deleted or not on this device. */
export function nameRequest(records: RecordSource, id: string) {
  const request = records.get('request', id);
  if (!request || request.deletedAt) return undefined;
  return [records.get('customer', request.customerId)?.name, describeNeed(request)]
    .filter(Boolean)
    .join(' · ');
}
