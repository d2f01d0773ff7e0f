import { PROPERTY_LABELS } from '../labels';
import type { Listing } from '../records/listing';
import { formatMoney } from '../text/formatMoney';
import { countOf } from '../text/plural';
import { OFFER_LABELS } from './labels';

export const describeKind = ({ propertyType }: Pick<Listing, 'propertyType'>) =>
  propertyType === 'other' ? 'Property' : PROPERTY_LABELS[propertyType];

/** `Flat for sale`. */
export const describeOffer = (listing: Listing) =>
  `${describeKind(listing)} ${OFFER_LABELS[listing.transactionType].toLowerCase()}`;

export const describePrice = ({ price, currency }: Listing) => formatMoney(price, currency);

/** `3 rooms`, `3+1 rooms`, or words such as `Studio` as they were typed. */
export function describeRooms({ rooms }: Listing) {
  if (rooms === '1') return countOf(1, 'room');
  return rooms && /\d$/.test(rooms) ? `${rooms} rooms` : rooms;
}

export const describeSize = ({ areaM2 }: Listing) => (areaM2 === null ? null : `${areaM2} m²`);

/** `Flat · 3 rooms · 82 m²`. */
export const describeProperty = (listing: Listing) =>
  [
    listing.propertyType !== 'other' && PROPERTY_LABELS[listing.propertyType],
    describeRooms(listing),
    describeSize(listing),
  ]
    .filter(Boolean)
    .join(' · ');
