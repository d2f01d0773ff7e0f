import { groupStretchesByStatus } from '@/features/requests/groupByStatus';
import type { RecordView } from '@/sync/SyncState';
import { joinLists } from '@/utils/joinLists';
import { perRecord } from '@/utils/perRecord';
import {
  REQUEST_STATUSES,
  type CustomerRequest,
  type RequestStatus,
} from '@domain/records/request';
import { formatShortMoney } from '@domain/text/formatMoney';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';

export interface StatusColumn {
  status: RequestStatus;
  requests: readonly CustomerRequest[];
  /** A total for each currency, in words. */
  value: string;
}

/** What changed from `since` on comes first, so that a moved card lands where it can be seen. */
export function boardColumns(requests: readonly CustomerRequest[], since: string): StatusColumn[] {
  const stretches = [...groupStretchesByStatus(requests)];
  const freshAndRest = (part: CustomerRequest[]) =>
    summaryOf(part).lastChange >= since
      ? partition(part, ({ updatedAt }) => updatedAt >= since)
      : ([[], part] as const);

  return REQUEST_STATUSES.map((status) => {
    const parts = stretches.map((groups) => groups[status]);
    const split = parts.map(freshAndRest);
    const fresh = sortBy(joinLists(split.map(([changed]) => changed)), 'updatedAt').reverse();
    return {
      status,
      requests: joinLists([fresh, ...split.map(([, rest]) => rest)]),
      value: describeValue(parts),
    };
  });
}

/** The part of the unfiltered board's work that reads every request. */
export function* columnSummariesOf(records: RecordView) {
  for (const groups of groupStretchesByStatus(records.list('request')))
    yield Object.values(groups).map(summaryOf);
}

const valueOf = ({ status, closingPrice, budgetMax, budgetMin }: CustomerRequest) =>
  (status === 'won' ? closingPrice : null) ?? budgetMax ?? budgetMin;

const addTo = (totals: Map<string, number>, currency: string, amount: number) =>
  totals.set(currency, (totals.get(currency) ?? 0) + amount);

const summaryOf = perRecord((requests: readonly CustomerRequest[]) => {
  const totals = new Map<string, number>();
  let lastChange = '';
  for (const request of requests) {
    const value = valueOf(request);
    if (value) addTo(totals, request.currency, value);
    if (request.updatedAt > lastChange) lastChange = request.updatedAt;
  }
  return { totals, lastChange };
});

function describeValue(parts: readonly CustomerRequest[][]) {
  const totals = new Map<string, number>();
  for (const part of parts)
    summaryOf(part).totals.forEach((amount, currency) => addTo(totals, currency, amount));
  return sortBy([...totals], ([currency]) => currency)
    .map(([currency, total]) => formatShortMoney(total, currency))
    .join(' · ');
}
