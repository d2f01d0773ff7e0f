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

/** `order` is empty for the newest first, and holds `urgency` for the call list's order. */
export type RequestFacet = 'status' | 'urgency' | 'order' | (typeof FIELD_FACETS)[number];

export const useRequestFilters = createListFilters<RequestFacet>();

/** Opens the request list, narrowed to just this. */
export function showRequests(chosen: ListFilters<RequestFacet>['chosen']) {
  useRequestFilters.setState({ chosen, query: '' });
  router.navigate('/requests');
}
