import { allows, countChosen, createListFilters } from '@/components/list/listFilters';
import { useList } from '@/sync/hooks';
import type { Customer } from '@domain/records/customer';
import { useMemo } from 'react';
import { searchCustomers } from '../searchCustomers';

export const useCustomerFilters = createListFilters<'ownerId' | 'tags'>();

export function useFilteredCustomers() {
  const all = useList('customer');
  const { query, chosen } = useCustomerFilters();
  const customers = useMemo(() => {
    const fits = ({ ownerId, tags }: Customer) =>
      allows(chosen.ownerId, ownerId) &&
      (!chosen.tags?.length || tags.some((tag) => allows(chosen.tags, tag)));
    const found = searchCustomers(all, query);
    return countChosen(chosen) > 0 ? found.filter(fits) : found;
  }, [all, chosen, query]);
  return { customers, total: all.length };
}
