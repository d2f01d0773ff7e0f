import { memberName, useMe, useSelect } from '@/sync/hooks';
import { listingRules } from '@domain/records/listing';
import type { CustomerRequest } from '@domain/records/request';

/** The request's listing, if it is still on the market. */
export function useListingToClose({ listingId, transactionType }: CustomerRequest) {
  const me = useMe();
  return useSelect((records) => {
    const listing = listingId ? records.get('listing', listingId) : undefined;
    if (!listing || listing.deletedAt || !['active', 'reserved'].includes(listing.status))
      return undefined;
    const deal = transactionType === 'other' ? listing.transactionType : transactionType;
    return {
      ...listing,
      closesAs: deal === 'rental' ? ('rented' as const) : ('sold' as const),
      mayClose: Boolean(listingRules.writes?.mayEdit(me, listing, records)),
      owner: memberName(records, listing.ownerId),
    };
  });
}
