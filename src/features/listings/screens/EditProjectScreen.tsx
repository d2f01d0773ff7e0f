import { WithRecord } from '@/navigation/WithRecord';
import { ProjectForm } from '../form/ProjectForm';

export function EditProjectScreen() {
  return (
    <WithRecord type="project" listPath="/projects" evenIfDeleted>
      {(project) => <ProjectForm project={project} />}
    </WithRecord>
  );
}
