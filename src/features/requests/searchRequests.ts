import { searchCustomers } from '@/features/customers/searchCustomers';
import type { RecordView } from '@/sync/SyncState';
import { joinLists } from '@/utils/joinLists';
import { perStretch } from '@/utils/perStretch';
import { TRANSACTION_LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import { searchText, wordTestsFor } from '@domain/text/search';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

const ownText = (request: CustomerRequest) =>
  searchText(
    describeRequest(request),
    TRANSACTION_LABELS[request.transactionType],
    request.description,
  );

// Ids lie all over the heap, and fetching each would cost a keystroke more than reading all the text.
let idsNumbered = 0;
const numberOf = memoize((_customerId: string) => idsNumbered++);

const withTexts = perStretch((requests: readonly CustomerRequest[]) => ({
  requests,
  texts: requests.map(ownText),
  customers: requests.map(({ customerId }) => numberOf(customerId)),
}));

/** Each word may be in the request or in its customer. */
export function searchRequests(
  all: readonly CustomerRequest[],
  query: string,
  records: RecordView,
) {
  if (!query.trim()) return all;
  const words = wordTestsFor(query).map((isIn) => {
    const customersWithIt = once(
      () =>
        new Set(
          searchCustomers.where(records.list('customer'), isIn).map(({ id }) => numberOf(id)),
        ),
    );
    return (text = '', customer = -1) => isIn(text) || customersWithIt().has(customer);
  });
  return joinLists(
    Array.from(withTexts(all), ({ requests, texts, customers }) =>
      requests.filter((_request, index) =>
        words.every((isIn) => isIn(texts[index], customers[index])),
      ),
    ),
  );
}
searchRequests.withTexts = withTexts;
