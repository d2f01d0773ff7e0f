import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CardList } from '@/components/list/CardList';
import { FilterSheet } from '@/components/list/FilterSheet';
import { allows, countChosen, createListFilters } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { openSheet } from '@/components/overlays';
import { Page } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useMemberFacet } from '@/features/team/hooks/useMemberFacet';
import { useIsFilling, useList, useSelect } from '@/sync/hooks';
import { optionsFrom } from '@/utils/options';
import { isOnOffer } from '@domain/listings/matching';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { searchProjects } from '../searchListings';
import { ProjectCard } from './ProjectCard';

const STOCK = optionsFrom({ some: 'Something available', none: 'Nothing available' });

const useProjectFilters = createListFilters<'stock' | 'ownerId'>();

const addProject = () => router.push('/projects/new');
const openFilters = () => openSheet((close) => <ProjectFilterSheet onClose={close} />);

export function ProjectList({ openId }: { openId?: string }) {
  const all = useList('project');
  const filters = useProjectFilters();
  const { query, chosen } = filters;
  const projects = useSelect((records) =>
    searchProjects(all, query).filter(
      ({ id, ownerId }) =>
        allows(chosen.ownerId, ownerId) &&
        (!chosen.stock?.length ||
          chosen.stock.includes(
            records.where('listing', 'projectId', id).some(isOnOffer) ? 'some' : 'none',
          )),
    ),
  );
  return (
    <Page>
      <ListHeader
        title="Projects"
        subtitle={countOf(projects.length, 'project')}
        add={{ label: 'New project', onPress: addProject }}
        filter={{ count: countChosen(chosen), onPress: openFilters }}
        search={{ label: 'Search projects', query, onSearch: filters.setQuery }}
      />
      <CardList
        items={projects}
        pairs
        renderCard={(project) => <ProjectCard project={project} isOpen={project.id === openId} />}
        empty={
          all.length > 0 ? <NoMatches nouns="projects" filters={filters} /> : <NoProjectsYet />
        }
      />
    </Page>
  );
}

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

function NoProjectsYet() {
  if (useIsFilling()) return <Skeleton />;
  return (
    <EmptyState
      icon="business"
      title="No projects yet"
      hint="A project groups the listings of one building or development."
      action={<Button icon="add" label="Add a project" onPress={addProject} />}
    />
  );
}
