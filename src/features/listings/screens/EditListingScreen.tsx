import { WithRecordToEdit } from '@/navigation/WithRecordToEdit';
import { ListingForm } from '../form/ListingForm';

export function EditListingScreen() {
  return (
    <WithRecordToEdit type="listing" listPath="/listings">
      {(listing) => <ListingForm listing={listing} />}
    </WithRecordToEdit>
  );
}
