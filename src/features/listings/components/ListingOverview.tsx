import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Text } from '@/components/Text';
import { ContactActions } from '@/features/customers/components/ContactActions';
import { CustomerRow } from '@/features/customers/components/CustomerRow';
import { useLinked, useMemberName, useRecord } from '@/sync/hooks';
import { formatDay } from '@/utils/dates';
import { PROPERTY_LABELS, TRANSACTION_LABELS } from '@domain/labels';
import { describeSize } from '@domain/listings/describeListing';
import { LISTING_FIELD_LABELS as LABELS } from '@domain/listings/labels';
import { isLive } from '@domain/records';
import type { Customer } from '@domain/records/customer';
import type { Listing } from '@domain/records/listing';
import { formatMoney } from '@domain/text/formatMoney';
import { router } from 'expo-router';
import { ProjectRow } from './ProjectRow';

export function ListingOverview({ listing }: { listing: Listing }) {
  const { price, currency, areaM2, description } = listing;
  const agent = useMemberName(listing.ownerId);
  const owner = useRecord('customer', listing.customerId);
  const project = useRecord('project', listing.projectId);
  return (
    <>
      <Card title="Details">
        <Facts
          facts={[
            [LABELS.transactionType, TRANSACTION_LABELS[listing.transactionType]],
            [LABELS.propertyType, PROPERTY_LABELS[listing.propertyType]],
            [LABELS.rooms, listing.rooms],
            ['Area', describeSize(listing)],
            [
              'Price per m²',
              areaM2 !== null &&
                price >= areaM2 &&
                formatMoney(Math.round(price / areaM2), currency),
            ],
            [LABELS.ownerId, agent],
            ['Listed', formatDay(listing.createdAt)],
          ]}
        />
        {description !== '' && <Text selectable>{description}</Text>}
      </Card>
      {owner && isLive(owner) && <OwnerCard customer={owner} />}
      {project && (
        <Card title={LABELS.projectId}>
          <ProjectRow project={project} />
        </Card>
      )}
    </>
  );
}

function OwnerCard({ customer }: { customer: Customer }) {
  const requests = useLinked('request', 'customerId', customer.id);
  return (
    <Card title={LABELS.customerId}>
      <CustomerRow customer={customer} onPress={() => router.push(`/customers/${customer.id}`)} />
      <ContactActions customer={customer} requests={requests} />
    </Card>
  );
}
