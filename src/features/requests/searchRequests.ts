import { searchCustomers } from '@/features/customers/searchCustomers';
import type { RecordView } from '@/sync/SyncState';
import { searchBy } from '@/utils/searchBy';
import { TRANSACTION_LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import { searchText, wordTestsFor } from '@domain/text/search';

const searchOwnText = searchBy((request: CustomerRequest) =>
  searchText(
    describeRequest(request),
    TRANSACTION_LABELS[request.transactionType],
    request.description,
  ),
);

/** Each word may be in the request or in its customer. */
export function searchRequests(
  requests: readonly CustomerRequest[],
  query: string,
  records: RecordView,
) {
  if (!query.trim()) return requests;
  const words = wordTestsFor(query).map((isIn) => {
    const customers = searchCustomers.where(records.list('customer'), isIn);
    return { isIn, customerIds: new Set(customers.map(({ id }) => id)) };
  });
  return searchOwnText.where(requests, (text, request) =>
    words.every(
      ({ isIn, customerIds }) =>
        isIn(text) || (customerIds.size > 0 && customerIds.has(request.customerId)),
    ),
  );
}
searchRequests.withTexts = searchOwnText.withTexts;
