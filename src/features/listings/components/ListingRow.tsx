import { Row } from '@/components/Row';
import { describePrice, describeProperty } from '@domain/listings/describeListing';
import type { Listing } from '@domain/records/listing';
import { router } from 'expo-router';
import { PROPERTY_ICONS } from '../statusLook';
import { ListingStatusPill } from './ListingStatusPill';
import { SmallCover } from './SmallCover';

/** A listing as one line in a card of other things. */
export function ListingRow({ listing }: { listing: Listing }) {
  const { id, title, imageIds, propertyType, status, addressText } = listing;
  const facts = [describePrice(listing), describeProperty(listing)].filter(Boolean).join(' · ');
  return (
    <Row
      leading={<SmallCover imageIds={imageIds} icon={PROPERTY_ICONS[propertyType]} />}
      title={title}
      detail={`${facts}\n${addressText}`.trim()}
      {...(status !== 'active' && { trailing: <ListingStatusPill status={status} /> })}
      onPress={() => router.push(`/listings/${id}`)}
    />
  );
}
