import { perRecord } from '@/utils/perRecord';
import { STATUS_LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import mapValues from 'lodash/mapValues.js';

/** One pass over a list, shared by every screen that shows it. */
export const groupByStatus = perRecord((requests: readonly CustomerRequest[]) => {
  const groups = mapValues(STATUS_LABELS, (): CustomerRequest[] => []);
  for (const request of requests) groups[request.status].push(request);
  return groups;
});
