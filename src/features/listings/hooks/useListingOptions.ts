import { useList } from '@/sync/hooks';
import type { Option } from '@/utils/options';
import type { Listing } from '@domain/records/listing';
import { useMemo } from 'react';

export const listingOption = ({ id, title, addressText }: Listing): Option => ({
  value: id,
  label: title,
  hint: addressText,
});

export function useListingOptions() {
  const listings = useList('listing');
  return useMemo(() => listings.map(listingOption), [listings]);
}
