import { ListScreen } from '@/components/list/ListScreen';
import { ProjectList } from '../components/ProjectList';

export function ProjectsScreen() {
  return (
    <ListScreen icon="business" prompt="Choose a project to see it here">
      <ProjectList />
    </ListScreen>
  );
}
