import { FilterSheet } from '@/components/list/FilterSheet';
import { openSheet } from '@/components/overlays';
import { useMemberFacet } from '@/features/team/hooks/useMemberFacet';
import { plainOptions } from '@/utils/options';
import { useCustomerFilters } from '../hooks/useFilteredCustomers';
import { useTags } from '../hooks/useTags';

const TAGS_OFFERED = 40;

export const openCustomerFilters = () =>
  openSheet((close) => <CustomerFilterSheet onClose={close} />);

function CustomerFilterSheet({ onClose }: { onClose(): void }) {
  const filters = useCustomerFilters();
  const members = useMemberFacet();
  const tags = useTags().slice(0, TAGS_OFFERED);
  return (
    <FilterSheet
      title="Filter customers"
      filters={filters}
      onClose={onClose}
      facets={[
        { facet: 'tags', label: 'Tags', options: plainOptions(tags) },
        { facet: 'ownerId', label: 'Owner', options: members },
      ]}
    />
  );
}
