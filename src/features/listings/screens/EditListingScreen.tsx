import { WithRecord } from '@/navigation/WithRecord';
import { ListingForm } from '../form/ListingForm';

export function EditListingScreen() {
  return (
    <WithRecord type="listing" listPath="/listings" evenIfDeleted>
      {(listing) => <ListingForm listing={listing} />}
    </WithRecord>
  );
}
