import { EmptyState } from '@/components/EmptyState';
import { ShowMore } from '@/components/ShowMore';
import { ListingRow } from '@/features/listings/components/ListingRow';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { useList } from '@/sync/hooks';
import {
  isLooking,
  isOnOffer,
  listingsFor,
  requestsFor,
  type Match,
} from '@domain/listings/matching';
import type { Listing } from '@domain/records/listing';
import type { CustomerRequest } from '@domain/records/request';
import { useMemo, type ReactNode } from 'react';
import { MatchCard } from '../components/MatchCard';

/** The tab of listings that fit, for a request that is still looking. */
export function useMatchingListings(request: CustomerRequest) {
  const listings = useList('listing');
  const matches = useMemo(() => listingsFor(request, listings), [request, listings]);
  return (
    isLooking(request) &&
    panelOf(matches, ({ listing }) => <ListingRow listing={listing} />, {
      title: 'No active listing fits yet',
      hint: 'Try a wider budget or more areas. The assigned agent is alerted when a colleague lists one that fits.',
    })
  );
}

/** The tab of requests that fit, for a listing that is still on offer. */
export function useMatchingRequests(listing: Listing) {
  const requests = useList('request');
  const matches = useMemo(() => requestsFor(listing, requests), [listing, requests]);
  return (
    isOnOffer(listing) &&
    panelOf(matches, ({ request }) => <RequestRow request={request} />, {
      title: 'No open request fits yet',
      hint: 'Buyers and tenants show here when its kind, price and area are what they asked for.',
    })
  );
}

const panelOf = (
  matches: Match[],
  rowOf: (match: Match) => ReactNode,
  whenNone: { title: string; hint: string },
) => ({
  key: 'matches',
  label: 'Matches',
  count: matches.length,
  content:
    matches.length === 0 ? (
      <EmptyState icon="git-compare" {...whenNone} />
    ) : (
      <ShowMore items={matches} step={8}>
        {(match) => (
          <MatchCard key={match.request.id + match.listing.id} match={match}>
            {rowOf(match)}
          </MatchCard>
        )}
      </ShowMore>
    ),
});
