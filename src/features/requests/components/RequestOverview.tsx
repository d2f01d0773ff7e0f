import { Card } from '@/components/Card';
import { Facts, type Fact } from '@/components/Facts';
import { Text } from '@/components/Text';
import { ClosingCard } from '@/features/closing/components/ClosingCard';
import { LinkedListingCard } from '@/features/listings/components/LinkedListingCard';
import { SharingButtons } from '@/features/sharing/components/SharingButtons';
import { useRecords } from '@/sync/hooks';
import { formatDayAndTime } from '@/utils/dates';
import { REQUEST_LABELS_BY_SIDE } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { describeField, type RequestField } from '../describeField';

const NEED: RequestField[] = [
  'transactionType',
  'propertyType',
  'side',
  'targetArea',
  'budgetMin',
  'budgetMax',
  'minRooms',
  'minAreaM2',
];
const HANDLING: RequestField[] = [
  'assigneeId',
  'sharedWith',
  'source',
  'sourceId',
  'campaignId',
  'lostReason',
];

export function RequestOverview({ request }: { request: CustomerRequest }) {
  const records = useRecords();
  const factOf = (field: RequestField): Fact => [
    REQUEST_LABELS_BY_SIDE[request.side][field],
    describeField(records, request, field, request[field]),
  ];
  return (
    <>
      <ClosingCard request={request} />
      <Card title={request.side === 'seeking' ? 'Looking for' : 'Offering'}>
        <Facts facts={NEED.map(factOf)} />
        {request.description !== '' && <Text selectable>{request.description}</Text>}
      </Card>
      <LinkedListingCard request={request} />
      <Card title="Handling">
        <Facts
          facts={[...HANDLING.map(factOf), ['Received', formatDayAndTime(request.createdAt)]]}
        />
        <SharingButtons request={request} />
      </Card>
    </>
  );
}
