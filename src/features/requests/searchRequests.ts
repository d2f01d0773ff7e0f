import { customerSearchText } from '@/features/customers/searchCustomers';
import type { RecordView } from '@/sync/SyncState';
import { perRecord } from '@/utils/perRecord';
import { TRANSACTION_LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import { matcherFor, searchText } from '@domain/text/search';

const ownText = perRecord((request: CustomerRequest) =>
  searchText(
    describeRequest(request),
    TRANSACTION_LABELS[request.transactionType],
    request.description,
  ),
);

/** Looks in each request and in its customer. */
export function searchRequests(
  requests: readonly CustomerRequest[],
  query: string,
  records: RecordView,
) {
  if (!query.trim()) return requests;
  const matches = matcherFor(query);
  return requests.filter((request) => {
    const customer = records.get('customer', request.customerId);
    return matches(ownText(request), customer && customerSearchText(customer));
  });
}
