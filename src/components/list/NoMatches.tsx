import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { countChosen, type ListFilters } from './listFilters';

export function NoMatches({
  nouns,
  filters,
}: {
  nouns: string;
  filters: Pick<ListFilters<string>, 'chosen' | 'clearFacets'>;
}) {
  const isFiltered = countChosen(filters.chosen) > 0;
  return (
    <EmptyState
      icon="search"
      title={`No ${nouns} match`}
      hint={
        isFiltered ? 'Try fewer filters.' : 'Try another spelling, or a part of the name or number.'
      }
      action={
        isFiltered && (
          <Button variant="outlined" label="Clear filters" onPress={filters.clearFacets} />
        )
      }
    />
  );
}
