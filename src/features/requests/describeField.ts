import { memberName } from '@/sync/hooks';
import type { RecordView } from '@/sync/SyncState';
import { formatDay } from '@/utils/dates';
import {
  PROPERTY_LABELS,
  SIDE_LABELS,
  SOURCE_LABELS,
  STATUS_LABELS,
  TRANSACTION_LABELS,
  type REQUEST_FIELD_LABELS,
} from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { formatMoney } from '@domain/text/formatMoney';

export type RequestField = keyof typeof REQUEST_FIELD_LABELS;

type Describe = (value: string, records: RecordView, currency: string) => string | undefined;

const labelled =
  (labels: Record<string, string>): Describe =>
  (value) =>
    labels[value];
const named =
  (type: 'customer' | 'source' | 'campaign' | 'questionSet'): Describe =>
  (id, records) =>
    records.get(type, id)?.name;
const person: Describe = (id, records) => memberName(records, id);
const money: Describe = (value, _records, currency) => formatMoney(Number(value), currency);

const DESCRIBERS: Partial<Record<RequestField, Describe>> = {
  customerId: named('customer'),
  transactionType: labelled(TRANSACTION_LABELS),
  side: labelled(SIDE_LABELS),
  propertyType: labelled(PROPERTY_LABELS),
  budgetMin: money,
  budgetMax: money,
  source: labelled(SOURCE_LABELS),
  sourceId: named('source'),
  campaignId: named('campaign'),
  listingId: (id, records) => records.get('listing', id)?.title,
  assigneeId: person,
  sharedWith: person,
  status: labelled(STATUS_LABELS),
  questionSetIds: named('questionSet'),
  followUpAt: (value) => formatDay(value),
  closingPrice: money,
  commission: money,
};

/** A value of one of a request's fields in words, never as an id. Empty if there is none. */
export function describeField(
  records: RecordView,
  { currency }: Pick<CustomerRequest, 'currency'>,
  field: RequestField,
  value: unknown,
) {
  const describe = DESCRIBERS[field] ?? String;
  return [value ?? []]
    .flat()
    .map((element) => describe(String(element), records, currency) ?? 'Removed')
    .join(', ');
}
