import { useList } from '@/sync/hooks';
import countBy from 'lodash/countBy.js';
import { useMemo } from 'react';

/** The team's tags, the most used first. */
export function useTags() {
  const customers = useList('customer');
  return useMemo(
    () =>
      Object.entries(countBy(customers.flatMap(({ tags }) => tags)))
        .sort(([, a], [, b]) => b - a)
        .map(([tag]) => tag),
    [customers],
  );
}
