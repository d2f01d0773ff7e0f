import { allows, createListFilters } from '@/components/list/listFilters';
import { useList, useSelect } from '@/sync/hooks';
import { isOnOffer } from '@domain/listings/matching';
import { searchProjects } from '../searchListings';

export const useProjectFilters = createListFilters<'stock' | 'ownerId'>();

export function useFilteredProjects() {
  const all = useList('project');
  const { query, chosen } = useProjectFilters();
  const projects = useSelect((records) =>
    searchProjects(all, query).filter(
      ({ id, ownerId }) =>
        allows(chosen.ownerId, ownerId) &&
        (!chosen.stock?.length ||
          chosen.stock.includes(
            records.where('listing', 'projectId', id).some(isOnOffer) ? 'some' : 'none',
          )),
    ),
  );
  return { projects, total: all.length };
}
