import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useRecord } from '@/sync/hooks';
import { REQUEST_FIELD_LABELS } from '@domain/labels';
import { isLive } from '@domain/records';
import type { CustomerRequest } from '@domain/records/request';
import { router } from 'expo-router';
import { ListingRow } from './ListingRow';

/** A request's listing or, for a seller or landlord who has none, the way to make it. */
export function LinkedListingCard({ request }: { request: CustomerRequest }) {
  const listing = useRecord('listing', request.listingId);
  if (listing && isLive(listing)) {
    return (
      <Card title={REQUEST_FIELD_LABELS.listingId}>
        <ListingRow listing={listing} />
      </Card>
    );
  }
  if (request.side !== 'offering' || request.status === 'lost') return null;
  return (
    <Card title="Not listed yet">
      <Text ink="supporting">
        The listing starts with this request’s owner, kind, area and price.
      </Text>
      <Button
        variant="outlined"
        icon="key"
        label="Create listing"
        onPress={() => router.push(`/listings/new?requestId=${request.id}`)}
      />
    </Card>
  );
}
