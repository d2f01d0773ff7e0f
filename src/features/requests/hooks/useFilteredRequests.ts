import { allows } from '@/components/list/listFilters';
import { groupByUrgency, urgencyAt } from '@/features/followUps/urgency';
import { useNow } from '@/hooks/useNow';
import { useList, useSelect } from '@/sync/hooks';
import { REQUEST_STATUSES, type CustomerRequest } from '@domain/records/request';
import mapValues from 'lodash/mapValues.js';
import { useMemo } from 'react';
import { groupByStatus } from '../groupByStatus';
import { searchRequests } from '../searchRequests';
import { FIELD_FACETS, useRequestFilters } from './useRequestFilters';

export function useFilteredRequests() {
  const all = useList('request');
  const now = useNow();
  const { query, chosen } = useRequestFilters();
  // Only these read other records, so only then does a change to those matter.
  const readsOthers = Boolean(query || chosen.urgency?.length || chosen.order?.length);
  const records = useSelect((view) => (readsOthers ? view : null));

  const ofAnyStatus = useMemo(() => {
    // Searched first, as it is the whole list whose text is kept ready.
    let found = records ? searchRequests(all, query, records) : all;
    for (const facet of FIELD_FACETS) {
      if (chosen[facet]?.length)
        found = found.filter((request) => allows(chosen[facet], request[facet]));
    }
    if (!records) return found;
    if (chosen.urgency?.length) {
      const urgencyOf = urgencyAt(records, now);
      found = found.filter((request) => allows(chosen.urgency, urgencyOf(request)));
    }
    return chosen.order?.length ? Object.values(groupByUrgency(found, records, now)).flat() : found;
  }, [all, chosen, now, query, records]);

  return useMemo(
    () => ({
      total: all.length,
      ofAnyStatus,
      countByStatus: mapValues(groupByStatus(ofAnyStatus), 'length'),
      requests: withStatusIn(ofAnyStatus, chosen.status),
    }),
    [all.length, chosen.status, ofAnyStatus],
  );
}

function withStatusIn(requests: readonly CustomerRequest[], chosen: readonly string[] = []) {
  const [first, second] = REQUEST_STATUSES.filter((status) => chosen.includes(status));
  if (!first) return requests;
  return second
    ? requests.filter(({ status }) => chosen.includes(status))
    : groupByStatus(requests)[first];
}
