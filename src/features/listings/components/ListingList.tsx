import { ActionMenu } from '@/components/ActionMenu';
import { CardList } from '@/components/list/CardList';
import { countChosen } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { StatusCounters } from '@/components/list/StatusCounters';
import { Page } from '@/components/Screen';
import { NoRecordsYet } from '@/features/records/NoRecordsYet';
import { transferActions } from '@/features/transfer/transferActions';
import { LISTING_STATUS_LABELS } from '@domain/listings/labels';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { useFilteredListings, useListingFilters } from '../hooks/useFilteredListings';
import { LISTING_STATUS_LOOK } from '../statusLook';
import { ListingCard } from './ListingCard';
import { openListingFilters } from './ListingFilterSheet';

const addListing = () => router.push('/listings/new');

export function ListingList({ openId }: { openId?: string }) {
  const filters = useListingFilters();
  const { listings, total, countByStatus } = useFilteredListings();
  return (
    <Page>
      <ListHeader
        title="Listings"
        subtitle={countOf(listings.length, 'listing')}
        add={{ label: 'New listing', onPress: addListing }}
        filter={{ count: countChosen(filters.chosen), onPress: openListingFilters }}
        search={{ label: 'Search listings', query: filters.query, onSearch: filters.setQuery }}
        overflow={<ActionMenu actions={transferActions('listing', listings)} />}
      />
      <CardList
        items={listings}
        pairs
        renderCard={(listing) => <ListingCard listing={listing} isOpen={listing.id === openId} />}
        header={
          total > 0 && (
            <StatusCounters
              filters={filters}
              labels={LISTING_STATUS_LABELS}
              looks={LISTING_STATUS_LOOK}
              counts={countByStatus}
            />
          )
        }
        empty={total > 0 ? <NoMatches nouns="listings" filters={filters} /> : <NoListingsYet />}
      />
    </Page>
  );
}

function NoListingsYet() {
  return (
    <NoRecordsYet
      icon="key"
      title="No listings yet"
      hint="Add a property, and see at once which of your requests it fits."
      add={{ label: 'Add a listing', onPress: addListing }}
      imports="listing"
    />
  );
}
