import { Pill } from '@/components/Pill';
import { OFFER_LABELS } from '@domain/listings/labels';
import type { Listing } from '@domain/records/listing';
import { memo } from 'react';
import { PROPERTY_ICONS } from '../statusLook';
import { CoverCard } from './CoverCard';
import { PriceLine } from './PriceLine';

export const ListingCard = memo(function ListingCard({
  listing,
  isOpen,
}: {
  listing: Listing;
  isOpen?: boolean;
}) {
  const { id, title, addressText, propertyType, transactionType } = listing;
  return (
    <CoverCard
      record={listing}
      path={`/listings/${id}`}
      title={title}
      place={addressText}
      icon={PROPERTY_ICONS[propertyType]}
      tag={
        <Pill
          label={OFFER_LABELS[transactionType]}
          tone={transactionType === 'sale' ? 'green' : 'teal'}
        />
      }
      isOpen={isOpen}
    >
      <PriceLine listing={listing} />
    </CoverCard>
  );
});
