import {
  PROPERTY_LABELS,
  SIDE_LABELS,
  SOURCE_LABELS,
  STATUS_LABELS,
  TRANSACTION_LABELS,
} from '@domain/labels';
import { LISTING_STATUS_LABELS } from '@domain/listings/labels';
import { isLive, type RecordOf, type RecordType } from '@domain/records';
import type { RecordSource } from '@domain/store/RecordSource';
import type { Slot, TransferKind } from '@domain/transfer/slots';
import sortBy from 'lodash/sortBy.js';
import type { Value } from '../files/writeTable';
import { writeDate } from '../values/dates';
import { joinList } from '../values/lists';

type Column<Kind extends TransferKind> = (record: RecordOf<Kind>, records: RecordSource) => Value;
type Columns<Kind extends TransferKind> = Partial<Record<Slot, Column<Kind>>>;

const linked = <Type extends RecordType>(records: RecordSource, type: Type, id: string | null) =>
  id ? records.get(type, id) : undefined;

const dateIn = (records: RecordSource, teamId: string, instant: string | null) =>
  instant && writeDate(instant, records.get('team', teamId)?.timeZone ?? 'UTC');

const notes: Column<TransferKind> = ({ id }, records) =>
  sortBy(records.where('note', 'parentId', id).filter(isLive), 'createdAt')
    .map(({ text }) => text)
    .join('\n\n');

const ownerId: Column<'customer' | 'listing'> = (record, records) =>
  records.get('user', record.ownerId)?.name;

const ITS_CUSTOMER: Columns<'listing' | 'request'> = {
  name: ({ customerId }, records) => linked(records, 'customer', customerId)?.name,
  phones: ({ customerId }, records) =>
    joinList(linked(records, 'customer', customerId)?.phones ?? []),
  email: ({ customerId }, records) => linked(records, 'customer', customerId)?.email,
};

const PROPERTY: Columns<'listing' | 'request'> = {
  transactionType: ({ transactionType }) => TRANSACTION_LABELS[transactionType],
  propertyType: ({ propertyType }) => PROPERTY_LABELS[propertyType],
};

const IDENTITY: Columns<TransferKind> = {
  createdAt: ({ teamId, createdAt }, records) => dateIn(records, teamId, createdAt),
  id: ({ id }) => id,
};

/** Each column is an import's slot, under its label, so that an export reads back unchanged. */
export const EXPORT_COLUMNS: { [Kind in TransferKind]: Columns<Kind> } = {
  customer: {
    name: ({ name }) => name,
    phones: ({ phones }) => joinList(phones),
    email: ({ email }) => email,
    tags: ({ tags }) => joinList(tags),
    ownerId,
    doNotContact: ({ doNotContact }) => (doNotContact ? 'Yes' : 'No'),
    notes,
    ...IDENTITY,
  },
  listing: {
    title: ({ title }) => title,
    ...PROPERTY,
    price: ({ price }) => price,
    currency: ({ currency }) => currency,
    areaM2: ({ areaM2 }) => areaM2 && Number(areaM2.toFixed(2)),
    rooms: ({ rooms }) => rooms,
    addressText: ({ addressText }) => addressText,
    status: ({ status }) => LISTING_STATUS_LABELS[status],
    description: ({ description }) => description,
    projectId: ({ projectId }, records) => linked(records, 'project', projectId)?.name,
    ownerId,
    ...ITS_CUSTOMER,
    ...IDENTITY,
    customerId: ({ customerId }) => customerId,
  },
  request: {
    ...ITS_CUSTOMER,
    ...PROPERTY,
    side: ({ side }) => SIDE_LABELS[side],
    status: ({ status }) => STATUS_LABELS[status],
    lostReason: ({ lostReason }) => lostReason,
    budgetMin: ({ budgetMin }) => budgetMin,
    budgetMax: ({ budgetMax }) => budgetMax,
    currency: ({ currency }) => currency,
    targetArea: ({ targetArea }) => targetArea,
    minRooms: ({ minRooms }) => minRooms,
    minAreaM2: ({ minAreaM2 }) => minAreaM2 && Number(minAreaM2.toFixed(2)),
    source: ({ source }) => SOURCE_LABELS[source],
    sourceId: ({ sourceId }, records) => linked(records, 'source', sourceId)?.name,
    campaignId: ({ campaignId }, records) => linked(records, 'campaign', campaignId)?.name,
    listing: ({ listingId }, records) => linked(records, 'listing', listingId)?.title,
    assigneeId: ({ assigneeId }, records) => records.get('user', assigneeId)?.name,
    sharedWith: ({ sharedWith }, records) =>
      joinList(sharedWith.flatMap((id) => records.get('user', id)?.name ?? [])),
    followUpAt: ({ teamId, followUpAt }, records) => dateIn(records, teamId, followUpAt),
    closingPrice: ({ closingPrice }) => closingPrice,
    commission: ({ commission }) => commission,
    description: ({ description }) => description,
    notes,
    ...IDENTITY,
    customerId: ({ customerId }) => customerId,
    listingId: ({ listingId }) => listingId,
  },
};
