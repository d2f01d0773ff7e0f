import { FilterSheet } from '@/components/list/FilterSheet';
import { openSheet } from '@/components/overlays';
import { useMemberFacet } from '@/features/team/hooks/useMemberFacet';
import { optionsFrom } from '@/utils/options';
import { useProjectFilters } from '../hooks/useFilteredProjects';

const STOCK = optionsFrom({ some: 'Something available', none: 'Nothing available' });

export const openProjectFilters = () =>
  openSheet((close) => <ProjectFilterSheet onClose={close} />);

function ProjectFilterSheet({ onClose }: { onClose(): void }) {
  const members = useMemberFacet();
  return (
    <FilterSheet
      title="Filter projects"
      filters={useProjectFilters()}
      onClose={onClose}
      facets={[
        { facet: 'stock', label: 'Listings', options: STOCK },
        { facet: 'ownerId', label: 'Agent', options: members },
      ]}
    />
  );
}
