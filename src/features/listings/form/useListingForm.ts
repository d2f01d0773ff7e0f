import { useZodForm } from '@/components/form/useZodForm';
import { useMe, useTeam } from '@/sync/hooks';
import { listingFields, type Listing } from '@domain/records/listing';
import { edits } from '@domain/sync/edits';
import { typedAmount, typedNumber } from '@domain/text/typedFields';
import { z } from 'zod';
import { useSaveWithPhotos } from './useSaveWithPhotos';

const schema = z.object({
  ...listingFields,
  price: typedAmount.pipe(z.number('Price required')),
  areaM2: typedNumber,
});

export type ListingFormState = ReturnType<typeof useListingForm>;

export interface ListingStart {
  listing?: Listing;
  /** What a new listing starts with. */
  preset?: Partial<Listing>;
  /** The seller's request, which is linked to the new listing. */
  requestId?: string;
}

export function useListingForm({ listing, preset = {}, requestId }: ListingStart) {
  const me = useMe();
  const team = useTeam();
  const { album, saveAndLeave } = useSaveWithPhotos('listing', listing);
  const start = listing ?? preset;

  const defaults = {
    title: start.title ?? '',
    transactionType: start.transactionType,
    propertyType: start.propertyType,
    price: String(start.price ?? ''),
    currency: start.currency ?? team.currency,
    areaM2: String(start.areaM2 ?? ''),
    rooms: start.rooms ?? '',
    addressText: start.addressText ?? '',
    status: start.status ?? 'active',
    description: start.description ?? '',
    projectId: start.projectId ?? null,
    customerId: start.customerId ?? null,
    ownerId: start.ownerId ?? me.id,
  };
  const linking = requestId
    ? [edits.update('request', requestId, { listingId: album.ownerId })]
    : [];
  const form = useZodForm(schema, defaults, (values) => saveAndLeave(values, ...linking));
  return { ...form, album, isDirty: form.isDirty || album.isUnsaved };
}
