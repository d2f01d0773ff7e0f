import { SingleChoice } from '@/components/Chip';
import { Columns } from '@/components/layout';
import { FilterGroup, FilterSheet } from '@/components/list/FilterSheet';
import { openSheet } from '@/components/overlays';
import { TextBox } from '@/components/TextBox';
import { useMemberFacet } from '@/features/team/hooks/useMemberFacet';
import { useList, useTeam } from '@/sync/hooks';
import { namedOptions, optionsFrom } from '@/utils/options';
import { PROPERTY_LABELS, TRANSACTION_LABELS } from '@domain/labels';
import { LISTING_FIELD_LABELS as LABELS } from '@domain/listings/labels';
import { useListingFilters } from '../hooks/useFilteredListings';

const ORDERS = optionsFrom({
  newest: 'Newest',
  cheapest: 'Lowest price',
  dearest: 'Highest price',
});
const PRICE_ENDS = optionsFrom({ priceFrom: 'Minimum price', priceTo: 'Maximum price' });

export const openListingFilters = () =>
  openSheet((close) => <ListingFilterSheet onClose={close} />);

function ListingFilterSheet({ onClose }: { onClose(): void }) {
  const filters = useListingFilters();
  const { chosen, choose } = filters;
  const members = useMemberFacet();
  const projects = useList('project');
  const { currency } = useTeam();
  return (
    <FilterSheet
      title="Filter listings"
      filters={filters}
      onClose={onClose}
      facets={[
        {
          facet: 'transactionType',
          label: LABELS.transactionType,
          options: optionsFrom(TRANSACTION_LABELS),
        },
        {
          facet: 'propertyType',
          label: LABELS.propertyType,
          options: optionsFrom(PROPERTY_LABELS),
        },
        { facet: 'ownerId', label: LABELS.ownerId, options: members },
        { facet: 'projectId', label: LABELS.projectId, options: namedOptions(projects) },
      ]}
    >
      <FilterGroup label={`Price in ${currency}`}>
        <Columns minWidth={120}>
          {PRICE_ENDS.map(({ value: end, label }) => (
            <TextBox
              key={end}
              aria-label={label}
              placeholder={label}
              inputMode="decimal"
              value={chosen[end]?.[0] ?? ''}
              onChangeText={(typed) => choose(end, typed ? [typed] : [])}
            />
          ))}
        </Columns>
      </FilterGroup>
      <FilterGroup label="Sort by">
        <SingleChoice<string>
          label="Sort by"
          options={ORDERS}
          value={chosen.order?.[0] ?? 'newest'}
          onChange={(order) => choose('order', order === 'newest' ? [] : [order])}
        />
      </FilterGroup>
    </FilterSheet>
  );
}
