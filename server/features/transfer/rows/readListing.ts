import { PROPERTY_LABELS } from '@domain/labels';
import { LIMITS } from '@domain/limits';
import type { PropertyType } from '@domain/records/property';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';
import upperFirst from 'lodash/upperFirst.js';
import { readArea, readMoney, readRoomCount } from '../values/amounts';
import { readListingStatus, readPropertyType, readTransactionType } from '../values/choices';
import { NOT_AN_AMOUNT, readCreatedAt, readCurrency, readOwnerId } from './commonFields';
import type { ReadRow } from './Reading';
import { readLinkedCustomer } from './readPerson';
import type { RowReader } from './RowReader';

const ADDRESS_PARTS = ['addressText', 'neighbourhood', 'district', 'city', 'postcode'] as const;

export const readListing: ReadRow<'listing'> = (row, office, id) => {
  const linked = readLinkedCustomer(row, office, id);
  const address = compact(ADDRESS_PARTS.map((slot) => row.text(slot)));
  const rooms = readRooms(row);
  const propertyType = row.read('propertyType', readPropertyType);
  const fields = {
    title: row.text('title') || makeTitle(rooms, propertyType, address),
    propertyType,
    transactionType: row.read('transactionType', readTransactionType),
    price: row.read('price', readMoney, NOT_AN_AMOUNT),
    currency: readCurrency(row, office, ['price']),
    areaM2: row.read('areaM2', readArea, 'is not a size'),
    rooms,
    addressText: address.join(', '),
    status: row.read('status', readListingStatus),
    projectId: row.read('projectId', office.findProject, 'is not one of your projects')?.id,
    customerId: linked.customer?.id,
    ownerId: readOwnerId(row, office),
    createdAt: readCreatedAt(row, office),
  };
  // A listing has no notes.
  const description = compact([row.text('description', '\n'), ...row.leftOver()]).join('\n');
  return { fields: { description, ...fields }, note: [], ...linked };
};

/** Bedrooms and living rooms in two columns become `2+1`. */
function readRooms(row: RowReader) {
  const rooms = row
    .values('rooms')
    .map(({ value }) => value.replace(/^(\d+)[.,]0+$/, '$1'))
    .join(', ');
  const living = row.read('livingRooms', (text) =>
    /^[\d.,]+$/.test(rooms) ? readRoomCount(text) : null,
  );
  return living === undefined ? rooms : `${rooms}+${living}`;
}

/** `2+1 flat in Moda, Kadıköy`. */
function makeTitle(rooms: string, propertyType: PropertyType = 'other', address: string[] = []) {
  const size = /^[\d.,]+$/.test(rooms) ? `${rooms}-room` : rooms;
  const noun = propertyType === 'other' ? 'property' : PROPERTY_LABELS[propertyType].toLowerCase();
  const place = address.slice(0, 2).join(', ');
  const title = compact([size, noun, place && `in ${place}`]).join(' ');
  return truncate(upperFirst(title), { length: LIMITS.name });
}
