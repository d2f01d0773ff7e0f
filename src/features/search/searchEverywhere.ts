import { contactLine } from '@/features/customers/contactLine';
import { customerName } from '@/features/customers/customerName';
import { searchCustomers } from '@/features/customers/searchCustomers';
import { searchListings, searchProjects } from '@/features/listings/searchListings';
import { searchRequests } from '@/features/requests/searchRequests';
import type { RecordView } from '@/sync/SyncState';
import { describePrice } from '@domain/listings/describeListing';
import { isLive, type RecordOf } from '@domain/records';
import type { Customer } from '@domain/records/customer';
import type { RequestStatus } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import { fold, matcherFor } from '@domain/text/search';
import { describeNote, searchNotes } from './searchNotes';

export type SearchedType = 'customer' | 'request' | 'listing' | 'project' | 'note';

export interface Hit {
  type: SearchedType;
  id: string;
  title: string;
  detail: string | null;
  path: string;
  status?: RequestStatus;
}

interface Search<Item> {
  (all: readonly Item[], query: string, records: RecordView): readonly Item[];
  /** Each step folds the text of some of them, which later searches find ready. */
  withTexts(all: readonly Item[]): Iterable<unknown>;
}

function source<Type extends SearchedType>(
  type: Type,
  label: string,
  search: Search<RecordOf<Type>>,
  describe: (
    record: RecordOf<Type>,
    records: RecordView,
    query: string,
  ) => Omit<Hit, 'type' | 'id'>,
) {
  const hitOf = (id: string, records: RecordView, query: string): Hit | undefined => {
    const record = records.get(type, id);
    return record && isLive(record) ? { type, id, ...describe(record, records, query) } : undefined;
  };
  return {
    type,
    label,
    hitOf,
    find: (records: RecordView, query: string): readonly { id: string }[] =>
      search(records.list(type), query, records),
    foldTexts: (records: RecordView) => search.withTexts(records.list(type)),
  };
}

/** `ann` finds Anna before Joanna. */
function searchCustomersByName(customers: readonly Customer[], query: string) {
  const start = fold(query).trim();
  const laterWord = ` ${start}`;
  const matches = matcherFor(query);
  const leads = (text: string) => text.startsWith(start) || text.includes(laterWord);
  return searchCustomers
    .where(customers, leads)
    .concat(searchCustomers.where(customers, (text) => matches(text) && !leads(text)));
}
searchCustomersByName.withTexts = searchCustomers.withTexts;

export const SOURCES = [
  source('customer', 'Customers', searchCustomersByName, (customer) => ({
    title: customer.name,
    detail: contactLine(customer),
    path: `/customers/${customer.id}`,
  })),
  source('request', 'Requests', searchRequests, (request, records) => ({
    title: customerName(records, request.customerId),
    detail: describeRequest(request),
    path: `/requests/${request.id}`,
    status: request.status,
  })),
  source('listing', 'Listings', searchListings, (listing) => ({
    title: listing.title,
    detail: [describePrice(listing), listing.addressText].filter(Boolean).join(' · '),
    path: `/listings/${listing.id}`,
  })),
  source('project', 'Projects', searchProjects, ({ id, name, location }) => ({
    title: name,
    detail: location,
    path: `/projects/${id}`,
  })),
  source('note', 'Notes', searchNotes, describeNote),
];

export type Source = (typeof SOURCES)[number];

/** Each kind of record in which something matches. */
export const searchEverywhere = (records: RecordView, query: string) =>
  SOURCES.map((searched) => ({ source: searched, found: searched.find(records, query) })).filter(
    ({ found }) => found.length > 0,
  );
