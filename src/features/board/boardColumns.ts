import { groupByStatus } from '@/features/requests/groupByStatus';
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
  const byStatus = groupByStatus(requests);
  return REQUEST_STATUSES.map((status) => {
    const held = byStatus[status];
    const [fresh, rest] = partition(held, ({ updatedAt }) => updatedAt >= since);
    return {
      status,
      requests: sortBy(fresh, 'updatedAt').reverse().concat(rest),
      value: describeValue(held),
    };
  });
}

const valueOf = ({ status, closingPrice, budgetMax, budgetMin }: CustomerRequest) =>
  (status === 'won' ? closingPrice : null) ?? budgetMax ?? budgetMin;

const describeValue = perRecord((requests: readonly CustomerRequest[]) => {
  const totals = new Map<string, number>();
  for (const request of requests) {
    const value = valueOf(request);
    if (value) totals.set(request.currency, (totals.get(request.currency) ?? 0) + value);
  }
  return sortBy([...totals], ([currency]) => currency)
    .map(([currency, total]) => formatShortMoney(total, currency))
    .join(' · ');
});
