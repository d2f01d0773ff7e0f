import { allows } from '@/components/list/listFilters';
import { useList, useSelect } from '@/sync/hooks';
import countBy from 'lodash/countBy.js';
import { useMemo } from 'react';
import { searchRequests } from '../searchRequests';
import { FIELD_FACETS, useRequestFilters } from './useRequestFilters';

export function useFilteredRequests() {
  const all = useList('request');
  const { query, chosen } = useRequestFilters();
  // Only a search reads other records, so only then does a change to them matter.
  const records = useSelect((view) => (query ? view : null));

  const ofAnyStatus = useMemo(() => {
    const active = FIELD_FACETS.filter((facet) => chosen[facet]?.length);
    const narrowed =
      active.length > 0
        ? all.filter((request) => active.every((facet) => allows(chosen[facet], request[facet])))
        : all;
    return records ? searchRequests(narrowed, query, records) : narrowed;
  }, [all, chosen, query, records]);

  return useMemo(
    () => ({
      total: all.length,
      ofAnyStatus,
      countByStatus: countBy(ofAnyStatus, ({ status }) => status),
      requests: chosen.status?.length
        ? ofAnyStatus.filter(({ status }) => allows(chosen.status, status))
        : ofAnyStatus,
    }),
    [all.length, chosen.status, ofAnyStatus],
  );
}
