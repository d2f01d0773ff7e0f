import { allows, createListFilters } from '@/components/list/listFilters';
import { useList, useTeam } from '@/sync/hooks';
import type { Listing } from '@domain/records/listing';
import { parseAmount } from '@domain/text/money';
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { searchListings } from '../searchListings';

const FIELD_FACETS = ['transactionType', 'propertyType', 'ownerId', 'projectId'] as const;

/** Each end of the price range holds what was typed, as its one value. */
export const useListingFilters = createListFilters<
  (typeof FIELD_FACETS)[number] | 'status' | 'priceFrom' | 'priceTo' | 'order'
>();

export function useFilteredListings() {
  const all = useList('listing');
  const { currency } = useTeam();
  const { query, chosen } = useListingFilters();

  return useMemo(() => {
    const from = parseAmount(chosen.priceFrom?.[0] ?? '');
    const to = parseAmount(chosen.priceTo?.[0] ?? '');
    const isInRange = (listing: Listing) =>
      (from === null && to === null) ||
      (listing.currency === currency &&
        listing.price >= (from ?? 0) &&
        listing.price <= (to ?? Infinity));

    const ofAnyStatus = searchListings(all, query).filter(
      (listing) =>
        isInRange(listing) && FIELD_FACETS.every((facet) => allows(chosen[facet], listing[facet])),
    );
    const listings = ofAnyStatus.filter(({ status }) => allows(chosen.status, status));
    const [order] = chosen.order ?? [];
    return {
      total: all.length,
      countByStatus: countBy(ofAnyStatus, 'status'),
      listings: order
        ? sortBy(listings, 'currency', ({ price }) => (order === 'cheapest' ? price : -price))
        : listings,
    };
  }, [all, chosen, currency, query]);
}
