import { CardList } from '@/components/list/CardList';
import { countChosen } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { Page } from '@/components/Screen';
import { NoRecordsYet } from '@/features/records/NoRecordsYet';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { useFilteredProjects, useProjectFilters } from '../hooks/useFilteredProjects';
import { ProjectCard } from './ProjectCard';
import { openProjectFilters } from './ProjectFilterSheet';

const addProject = () => router.push('/projects/new');

export function ProjectList({ openId }: { openId?: string }) {
  const filters = useProjectFilters();
  const { projects, total } = useFilteredProjects();
  return (
    <Page>
      <ListHeader
        title="Projects"
        subtitle={countOf(projects.length, 'project')}
        add={{ label: 'New project', onPress: addProject }}
        filter={{ count: countChosen(filters.chosen), onPress: openProjectFilters }}
        search={{ label: 'Search projects', query: filters.query, onSearch: filters.setQuery }}
      />
      <CardList
        items={projects}
        pairs
        renderCard={(project) => <ProjectCard project={project} isOpen={project.id === openId} />}
        empty={total > 0 ? <NoMatches nouns="projects" filters={filters} /> : <NoProjectsYet />}
      />
    </Page>
  );
}

function NoProjectsYet() {
  return (
    <NoRecordsYet
      icon="business"
      title="No projects yet"
      hint="A project groups the listings of one building or development."
      add={{ label: 'Add a project', onPress: addProject }}
    />
  );
}
