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

/** Laid out side by side, as finding each text again costs a keystroke more than reading it. */
const textsIn = perRecord((records: RecordView) =>
  perRecord((requests: readonly CustomerRequest[]) => ({
    own: requests.map(ownText),
    customers: requests.map(({ customerId }) => {
      const customer = records.get('customer', customerId);
      return customer && customerSearchText(customer);
    }),
  })),
);

/** Looks in each request and in its customer. */
export function searchRequests(
  requests: readonly CustomerRequest[],
  query: string,
  records: RecordView,
) {
  if (!query.trim()) return requests;
  const matches = matcherFor(query);
  const { own, customers } = textsIn(records)(requests);
  return requests.filter((_request, index) => matches(own[index] ?? '', customers[index]));
}
