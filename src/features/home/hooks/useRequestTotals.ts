import { groupByStatus } from '@/features/requests/groupByStatus';
import { useSyncState } from '@/sync/hooks';
import mapValues from 'lodash/mapValues.js';

/** How many requests have each status. */
export const useRequestTotals = () =>
  useSyncState(
    ({ records, requestTotals }) =>
      requestTotals ?? mapValues(groupByStatus(records.list('request')), ({ length }) => length),
  );
