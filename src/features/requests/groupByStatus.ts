import { joinLists } from '@/utils/joinLists';
import { perRecord } from '@/utils/perRecord';
import { perStretch } from '@/utils/perStretch';
import { STATUS_LABELS } from '@domain/labels';
import type { CustomerRequest, RequestStatus } from '@domain/records/request';
import mapValues from 'lodash/mapValues.js';

export const groupStretchesByStatus = perStretch((requests: readonly CustomerRequest[]) => {
  const groups = mapValues(STATUS_LABELS, (): CustomerRequest[] => []);
  for (const request of requests) groups[request.status].push(request);
  return groups;
});

/** Shared by every screen that shows the list. */
export const groupByStatus = perRecord((requests: readonly CustomerRequest[]) => {
  const stretches = [...groupStretchesByStatus(requests)];
  return mapValues(STATUS_LABELS, (_label, status) =>
    joinLists(stretches.map((groups) => groups[status as RequestStatus])),
  );
});
