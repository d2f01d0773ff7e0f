import { Screen } from '@/components/Screen';
import { TabbedPanels } from '@/components/TabbedPanels';
import { useMatchingRequests } from '@/features/matching/hooks/useMatches';
import { PhotosCard } from '@/features/photos/components/PhotosCard';
import { WithRecord } from '@/navigation/WithRecord';
import { useLinked, usePermissions } from '@/sync/hooks';
import { describeOffer } from '@domain/listings/describeListing';
import type { Listing } from '@domain/records/listing';
import { ListingActivity } from '../components/ListingActivity';
import { ListingOverview } from '../components/ListingOverview';
import { OwnerActions } from '../components/OwnerActions';
import { PriceLine } from '../components/PriceLine';
import { PropertySummary } from '../components/PropertySummary';

export function ListingDetailScreen() {
  return (
    <WithRecord type="listing" listPath="/listings">
      {(listing) => <ListingDetail listing={listing} />}
    </WithRecord>
  );
}

function ListingDetail({ listing }: { listing: Listing }) {
  const { id, title, addressText, imageIds } = listing;
  const { mayEdit } = usePermissions('listing', listing);
  const requests = useLinked('request', 'listingId', id);
  const appointments = useLinked('appointment', 'listingId', id);
  const matches = useMatchingRequests(listing);
  return (
    <Screen
      title={describeOffer(listing)}
      tabName={listing.title}
      backTo="/listings"
      actions={mayEdit && <OwnerActions type="listing" id={id} />}
    >
      <PropertySummary record={listing} title={title} place={addressText}>
        <PriceLine listing={listing} large />
      </PropertySummary>
      <TabbedPanels
        panels={[
          { key: 'overview', label: 'Overview', content: <ListingOverview listing={listing} /> },
          {
            key: 'photos',
            label: 'Photos',
            count: imageIds.length,
            content: <PhotosCard type="listing" id={id} mayEdit={mayEdit} />,
          },
          matches,
          {
            key: 'activity',
            label: 'Activity',
            count: requests.length + appointments.length,
            content: (
              <ListingActivity listingId={id} requests={requests} appointments={appointments} />
            ),
          },
        ]}
      />
    </Screen>
  );
}
