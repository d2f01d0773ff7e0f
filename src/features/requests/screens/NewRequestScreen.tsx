import { useRecord } from '@/sync/hooks';
import { useLocalSearchParams } from 'expo-router';
import { RequestForm } from '../form/RequestForm';

/** `?customerId=` starts it for that customer, and `?listingId=` about that listing. */
export function NewRequestScreen() {
  const { customerId, listingId } = useLocalSearchParams<{
    customerId?: string;
    listingId?: string;
  }>();
  const { id, transactionType, propertyType } = useRecord('listing', listingId) ?? {};
  return (
    <RequestForm
      preset={{
        customerId: useRecord('customer', customerId)?.id,
        listingId: id,
        transactionType,
        propertyType,
      }}
    />
  );
}
