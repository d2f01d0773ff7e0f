import { createListFilters, type ListFilters } from '@/components/list/listFilters';
import { router } from 'expo-router';

/** Each facet is a field of the request, and holds the values that are let through. */
export const FIELD_FACETS = [
  'transactionType',
  'propertyType',
  'assigneeId',
  'source',
  'sourceId',
  'campaignId',
] as const;

export type RequestFacet = 'status' | (typeof FIELD_FACETS)[number];

export const useRequestFilters = createListFilters<RequestFacet>();

/** Opens the request list, narrowed to just this. */
export function showRequests(chosen: ListFilters<RequestFacet>['chosen']) {
  useRequestFilters.setState({ chosen, query: '' });
  router.navigate('/requests');
}
