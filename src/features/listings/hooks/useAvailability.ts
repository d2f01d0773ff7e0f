import { useLinked } from '@/sync/hooks';
import { isOnOffer } from '@domain/listings/matching';
import partition from 'lodash/partition.js';

/** A project's listings, those still on offer first. */
export function useAvailability(projectId: string) {
  const all = useLinked('listing', 'projectId', projectId);
  const [available, taken] = partition(all, isOnOffer);
  return {
    listings: [...available, ...taken],
    share: available.length / (all.length || 1),
    summary: all.length > 0 ? `${available.length} of ${all.length} available` : 'No listings yet',
  };
}
