import { useRecord } from '@/sync/hooks';
import { describeKind } from '@domain/listings/describeListing';
import type { Listing } from '@domain/records/listing';
import type { CustomerRequest } from '@domain/records/request';
import { useLocalSearchParams } from 'expo-router';
import { ListingForm } from '../form/ListingForm';

/** `?requestId=` starts it from a seller's request, and `?projectId=` inside that project. */
export function NewListingScreen() {
  const { requestId, projectId } = useLocalSearchParams<{
    requestId?: string;
    projectId?: string;
  }>();
  const request = useRecord('request', requestId);
  const project = useRecord('project', projectId);
  const inProject = project && { projectId: project.id, addressText: project.location ?? '' };
  return <ListingForm preset={request ? offeredIn(request) : inProject} requestId={request?.id} />;
}

/** Not its description: the whole team sees a listing, and may not see the request. */
function offeredIn(request: CustomerRequest): Partial<Listing> {
  const { customerId, transactionType, propertyType, currency, targetArea } = request;
  return {
    customerId,
    transactionType,
    propertyType,
    currency,
    title: [describeKind(request), targetArea].filter(Boolean).join(' in '),
    price: request.budgetMax ?? request.budgetMin ?? undefined,
    addressText: targetArea ?? '',
    rooms: request.minRooms?.toString(),
    areaM2: request.minAreaM2,
  };
}
